import { UNCACHED } from '../../../src/api/baseApi';
import { heldCartsApi } from '../../../src/api/heldCartsApi';
import {
  getLineTotal,
  isDepositLine,
  type CartRevision,
  type HeldCart,
} from '../../../src/domain/cart/cart';
import { hasContent } from '../../../src/domain/cart/localCart';
import { selectCartTotals } from '../../../src/store/selectors/cartSelectors';
import { selectHeldOrders } from '../../../src/store/selectors/heldOrderSelectors';
import { selectCart, selectLocalHolds } from '../../../src/store/slices/cartsSlice';
import { addProduct, clearCart, removeCartLine } from '../../../src/store/thunks/cart/cartThunks';
import {
  deleteHeldOrder,
  holdCart,
  recallHeldOrder,
} from '../../../src/store/thunks/heldOrders/holdThunks';
import type { RootState } from '../../../src/store/types';
import type { Context } from './context';
import { isRejectedWrite } from './isRejectedWrite';
import { removeTenders } from './saleCommands';

/** Hold, or Set aside for a cart with a payment. */
export async function holdCurrentCart({ app, register }: Context): Promise<void> {
  const hold = register.ledger.holds.beginHold(selectCart(app.getState()));
  if ((await app.dispatchAsync(holdCart())).ok) {
    hold.confirm();
    register.counts.increment('holds');
  }
}

/** Call it before a command that holds the current cart as a side effect. */
export function beginImplicitHold({ app, register }: Context): void {
  const cart = selectCart(app.getState());
  if (hasContent(cart)) {
    register.ledger.holds.beginHold(cart);
    // Until it is held, a sale on another register can make its reward unaffordable.
    register.ledger.holds.beginHold({ ...cart, redeemedRewardId: null });
  }
}

/** Opens Held Orders and returns a row, which is stale if the list failed to load. */
export async function chooseRow({ app }: Context, rowIndex: number): Promise<HeldCart | null> {
  const query = heldCartsApi.endpoints.listHeldCarts.initiate(undefined, UNCACHED);
  await app.dispatchAsync(async dispatch => dispatch(query));
  const rows = selectHeldOrders(app.getState());
  return rows[rowIndex % rows.length]?.cart ?? null;
}

/** Whether the register can edit and sell the order without asking the server. */
function ownsOrder(state: RootState, cartId: string): boolean {
  return (
    selectCart(state).id === cartId ||
    selectLocalHolds(state).some(hold => hold.cart.id === cartId && !hold.uploadStarted)
  );
}

/** The cashier scans `scannedProductId` while the recall waits for the server. */
export async function recallOrder(
  context: Context,
  row: CartRevision,
  scannedProductId?: string,
): Promise<void> {
  const { app, register } = context;
  beginImplicitHold(context);
  const recall = app.dispatchAsync(recallHeldOrder(row));
  if (scannedProductId && selectCart(app.getState()).id !== row.id) {
    app.dispatch(addProduct(scannedProductId));
    register.counts.increment('scans during a recall');
  }
  const result = await recall;
  if (!result.ok) {
    register.counts.increment(`recalls ended by ${result.error.code}`);
    return;
  }
  register.counts.increment('recalls');
  const cart = selectCart(app.getState());
  // A restart can bring back a set-aside payment that is already sold. Try again then shows its sale.
  if (cart.status === 'active') {
    register.ledger.holds.recordRecall(cart);
  }
  const otherApps = register.otherDevices.flatMap(device => device.runningApp ?? []);
  if (otherApps.some(otherApp => ownsOrder(otherApp.getState(), row.id))) {
    register.ledger.holds.recordSecondOwner(row.id, 'was recalled while another register had it');
  }
}

export async function deleteOrder({ app, register }: Context, row: HeldCart): Promise<void> {
  const deletion = register.ledger.holds.beginDeletion(row.id);
  const identity = `deletion ${row.id} ${row.revision}`;
  const endAction = register.ledger.audit.beginAction(app, 'hold_deleted', row.total, identity);
  const result = await app.dispatchAsync(deleteHeldOrder(row));
  // After a failed write or an unknown outcome the order may be gone too, so those results stay open.
  const isUnknown = 'status' in result && result.status === 'unknown';
  if (result.ok || (result.error.code !== 'storage_failed' && !isUnknown)) {
    endAction(result.ok);
  }
  if (result.ok) {
    deletion.confirm();
    register.counts.increment('deletions');
  } else if (isRejectedWrite(result) || ['has_payment', 'offline'].includes(result.error.code)) {
    deletion.reject();
  }
}

/** Removes a line that no deposit follows. */
function removePlainLine({ app, register }: Context): void {
  const { lines } = selectCart(app.getState());
  const line = lines.at(-1);
  if (line && lines.length > 1 && !isDepositLine(line)) {
    const endAction = register.ledger.audit.beginAction(app, 'line_removed', getLineTotal(line));
    endAction(app.dispatch(removeCartLine(line.id)).ok);
  }
}

export async function clearCurrentCart(context: Context): Promise<void> {
  const { app, register } = context;
  removeTenders(context);
  removePlainLine(context);
  const { id, lines, updatedAt } = selectCart(app.getState());
  const { total } = selectCartTotals(app.getState());
  const deletion = register.ledger.holds.beginDeletion(id);
  const endAction = register.ledger.audit.beginAction(
    app,
    'cart_cleared',
    total,
    `${id} ${updatedAt}`,
  );
  const { ok } = app.dispatch(clearCart());
  endAction(ok && lines.length > 0);
  if (!ok) {
    deletion.reject();
    return;
  }
  // Clear does not wait for its write, so it is final only once that write has succeeded.
  if (await app.dispatchAsync((_dispatch, _getState, { persistence }) => persistence.save())) {
    deletion.confirm();
  }
}
