import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailedScanCard } from '../components/notAdded/FailedScanCard';
import { OrderScreen } from '../components/order/OrderScreen';
import { useScanBesideCart } from '../components/scanner/useScanBesideCart';
import { Button } from '../components/ui/Button';
import { Footer } from '../components/ui/Footer';
import { Text } from '../components/ui/Text';
import { VirtualList } from '../components/ui/VirtualList';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { usePayStep } from '../hooks/payment/usePayStep';
import { useEdgeToEdgeStyle } from '../hooks/ui/useEdgeToEdgeStyle';
import type { ScreenProps } from '../navigation/types';
import { selectCanOpenPayment } from '../store/selectors/payStepSelectors';
import { selectFailedScans } from '../store/selectors/scanSelectors';
import { failedScansSkipped } from '../store/slices/cartsSlice';
import { centeredColumn, spacing } from '../theme';

export function NotAddedScreen({ navigation, route }: ScreenProps<'NotAdded'>): ReactElement {
  const dispatch = useAppDispatch();
  const scans = useAppSelector(selectFailedScans);
  const canPay = useAppSelector(selectCanOpenPayment);
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  usePayStep(route);
  useScanBesideCart();

  function skipAll(): void {
    navigation.setParams({ isPaying: canPay });
    dispatch(failedScansSkipped(scans.map(scan => scan.id)));
  }

  return (
    <OrderScreen title="Not added">
      <View style={styles.column}>
        <VirtualList
          data={[...scans].reverse()}
          keyExtractor={scan => scan.id}
          renderItem={({ item }) => <FailedScanCard scan={item} />}
          ListHeaderComponent={
            <Text color="textSecondary">
              These scans are not in the cart. Add each item, or take it out of the bag.
            </Text>
          }
          contentContainerStyle={styles.content}
        />
      </View>
      <Footer style={edgeToEdgeStyle}>
        <Button
          variant="outline"
          label={canPay ? 'Skip all and pay' : 'Skip all'}
          onPress={skipAll}
        />
      </Footer>
    </OrderScreen>
  );
}

const styles = StyleSheet.create({
  column: { ...centeredColumn, flex: 1 },
  content: { padding: spacing.lg },
});
