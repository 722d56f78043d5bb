import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { sumReceived } from '../../domain/payment/tender';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useStartPayment } from '../../hooks/payment/useStartPayment';
import { selectSettlement } from '../../store/selectors/cartSelectors';
import { selectCanOpenPayment } from '../../store/selectors/payStepSelectors';
import { Button } from '../ui/Button';

export function PayButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const money = useMoney();
  const startPayment = useStartPayment();
  const { tenders, remaining } = useAppSelector(selectSettlement);
  const canOpenPayment = useAppSelector(selectCanOpenPayment);
  const hasTenders = tenders.length > 0;
  const isPaid = hasTenders && remaining === 0;
  return (
    <Button
      label={isPaid ? 'Finish sale' : 'Pay'}
      amount={isPaid ? undefined : money.format(remaining)}
      caption={hasTenders ? `${money.format(sumReceived(tenders))} paid` : undefined}
      disabled={!canOpenPayment}
      onPress={startPayment}
      style={style}
    />
  );
}
