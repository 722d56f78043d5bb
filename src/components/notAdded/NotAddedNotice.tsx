import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FailedScan } from '../../domain/scanning/failedScan';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useOpenOrderScreen } from '../../hooks/cart/useOpenOrderScreen';
import { selectFailedScanTitle } from '../../store/selectors/scanSelectors';
import { NoticeStrip } from '../ui/NoticeStrip';

interface NotAddedNoticeProps {
  scans: FailedScan[];
  isCollapsed: boolean;
}

/** Names the latest failed scan, and opens the list of all of them. */
export function NotAddedNotice({ scans, isCollapsed }: NotAddedNoticeProps): ReactElement | null {
  const openScreen = useOpenOrderScreen();
  const latestScan = scans.at(-1);
  const title = useAppSelector(state => latestScan && selectFailedScanTitle(state, latestScan));
  return title === undefined ? null : (
    <NoticeStrip
      tone="warning"
      icon={CircleAlert}
      title={title}
      count={scans.length}
      isCollapsed={isCollapsed}
      onPress={() => openScreen('NotAdded')}
    />
  );
}
