import {
  getProductByName,
  MANAGER,
  PAIRING_CODE,
  TEN_DOLLAR_PRODUCT,
  TEN_PERCENT_RULE,
} from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { createCashTender } from '../../src/domain/payment/tender';
import { selectCartTotals } from '../../src/store/selectors/cartSelectors';
import { approvalEnded, selectApprovalSubject } from '../../src/store/slices/approvalSlice';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { selectReceiptJob } from '../../src/store/slices/printerSlice';
import { pairDevice, type PairingInput } from '../../src/store/thunks/app/pairingThunks';
import { submitApprovalPin } from '../../src/store/thunks/auth/approvalThunks';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { holdCart, recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { startNewSale, submitSale } from '../../src/store/thunks/sale/saleThunks';
import type { AppThunk } from '../../src/store/types';
import type { Result } from '../../src/utils/result';
import { unwrapResult, type HeadlessRegister } from './headlessRegister';
import { waitUntil } from './waitUntil';

/** Adds one 10.00 product, which totals 11.00 with tax. */
export function addTenDollarProduct(register: HeadlessRegister): void {
  unwrapResult(register.dispatch(addProduct(TEN_DOLLAR_PRODUCT.id)));
}

/** Confirms the current cart with exact cash. */
export function payExactCash(register: HeadlessRegister): Promise<Result> {
  const { total } = selectCartTotals(register.getState());
  return register.dispatch(submitSale(total, createCashTender(total)));
}

/** Adds an order of 19.80: 2 × 10.00, 10% off, 10% tax. */
export async function addDiscountedOrder(register: HeadlessRegister): Promise<void> {
  addTenDollarProduct(register);
  addTenDollarProduct(register);
  unwrapResult(await register.dispatch(applyRule(TEN_PERCENT_RULE)));
}

/** Sells the order of `addDiscountedOrder` for `tendered` in cash, and starts the next sale. */
export async function sellDiscountedOrder(
  register: HeadlessRegister,
  tendered = 1_980,
): Promise<void> {
  await addDiscountedOrder(register);
  const tender = { method: 'cash', amount: 1_980, tendered } as const;
  unwrapResult(await register.dispatch(submitSale(1_980, tender)));
  register.dispatch(startNewSale());
}

/** Resolves once the print job of the completed sale has an outcome. */
export function waitForReceiptJob(register: HeadlessRegister): Promise<void> {
  return waitUntil(() => {
    const cart = selectCart(register.getState());
    return (
      cart.status === 'completed' && selectReceiptJob(register.getState(), cart.sale.id)?.outcome
    );
  });
}

export function addProductsByName(register: HeadlessRegister, names: string[]): void {
  names.forEach(name => unwrapResult(register.dispatch(addProduct(getProductByName(name).id))));
}

/** Holds the current cart, and resolves once the server has acknowledged it. */
export async function holdOnServer(register: HeadlessRegister, label: string): Promise<void> {
  unwrapResult(await register.dispatch(holdCart(label)));
  await waitUntil(() => selectLocalHolds(register.getState()).length === 0);
}

export function getFirstLineId(register: HeadlessRegister): string {
  return selectCart(register.getState()).lines[0].id;
}

/** Runs `thunk`, and answers its approval dialog with the manager's PIN, or cancels after a failure. */
export function approveAsManager<Value>(thunk: AppThunk<Promise<Value>>): AppThunk<Promise<Value>> {
  return async (dispatch, getState) => {
    const result = dispatch(thunk);
    const subject = selectApprovalSubject(getState());
    if (subject && !(await dispatch(submitApprovalPin(subject, MANAGER.pin))).ok) {
      dispatch(approvalEnded(null));
    }
    return result;
  };
}

/** Recalls the order at `index` in the server's list. */
export async function recallServerOrder(
  register: HeadlessRegister,
  server: FakeServer,
  index = 0,
): Promise<void> {
  unwrapResult(await register.dispatch(recallHeldOrder(server.listHeldCarts()[index].cart)));
}

/** Sells one 10.00 product for exact cash, and waits for the receipt's print job. */
export async function sellForCash(register: HeadlessRegister): Promise<void> {
  addTenDollarProduct(register);
  unwrapResult(await payExactCash(register));
  await waitForReceiptJob(register);
}

export function pairWithServer(
  register: HeadlessRegister,
  { host, port }: Pick<FakeServer, 'host' | 'port'>,
  options: Pick<PairingInput, 'canClearData'> = {},
) {
  const address = { protocol: 'http', host, port } as const;
  return register.dispatch(pairDevice({ address, pairingCode: PAIRING_CODE, ...options }));
}
