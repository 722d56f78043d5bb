import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { countItems, type Cart, type CartLine } from '../../domain/cart/cart';
import { hasPriceUpdate } from '../../domain/cart/cartLines';
import type { Product } from '../../domain/catalog/product';
import type { LoyaltyReward } from '../../domain/customer/customer';
import { getUnusedRewardAmount } from '../../domain/customer/loyalty';
import type { Cents } from '../../domain/money/money';
import { settleTenders } from '../../domain/payment/tender';
import { calculateTotals, type CartTotals } from '../../domain/pricing/pricing';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import type { PricingMode } from '../../domain/pricing/totals';
import { selectLastChangedLineId } from '../slices/cartFeedbackSlice';
import { selectCart } from '../slices/cartsSlice';
import {
  selectLoyaltyRewards,
  selectPricingRules,
  selectStoreProfile,
} from '../slices/catalogSlice';
import { selectProductById } from '../slices/productsSlice';
import type { RootState } from '../types';

/** A line whose product has a different price or tax rate in the catalog. */
export interface PriceUpdate {
  line: CartLine;
  product: Product;
}

const NO_PRICE_UPDATES: PriceUpdate[] = [];

const DEFAULT_PRICING_MODE: PricingMode = {};

const filterAppliedRules = lruMemoize((rules: PricingRule[], ruleIds: string[]) =>
  rules.filter(rule => rule.active && ruleIds.includes(rule.id)),
);

// One cache for both callers below, so that an edit's limit check and its render share a result.
const calculateMemoizedTotals = lruMemoize(
  (
    lines: CartLine[],
    rules: PricingRule[],
    reward: LoyaltyReward | null,
    pricesIncludeTax: PricingMode['pricesIncludeTax'],
  ) => calculateTotals({ lines, rules, reward, pricesIncludeTax }),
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
  const reward = selectRedeemedReward(state, cart);
  return calculateMemoizedTotals(
    cart.lines,
    rules,
    reward,
    selectStoreProfile(state)?.pricesIncludeTax,
  );
}

/** The totals of the current cart. While it is submitting, they are those that were confirmed. */
export function selectCartTotals(state: RootState): CartTotals {
  const cart = selectCart(state);
  if (cart.status !== 'submitting') {
    return selectTotalsOfCart(state, cart);
  }
  const { rules, reward, pricesIncludeTax } = cart.request;
  return calculateMemoizedTotals(cart.lines, rules, reward ?? null, pricesIncludeTax);
}

/** The store's mode, or that in which the current cart was confirmed while it is submitting. */
export function selectPricingMode(state: RootState): PricingMode {
  const cart = selectCart(state);
  return cart.status === 'submitting'
    ? cart.request
    : (selectStoreProfile(state) ?? DEFAULT_PRICING_MODE);
}

/** It differs from the current total after a change that the cashier neither made nor acknowledged. */
export function selectAcknowledgedTotal(state: RootState): Cents {
  return selectCart(state).acknowledgedTotal ?? selectCartTotals(state).total;
}

/** The part of `reward` that the cart is too small for. An empty cart gives 0. */
export function selectUnusedRewardAmount(state: RootState, reward: LoyaltyReward): Cents {
  const lines = selectCartLines(state);
  return lines.length > 0 ? getUnusedRewardAmount(reward, lines, selectCartTotals(state)) : 0;
}

export function selectCartLines(state: RootState): CartLine[] {
  return selectCart(state).lines;
}

export const selectItemCount = createSelector([selectCartLines], countItems);

const selectLinesById = createSelector(
  [selectCartLines],
  lines => new Map(lines.map(line => [line.id, line])),
);

export function selectCartLine(state: RootState, lineId: string): CartLine | undefined {
  return selectLinesById(state).get(lineId);
}

/** The units of each product in the cart, over all of its lines. */
export const selectQtyByProductId = createSelector([selectCartLines], lines => {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines) {
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  }
  return quantities;
});

export function selectLastChangedLine(state: RootState): CartLine | undefined {
  const lineId = selectLastChangedLineId(state);
  return lineId === null ? undefined : selectCartLine(state, lineId);
}

/** The recorded tenders, applied to the current total. */
export const selectSettlement = createSelector(
  [
    (state: RootState) => selectCartTotals(state).total,
    state => selectCart(state).tenders,
    state => selectPricingMode(state).cashRoundingIncrement,
  ],
  settleTenders,
  // The default would keep a result for every total that it has seen.
  { memoize: lruMemoize },
);

/** The price updates that wait for the cashier's Update or Keep. */
export const selectPriceUpdates = createSelector(
  [selectCartLines, (state: RootState) => state.products],
  (lines, products): PriceUpdate[] => {
    const updates = lines.flatMap(line => {
      const product = selectProductById({ products }, line.productId);
      return product && hasPriceUpdate(line, product) ? [{ line, product }] : [];
    });
    return updates.length > 0 ? updates : NO_PRICE_UPDATES;
  },
);
