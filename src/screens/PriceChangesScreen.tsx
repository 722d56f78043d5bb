import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderScreen } from '../components/order/OrderScreen';
import { PriceAnswerButtons } from '../components/priceChanges/PriceAnswerButtons';
import { PriceChangeCard } from '../components/priceChanges/PriceChangeCard';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { Footer } from '../components/ui/Footer';
import { Text } from '../components/ui/Text';
import { VirtualList } from '../components/ui/VirtualList';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { usePayStep } from '../hooks/payment/usePayStep';
import { useEdgeToEdgeStyle } from '../hooks/ui/useEdgeToEdgeStyle';
import type { ScreenProps } from '../navigation/types';
import { selectPriceChanges } from '../store/selectors/cartSelectors';
import { centeredColumn, spacing } from '../theme';

export function PriceChangesScreen({ route }: ScreenProps<'PriceChanges'>): ReactElement {
  const changes = useAppSelector(selectPriceChanges);
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  usePayStep(route);
  useScanToCart();

  return (
    <OrderScreen title="Price changes">
      <View style={styles.column}>
        <VirtualList
          data={changes}
          keyExtractor={change => change.line.id}
          renderItem={({ item }) => <PriceChangeCard change={item} />}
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
        <PriceAnswerButtons changes={changes} />
      </Footer>
    </OrderScreen>
  );
}

const styles = StyleSheet.create({
  column: { ...centeredColumn, flex: 1 },
  content: { padding: spacing.lg },
});
