import { isDepositLine, type CartLine } from '../../domain/cart/cart';
import { selectIsLocked } from '../slices/authSlice';
import { selectHasFeature } from '../slices/catalogSlice';
import type { RootState } from '../types';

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
