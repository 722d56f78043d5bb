import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { createCashTender } from '../../src/domain/tender';
import { selectCartTotals } from '../../src/store/selectors/cartSelectors';
import { addProduct } from '../../src/store/thunks/cartThunks';
import { submitSale } from '../../src/store/thunks/saleThunks';
import type { Result } from '../../src/utils/result';
import { unwrapResult, type HeadlessRegister } from './headlessRegister';

/** Adds one 10.00 product, which totals 11.00 with tax. */
export function addTenDollarProduct(register: HeadlessRegister): void {
  unwrapResult(register.dispatch(addProduct(TEN_DOLLAR_PRODUCT.id)));
}

/** Confirms the current cart with exact cash. */
export function payExactCash(register: HeadlessRegister): Promise<Result> {
  const { total } = selectCartTotals(register.getState());
  return register.dispatch(submitSale(total, createCashTender(total)));
}
