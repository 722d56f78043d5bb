import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { hideToast } from '../components/ui/showToast';
import { getRefundedSaleId, type RecordedRefund } from '../domain/refund/localRefund';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { usePostponedAgeCheck } from '../hooks/refund/usePostponedAgeCheck';
import type { ScreenProps } from '../navigation/types';
import { selectRefundActivity } from '../store/slices/refundActivitySlice';
import { selectLocalRefund } from '../store/slices/refundSlice';
import { RefundNotConfirmedScreen } from './RefundNotConfirmedScreen';
import { RefundRecordedScreen } from './RefundRecordedScreen';
import { ReturnScreen } from './ReturnScreen';
import { SaleRefundScreen } from './SaleRefundScreen';

/** Shows the screen for the status of the current refund, or with none, the form for a new one. */
export function RefundScreen({ navigation, route }: ScreenProps<'Refund'>): ReactElement {
  const localRefund = useAppSelector(selectLocalRefund);
  const isSending = useAppSelector(state => selectRefundActivity(state) === 'sending');

  // Kept after Done, so that no form appears while the screen closes.
  const [lastRecorded, setLastRecorded] = useState<RecordedRefund | null>(null);
  const recorded = localRefund?.status === 'recorded' ? localRefund : lastRecorded;
  useEffect(() => setLastRecorded(recorded), [recorded]);
  const isFinished = recorded !== null && localRefund === null;

  // Opened for a pending refund, the screen returns to that refund's form if it is not recorded.
  const [saleId] = useState(() =>
    route.params ? route.params.saleId : localRefund && getRefundedSaleId(localRefund),
  );

  usePreventRemove(isSending || localRefund?.status === 'recorded', () => undefined);
  // A return shows the cart, but not the scans that failed.
  const isReturnShown = !saleId && localRefund === null;
  useScanToCart({ isCartShown: false, onProduct: isReturnShown ? hideToast : undefined });
  usePostponedAgeCheck(isReturnShown);
  useEffect(() => {
    if (isFinished) {
      navigation.popTo('Sell');
    }
  }, [isFinished, navigation]);

  if (recorded) {
    return <RefundRecordedScreen recorded={recorded} />;
  }
  if (localRefund?.status === 'submitting' && !isSending) {
    return <RefundNotConfirmedScreen pending={localRefund} />;
  }
  return saleId ? <SaleRefundScreen saleId={saleId} /> : <ReturnScreen />;
}
