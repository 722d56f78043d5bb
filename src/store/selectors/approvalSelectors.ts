import type { ApprovalSubject } from '../../domain/auth/approvalSubject';
import type { Cents } from '../../domain/money/money';
import { getRuleSubtotal } from '../../domain/pricing/getRuleSubtotal';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import { selectCart } from '../slices/cartsSlice';
import type { RootState } from '../types';
import { selectAppliedRules, selectTotalsOfCart } from './cartSelectors';

/** What a manager approves when `rule` is on in the current cart. */
export function selectRuleSubject(
  state: RootState,
  rule: PricingRule,
): Extract<ApprovalSubject, { type: 'rule' }> {
  const cart = selectCart(state);
  const appliedRuleIds = [...cart.appliedRuleIds, rule.id];
  const subtotal = getRuleSubtotal(cart.lines);
  const { adjustments } = selectTotalsOfCart(state, { ...cart, appliedRuleIds });
  const amount = adjustments.find(({ id }) => id === rule.id)?.amount ?? 0;
  return { type: 'rule', rule, cartId: cart.id, subtotal, amount };
}

/** The largest subtotal that the approval of `ruleId` covers, or null if that is unknown. */
export function selectApprovedSubtotal(state: RootState, ruleId: string): Cents | null {
  const { approvals } = selectCart(state);
  return approvals.find(approval => approval.ruleId === ruleId)?.approvedSubtotal ?? null;
}

/** The applied manager-only rules whose approval does not cover the current subtotal. */
export function selectRulesToApprove(state: RootState): PricingRule[] {
  const subtotal = getRuleSubtotal(selectCart(state).lines);
  return selectAppliedRules(state).filter(rule => {
    const approvedSubtotal = selectApprovedSubtotal(state, rule.id);
    return rule.managerOnly && (approvedSubtotal === null || subtotal > approvedSubtotal);
  });
}
