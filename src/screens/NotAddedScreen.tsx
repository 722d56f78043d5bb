import type { ReactElement } from 'react';
import { FailedScanCard } from '../components/notAdded/FailedScanCard';
import { OrderScreen } from '../components/order/OrderScreen';
import { PayStepList } from '../components/order/PayStepList';
import { useScanBesideCart } from '../components/scanner/useScanBesideCart';
import { Button } from '../components/ui/Button';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { usePayStep } from '../hooks/payment/usePayStep';
import type { ScreenProps } from '../navigation/types';
import { selectCanOpenPayment } from '../store/selectors/payStepSelectors';
import { selectFailedScans } from '../store/selectors/scanSelectors';
import { failedScansSkipped } from '../store/slices/cartsSlice';

export function NotAddedScreen({ navigation, route }: ScreenProps<'NotAdded'>): ReactElement {
  const dispatch = useAppDispatch();
  const scans = useAppSelector(selectFailedScans);
  const canPay = useAppSelector(selectCanOpenPayment);
  usePayStep(route);
  useScanBesideCart();

  function skipAll(): void {
    navigation.setParams({ isPaying: canPay });
    dispatch(failedScansSkipped(scans.map(scan => scan.id)));
  }

  return (
    <OrderScreen title="Not added">
      <PayStepList
        items={[...scans].reverse()}
        explanation="These scans are not in the cart. Add each item, or take it out of the bag."
        getKey={scan => scan.id}
        renderCard={item => <FailedScanCard scan={item} />}
      >
        <Button
          variant="outline"
          label={canPay ? 'Skip all and pay' : 'Skip all'}
          onPress={skipAll}
        />
      </PayStepList>
    </OrderScreen>
  );
}
