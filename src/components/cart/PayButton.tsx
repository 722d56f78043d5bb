import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useStartPayment } from '../../hooks/payment/useStartPayment';
import { selectCartTotals } from '../../store/selectors/cartSelectors';
import { selectCanOpenPayment } from '../../store/selectors/payStepSelectors';
import { Button } from '../ui/Button';

export function PayButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const money = useMoney();
  const startPayment = useStartPayment();
  const total = useAppSelector(state => selectCartTotals(state).total);
  const canOpenPayment = useAppSelector(selectCanOpenPayment);
  return (
    <Button
      label="Pay"
      amount={money.format(total)}
      disabled={!canOpenPayment}
      onPress={startPayment}
      style={style}
    />
  );
}
