import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useOpenOrderScreen } from '../../hooks/cart/useOpenOrderScreen';
import { selectCartTotals } from '../../store/selectors/cartSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { selectIsCloseUnconfirmed } from '../../store/slices/registerSlice';
import type { RootState } from '../../store/types';
import { Button } from '../ui/Button';

/** Recorded tenders are removed on Payment, so it stays reachable while the cart has any. */
function selectCanOpenPayment(state: RootState): boolean {
  const { lines, tenders } = selectCart(state);
  const canSell = !selectIsOffline(state) && !selectIsCloseUnconfirmed(state);
  return tenders.length > 0 || (lines.length > 0 && canSell);
}

export function PayButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const money = useMoney();
  const openScreen = useOpenOrderScreen();
  const total = useAppSelector(state => selectCartTotals(state).total);
  const canOpenPayment = useAppSelector(selectCanOpenPayment);
  return (
    <Button
      label="Pay"
      amount={money.format(total)}
      disabled={!canOpenPayment}
      onPress={() => openScreen('Checkout')}
      style={style}
    />
  );
}
