import { hasPayment } from '../../domain/cart/localCart';
import type { CashCount } from '../../domain/register/cashCount';
import type { Failure } from '../../utils/result';
import { selectCashier } from '../slices/authSlice';
import { selectCart, selectLocalHolds } from '../slices/cartsSlice';
import { selectClosingResult, selectCountDraft } from '../slices/closingSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import { selectLocalRefund } from '../slices/refundSlice';
import {
  selectPendingMovement,
  selectRegisterSession,
  selectUnprintedReports,
} from '../slices/registerSlice';
import type { RootState } from '../types';

const CLOSE_BLOCKERS = {
  offline: {
    code: 'offline',
    message: 'Closing needs the store server. Try again once it is back.',
  },
  payment: {
    code: 'unfinished_payment',
    message: 'The current cart has a payment. Finish the sale or remove the payment first.',
  },
  setAside: {
    code: 'set_aside_payment',
    message: 'A payment is set aside in Held Orders. Finish or cancel it first.',
  },
  refund: {
    code: 'unfinished_refund',
    message: 'The store server has not confirmed a refund. Try it again or cancel it first.',
  },
  movement: {
    code: 'unconfirmed_movement',
    message: 'A cash movement is not confirmed. Try it again in Cash drawer first.',
  },
} as const satisfies Record<string, Failure>;

export type CloseBlocker = (typeof CLOSE_BLOCKERS)[keyof typeof CLOSE_BLOCKERS];

/** Returns why the register cannot close now, or null if it can. */
export function selectCloseBlocker(state: RootState): CloseBlocker | null {
  if (hasPayment(selectCart(state))) {
    return CLOSE_BLOCKERS.payment;
  }
  if (selectLocalHolds(state).some(hold => hasPayment(hold.cart))) {
    return CLOSE_BLOCKERS.setAside;
  }
  if (selectLocalRefund(state) !== null) {
    return CLOSE_BLOCKERS.refund;
  }
  if (selectPendingMovement(state) !== null) {
    return CLOSE_BLOCKERS.movement;
  }
  return selectIsOffline(state) ? CLOSE_BLOCKERS.offline : null;
}

export function selectWasClosedDuringSale(state: RootState): boolean {
  const cart = selectCart(state);
  return cart.status === 'active' && cart.rejection?.code === 'register_closed';
}

/** The count that an expired sign-in interrupted, if its register session is still open. */
export function selectResumableCount(state: RootState): CashCount | undefined {
  const draft = selectCountDraft(state);
  return draft?.registerSessionId === selectRegisterSession(state)?.id ? draft?.count : undefined;
}

export function selectHasClosingNotice(state: RootState): boolean {
  return selectClosingResult(state) !== null || selectUnprintedReports(state).length > 0;
}

/** Who records a sale, a refund or a cash movement, and in which register session. */
export function selectWriteOrigin(
  state: RootState,
): { cashierId: string; registerSessionId: string } | null {
  const cashier = selectCashier(state);
  const session = selectRegisterSession(state);
  return cashier && session && { cashierId: cashier.id, registerSessionId: session.id };
}
