import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { findAgeCheck, getLatestBirthDate, type AgeCheck } from '../../domain/cart/ageCheck';
import { isDepositLine, type CartLine } from '../../domain/cart/cart';
import { groupLines } from '../../domain/cart/lineGroups';
import { compareStrings } from '../../utils/compareStrings';
import type { Shard } from '../products/shards';
import { selectIsLocked } from '../slices/authSlice';
import { selectCart } from '../slices/cartsSlice';
import { selectHasFeature } from '../slices/catalogSlice';
import { selectIsCatalogLoaded } from '../slices/catalogSyncSlice';
import { selectServerTime } from '../slices/connectionSlice';
import { selectProductById, selectShards } from '../slices/productsSlice';
import type { RootState } from '../types';
import { selectCartLines } from './cartSelectors';

export const selectLineGroups = createSelector([selectCartLines], lines => groupLines(lines));

const selectDepositsByLineId = createSelector(
  [selectLineGroups],
  groups => new Map(groups.map(({ line, deposit }) => [line.id, deposit])),
);

export function selectDeposit(state: RootState, lineId: string): CartLine | undefined {
  return selectDepositsByLineId(state).get(lineId);
}

export function selectIsForSale(state: RootState, productId: string): boolean {
  return selectProductById(state, productId)?.active ?? !selectIsCatalogLoaded(state);
}

/** The first line whose product the store has withdrawn. A deposit's product may be inactive. */
export function selectWithdrawnLine(state: RootState): CartLine | undefined {
  return selectCartLines(state).find(
    line => !isDepositLine(line) && !selectIsForSale(state, line.productId),
  );
}

/** The age check that payment waits for. */
export const selectAgeCheck = createSelector(
  [selectCart, (state: RootState) => state.products],
  (cart, products): AgeCheck | null => {
    // A server without sale_details may return a held line without its minimumAge.
    const getMinimumAge = (line: CartLine) =>
      line.minimumAge ?? selectProductById({ products }, line.productId)?.minimumAge ?? 0;
    return cart.status === 'active' ? findAgeCheck(cart, getMinimumAge) : null;
  },
);

/** Uses the server's date, and the device's only until the server has responded once. */
export function selectLatestBirthDate(state: RootState, age: number): string {
  return getLatestBirthDate(age, selectServerTime(state) ?? new Date().toISOString());
}

// Memoized by shard, because each stock event replaces one.
const listOpenPriceProducts = weakMapMemoize((shard: Shard) =>
  [...shard.values()].filter(product => product.active && product.isOpenPrice && !product.unit),
);

/** The departments that take a typed price, by SKU, which lets a store choose the first. */
export const selectOpenPriceProducts = createSelector([selectShards], shards =>
  shards
    .flatMap(shard => listOpenPriceProducts(shard))
    .sort((a, b) => compareStrings(a.sku, b.sku)),
);

/** price_changes extends sale_details, which stores the details and accepts a split line. */
export function selectCanChangePrice(state: RootState, line: CartLine | undefined): boolean {
  return (
    line !== undefined &&
    !selectIsLocked(state) &&
    !isDepositLine(line) &&
    selectHasFeature(state, 'sale_details') &&
    selectHasFeature(state, 'price_changes')
  );
}
