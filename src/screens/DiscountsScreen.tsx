import type { ReactElement } from 'react';
import { DiscountsFooter } from '../components/discounts/DiscountsFooter';
import { RuleList } from '../components/discounts/RuleList';
import { OrderScreen } from '../components/order/OrderScreen';
import { ScrollArea } from '../components/ui/ScrollArea';
import { useScanBesideCart } from '../hooks/useScanBesideCart';
import type { ScreenProps } from '../navigation/types';

export function DiscountsScreen({ navigation }: ScreenProps<'Discounts'>): ReactElement {
  useScanBesideCart();
  return (
    <OrderScreen
      title="Discount/Fees"
      footer={<DiscountsFooter onDone={() => navigation.goBack()} />}
    >
      <ScrollArea>
        <RuleList />
      </ScrollArea>
    </OrderScreen>
  );
}
