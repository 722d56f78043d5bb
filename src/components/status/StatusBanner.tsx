import { useRoute } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useLocale } from '../../hooks/app/useLocale';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectIsWriteHealthy } from '../../store/slices/appSlice';
import {
  selectIsOffline,
  selectIsOtherServer,
  selectOfflineSince,
} from '../../store/slices/connectionSlice';
import { selectIsCloseUnconfirmed } from '../../store/slices/registerSlice';
import { formatInlineDayAndTime } from '../../utils/formatTime';
import { LinkButton } from '../ui/LinkButton';
import { Banner } from './Banner';
import { UnconfirmedStrips } from './UnconfirmedStrips';

const OFFLINE_MESSAGE = 'You can build and hold orders, but not take payment.';
/** One line, which also stands in for `CatalogNote`. */
const SHORT_OFFLINE_MESSAGE = 'No payments. Prices may be old.';

function WriteFailureBanner({ isCompact }: { isCompact: boolean }): ReactElement {
  const title = 'This device cannot save';
  // Covered screens keep their banners mounted.
  useAnnouncement(useIsScreenFocused() ? title : null);
  return (
    <Banner
      icon={HardDrive}
      title={title}
      message="Keep the app open and free up storage."
      isCompact={isCompact}
    />
  );
}

function UnconfirmedCloseBanner(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner icon={Lock} title="Closing is not confirmed" message="Finish it before taking payment.">
      <LinkButton
        label="Finish closing"
        color="onFill"
        weight="semibold"
        onPress={() => navigation.navigate('CloseRegister')}
      />
    </Banner>
  );
}

interface StatusBannerProps {
  offlineMessage?: string;
  /** Applies to the banners that show while offline. See `Banner`. */
  isCompact?: boolean;
}

/** The red strip that says why the register cannot take payment. */
export function StatusBanner({
  offlineMessage,
  isCompact = false,
}: StatusBannerProps): ReactElement | null {
  const { isShortPhone } = useLayout();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const isCloseUnconfirmed = useAppSelector(selectIsCloseUnconfirmed);
  const isOffline = useAppSelector(selectIsOffline);
  const offlineSince = useAppSelector(selectOfflineSince);
  const isOtherServer = useAppSelector(selectIsOtherServer);
  const isWriteHealthy = useAppSelector(selectIsWriteHealthy);

  if (!isWriteHealthy) {
    return <WriteFailureBanner isCompact={isCompact} />;
  }
  if (!isOffline && isCloseUnconfirmed && routeName !== 'CloseRegister') {
    return <UnconfirmedCloseBanner />;
  }
  if (!isOffline) {
    return routeName === 'Sell' ? <UnconfirmedStrips /> : null;
  }
  const message = offlineMessage ?? (isShortPhone ? SHORT_OFFLINE_MESSAGE : OFFLINE_MESSAGE);
  return (
    <Banner
      icon={WifiOff}
      title={
        offlineSince ? `Offline since ${formatInlineDayAndTime(offlineSince, locale)}` : 'Offline'
      }
      message={isOtherServer ? 'A different server is answering.' : message}
      isCompact={isCompact}
    >
      <LinkButton
        label="Pair again"
        color="onFill"
        weight="semibold"
        onPress={() => navigation.navigate('PairAgain')}
      />
    </Banner>
  );
}
