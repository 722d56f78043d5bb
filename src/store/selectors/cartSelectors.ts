import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { countItems, type Cart, type CartLine } from '../../domain/cart/cart';
import type { LoyaltyReward } from '../../domain/customer/customer';
import { calculateTotals, type CartTotals } from '../../domain/pricing/pricing';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import type { Product } from '../../domain/catalog/product';
import { settleTenders } from '../../domain/payment/tender';
import { selectLastChangedProductId } from '../slices/cartFeedbackSlice';
import { selectCart } from '../slices/cartsSlice';
import { selectLoyaltyRewards, selectPricingRules } from '../slices/catalogSlice';
import { selectProductById } from '../slices/productsSlice';
import type { RootState } from '../types';

/** A line whose product has a different price or tax rate in the catalog. */
export interface PriceChange {
  line: CartLine;
  product: Product;
}

const NO_PRICE_CHANGES: PriceChange[] = [];

const filterAppliedRules = lruMemoize((rules: PricingRule[], ruleIds: string[]) =>
  rules.filter(rule => rule.active && ruleIds.includes(rule.id)),
);

// One cache for both callers below, so that an edit's limit check and its render share a result.
const calculateMemoizedTotals = lruMemoize(
  (lines: CartLine[], rules: PricingRule[], reward: LoyaltyReward | null) =>
    calculateTotals({ lines, rules, reward }),
);

export function selectAppliedRules(
  state: RootState,
  cart: Cart = selectCart(state),
): PricingRule[] {
  return filterAppliedRules(selectPricingRules(state), cart.appliedRuleIds);
}

export function selectRedeemedReward(
  state: RootState,
  cart: Cart = selectCart(state),
): LoyaltyReward | null {
  return selectLoyaltyRewards(state).find(({ id }) => id === cart.redeemedRewardId) ?? null;
}

/** Returns the totals that `cart` has under the current rules and rewards. */
export function selectTotalsOfCart(state: RootState, cart: Cart): CartTotals {
  const rules = selectAppliedRules(state, cart);
  return calculateMemoizedTotals(cart.lines, rules, selectRedeemedReward(state, cart));
}

/** The totals of the current cart. While it is submitting, they are those that were confirmed. */
export function selectCartTotals(state: RootState): CartTotals {
  const cart = selectCart(state);
  return cart.status === 'submitting'
    ? calculateMemoizedTotals(cart.request.lines, cart.request.rules, cart.request.reward ?? null)
    : selectTotalsOfCart(state, cart);
}

export function selectCartLines(state: RootState): CartLine[] {
  return selectCart(state).lines;
}

export const selectItemCount = createSelector([selectCartLines], countItems);

const selectLinesByProductId = createSelector(
  [selectCartLines],
  lines => new Map(lines.map(line => [line.productId, line])),
);

export function selectCartLine(state: RootState, productId: string): CartLine | undefined {
  return selectLinesByProductId(state).get(productId);
}

export function selectLastChangedLine(state: RootState): CartLine | undefined {
  const productId = selectLastChangedProductId(state);
  return productId === null ? undefined : selectCartLine(state, productId);
}

/** The recorded tenders, applied to the current total. */
export const selectSettlement = createSelector(
  [(state: RootState) => selectCartTotals(state).total, state => selectCart(state).tenders],
  settleTenders,
);

function findPriceChanges(state: RootState): PriceChange[] {
  const { lines, declinedPrices } = selectCart(state);
  const changes = lines.flatMap(line => {
    const product = selectProductById(state, line.productId);
    if (!product || (product.price === line.unitPrice && product.taxRate === line.taxRate)) {
      return [];
    }
    const isDeclined = declinedPrices.some(
      ({ productId, price, taxRate }) =>
        productId === product.id && price === product.price && taxRate === product.taxRate,
    );
    return isDeclined ? [] : [{ line, product }];
  });
  return changes.length > 0 ? changes : NO_PRICE_CHANGES;
}

/** The price changes that wait for the cashier's Update or Keep. */
export const selectPriceChanges = lruMemoize(findPriceChanges, {
  equalityCheck: (a: RootState, b: RootState) =>
    a.products === b.products && selectCart(a) === selectCart(b),
});
