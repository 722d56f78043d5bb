import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { RuleApprovalCard } from '../components/discounts/RuleApprovalCard';
import { OrderScreen } from '../components/order/OrderScreen';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { Scroller } from '../components/ui/Scroller';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { usePayStep } from '../hooks/payment/usePayStep';
import type { ScreenProps } from '../navigation/types';
import { selectRulesToApprove } from '../store/selectors/approvalSelectors';
import { centeredColumn, spacing } from '../theme';

export function RuleApprovalsScreen({ route }: ScreenProps<'RuleApprovals'>): ReactElement {
  const rules = useAppSelector(selectRulesToApprove, shallowEqual);
  usePayStep(route);
  useScanToCart();

  return (
    <OrderScreen title="Approval needed">
      <Scroller contentContainerStyle={styles.content}>
        {rules.map(rule => (
          <RuleApprovalCard key={rule.id} rule={rule} />
        ))}
      </Scroller>
    </OrderScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, gap: spacing.md, padding: spacing.lg },
});
