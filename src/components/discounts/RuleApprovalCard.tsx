import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { selectApprovedSubtotal, selectRuleSubject } from '../../store/selectors/approvalSelectors';
import { selectIsManager } from '../../store/slices/authSlice';
import { applyRule, removeRule } from '../../store/thunks/cart/ruleThunks';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { showFailure } from '../ui/showFailure';
import { SummaryRow } from '../ui/SummaryRow';
import { Text } from '../ui/Text';
import { useToastAction } from '../ui/useToastAction';

/** A manager-only rule whose approval does not cover the cart: approve it again, or remove it. */
export function RuleApprovalCard({ rule }: { rule: PricingRule }): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { subtotal, amount } = useAppSelector(
    state => selectRuleSubject(state, rule),
    shallowEqual,
  );
  const approvedSubtotal = useAppSelector(state => selectApprovedSubtotal(state, rule.id));
  const isManager = useAppSelector(selectIsManager);
  const approval = useToastAction(() => dispatch(applyRule(rule)));
  const isDiscount = rule.kind === 'discount';

  return (
    <Card style={styles.card}>
      <CardHeading icon={ShieldCheck}>
        <Text variant="subheading" weight="semibold" numberOfLines={2}>
          {rule.name}
        </Text>
        <Text color="textSecondary">
          {approvedSubtotal === null
            ? 'A recalled order needs a new approval.'
            : 'The order grew after it was approved.'}
        </Text>
      </CardHeading>
      <View style={styles.amounts}>
        {approvedSubtotal !== null && (
          <SummaryRow label="Approved subtotal" value={money.format(approvedSubtotal)} />
        )}
        <SummaryRow label="Subtotal now" value={money.format(subtotal)} />
        <SummaryRow
          variant="strong"
          label={isDiscount ? 'Discount now' : 'Fee now'}
          value={money.format(isDiscount ? -amount : amount)}
          valueColor="accentText"
        />
      </View>
      <ButtonRow>
        <Button
          variant="outline"
          label="Remove"
          disabled={approval.isBusy}
          onPress={() => showFailure(dispatch(removeRule(rule.id)))}
        />
        <Button
          label={isManager ? 'Approve' : 'Ask manager'}
          busy={approval.isBusy}
          onPress={approval.runAction}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  amounts: { gap: spacing.xs },
});
