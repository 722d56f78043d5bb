import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useOpenOrderScreen } from '../../hooks/cart/useOpenOrderScreen';
import type { PriceUpdate } from '../../store/selectors/cartSelectors';
import { NoticeStrip } from '../ui/NoticeStrip';

interface PriceUpdateNoticeProps {
  updates: PriceUpdate[];
  isCollapsed: boolean;
}

export function PriceUpdateNotice({ updates, isCollapsed }: PriceUpdateNoticeProps): ReactElement {
  const openScreen = useOpenOrderScreen();
  return (
    <NoticeStrip
      tone="info"
      icon={Tag}
      title={updates.length === 1 ? 'Price changed' : 'Prices changed'}
      count={updates.length}
      isCollapsed={isCollapsed}
      onPress={() => openScreen('PriceUpdates')}
    />
  );
}
