import type { ReactElement } from 'react';
import { OrderScreen } from '../components/order/OrderScreen';
import { PayStepList } from '../components/order/PayStepList';
import { PriceAnswerButtons } from '../components/priceUpdates/PriceAnswerButtons';
import { PriceUpdateCard } from '../components/priceUpdates/PriceUpdateCard';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { usePayStep } from '../hooks/payment/usePayStep';
import type { ScreenProps } from '../navigation/types';
import { selectPriceUpdates } from '../store/selectors/cartSelectors';

export function PriceUpdatesScreen({ route }: ScreenProps<'PriceUpdates'>): ReactElement {
  const updates = useAppSelector(selectPriceUpdates);
  usePayStep(route);
  useScanToCart();

  return (
    <OrderScreen title="Price changes">
      <PayStepList
        items={updates}
        explanation="The store changed these prices after the items were added. Keep the old price, or update it."
        getKey={update => update.line.id}
        renderCard={item => <PriceUpdateCard update={item} />}
      >
        <PriceAnswerButtons updates={updates} />
      </PayStepList>
    </OrderScreen>
  );
}
