import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useOpenOrderScreen } from '../../hooks/cart/useOpenOrderScreen';
import type { PriceChange } from '../../store/selectors/cartSelectors';
import { NoticeStrip } from '../ui/NoticeStrip';

export function PriceChangeNotice({ changes }: { changes: PriceChange[] }): ReactElement {
  const openScreen = useOpenOrderScreen();
  return (
    <NoticeStrip
      tone="info"
      icon={Tag}
      title={changes.length === 1 ? 'Price changed' : 'Prices changed'}
      count={changes.length}
      onPress={() => openScreen('PriceChanges')}
    />
  );
}
