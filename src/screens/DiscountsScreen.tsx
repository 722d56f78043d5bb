import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DiscountsFooter } from '../components/discounts/DiscountsFooter';
import { RuleList } from '../components/discounts/RuleList';
import { TWO_COLUMN_MAX_WIDTH } from '../components/layout/Columns';
import { OrderScreen } from '../components/order/OrderScreen';
import { ScrollArea } from '../components/ui/ScrollArea';
import { useLayout } from '../hooks/ui/useLayout';
import { useScanBesideCart } from '../components/scanner/useScanBesideCart';
import type { ScreenProps } from '../navigation/types';

export function DiscountsScreen({ navigation }: ScreenProps<'Discounts'>): ReactElement {
  const { isPhoneLandscape } = useLayout();
  useScanBesideCart();
  return (
    <OrderScreen
      title="Discount/Fees"
      footer={<DiscountsFooter onDone={() => navigation.goBack()} />}
    >
      <ScrollArea contentStyle={isPhoneLandscape && styles.wide}>
        <RuleList />
      </ScrollArea>
    </OrderScreen>
  );
}

const styles = StyleSheet.create({ wide: { maxWidth: TWO_COLUMN_MAX_WIDTH } });
