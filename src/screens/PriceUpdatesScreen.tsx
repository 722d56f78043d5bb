import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderScreen } from '../components/order/OrderScreen';
import { PriceAnswerButtons } from '../components/priceUpdates/PriceAnswerButtons';
import { PriceUpdateCard } from '../components/priceUpdates/PriceUpdateCard';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { Footer } from '../components/ui/Footer';
import { Text } from '../components/ui/Text';
import { VirtualList } from '../components/ui/VirtualList';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { usePayStep } from '../hooks/payment/usePayStep';
import { useEdgeToEdgeStyle } from '../hooks/ui/useEdgeToEdgeStyle';
import type { ScreenProps } from '../navigation/types';
import { selectPriceUpdates } from '../store/selectors/cartSelectors';
import { centeredColumn, spacing } from '../theme';

export function PriceUpdatesScreen({ route }: ScreenProps<'PriceUpdates'>): ReactElement {
  const updates = useAppSelector(selectPriceUpdates);
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  usePayStep(route);
  useScanToCart();

  return (
    <OrderScreen title="Price changes">
      <View style={styles.column}>
        <VirtualList
          data={updates}
          keyExtractor={update => update.line.id}
          renderItem={({ item }) => <PriceUpdateCard update={item} />}
          ListHeaderComponent={
            <Text color="textSecondary">
              The store changed these prices after the items were added. Keep the old price, or
              update to the new one.
            </Text>
          }
          contentContainerStyle={styles.content}
        />
      </View>
      <Footer style={edgeToEdgeStyle}>
        <PriceAnswerButtons updates={updates} />
      </Footer>
    </OrderScreen>
  );
}

const styles = StyleSheet.create({
  column: { ...centeredColumn, flex: 1 },
  content: { padding: spacing.lg },
});
