import { shallowEqual } from 'react-redux';
import type { Cart } from '../../../domain/cart/cart';
import type { LoyaltyReward } from '../../../domain/customer/customer';
import type { PricingRule } from '../../../domain/pricing/pricingRule';
import { createFailure, type Result } from '../../../utils/result';
import { selectRuleSubject } from '../../selectors/approvalSelectors';
import {
  selectAppliedRules,
  selectCartTotals,
  selectPricingMode,
  selectRedeemedReward,
} from '../../selectors/cartSelectors';
import { cartMessageAdded } from '../../slices/cartFeedbackSlice';
import { selectCart } from '../../slices/cartsSlice';
import { selectPricingRules } from '../../slices/catalogSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk, RootState } from '../../types';
import { requestApproval } from '../auth/approvalThunks';
import { OFFLINE } from '../failures';
import { editCart, forceCartChange } from './editCart';

function omitRule(cart: Cart, ruleId: string): Pick<Cart, 'appliedRuleIds' | 'approvals'> {
  return {
    appliedRuleIds: cart.appliedRuleIds.filter(id => id !== ruleId),
    approvals: cart.approvals.filter(approval => approval.ruleId !== ruleId),
  };
}

/** Turns `rule` on. A manager-only rule waits for an approval of the current subtotal. */
export function applyRule(rule: PricingRule): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const cartId = selectCart(getState()).id;
    const newApprovals: Cart['approvals'] = [];
    if (rule.managerOnly) {
      if (selectIsOffline(getState())) {
        return OFFLINE;
      }
      const subject = selectRuleSubject(getState(), rule);
      const approval = await dispatch(requestApproval(subject));
      if (!approval.ok) {
        return approval;
      }
      newApprovals.push({
        ruleId: rule.id,
        approvalId: approval.value,
        approvedSubtotal: subject.subtotal,
      });
    }

    const cart = selectCart(getState());
    if (cart.id !== cartId) {
      return createFailure('cart_changed', 'The approval was for another cart.');
    }
    const { appliedRuleIds, approvals } = omitRule(cart, rule.id);
    return dispatch(
      editCart({
        appliedRuleIds: [...appliedRuleIds, rule.id],
        approvals: [...approvals, ...newApprovals],
      }),
    );
  };
}

export function removeRule(ruleId: string): AppThunk<Result> {
  return (dispatch, getState) => dispatch(editCart(omitRule(selectCart(getState()), ruleId)));
}

/** Removes the rules that the active cart can no longer have. `previousRules` supplies names. */
export function removeWithdrawnRules(previousRules: readonly PricingRule[]): AppThunk {
  return (dispatch, getState) => {
    for (const ruleId of selectCart(getState()).appliedRuleIds) {
      const cart = selectCart(getState());
      const rule = selectPricingRules(getState()).find(({ id }) => id === ruleId);
      const isApproved = cart.approvals.some(approval => approval.ruleId === ruleId);
      if (rule?.active && (isApproved || !rule.managerOnly)) {
        continue;
      }
      const name = (rule ?? previousRules.find(({ id }) => id === ruleId))?.name;
      const reason = rule?.active ? 'now needs a manager' : 'is no longer offered';
      const message = `${name ?? 'A discount or fee'} ${reason} and was removed.`;
      dispatch(forceCartChange(omitRule(cart, ruleId), message));
    }
  };
}

/** Names each applied rule, and the reward, that the store has edited since `previousState`. */
export function reportPricingChanges(previousState: RootState): AppThunk {
  return (dispatch, getState) => {
    const listPricing = (state: RootState): (PricingRule | LoyaltyReward)[] =>
      [...selectAppliedRules(state), selectRedeemedReward(state) ?? []].flat();
    const previousEntries = listPricing(previousState);
    if (selectCartTotals(getState()).total === selectCartTotals(previousState).total) {
      return;
    }
    if (
      !selectPricingMode(getState()).pricesIncludeTax !==
      !selectPricingMode(previousState).pricesIncludeTax
    ) {
      dispatch(cartMessageAdded('The store changed whether prices include tax.'));
    }
    for (const entry of listPricing(getState())) {
      if (!previousEntries.some(previousEntry => shallowEqual(previousEntry, entry))) {
        dispatch(cartMessageAdded(`The store changed ${entry.name}.`));
      }
    }
  };
}
