import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { selectItemCount } from '../../store/selectors/cartSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { formatCount } from '../../utils/formatCount';
import { StatusBadge } from '../ui/StatusBadge';

/** Says that the register is locked, and what waits in the cart. */
export function LockedBadge(): ReactElement {
  const itemCount = useAppSelector(state =>
    selectCart(state).status === 'completed' ? 0 : selectItemCount(state),
  );
  const locale = useLocale();
  useAnnouncement('Register locked');
  const label =
    itemCount > 0 ? `Locked · ${formatCount(itemCount, 'item', locale)} in the cart` : 'Locked';

  return (
    <View style={styles.row}>
      <StatusBadge tone="info" icon={Lock} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'center' } });
