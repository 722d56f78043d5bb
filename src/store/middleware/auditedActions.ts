import type { UnknownAction } from '@reduxjs/toolkit';
import { authApi } from '../../api/authApi';
import { registerSessionsApi } from '../../api/registerSessionsApi';
import { getDeletionEventId, type AuditDetails } from '../../domain/audit/auditEvent';
import { describeApproval } from '../../domain/audit/describeApproval';
import { findAmountReduction, listLineChanges } from '../../domain/audit/lineChanges';
import type { Cashier } from '../../domain/auth/cashier';
import type { CartLine, Line } from '../../domain/cart/cart';
import type { LocalCart } from '../../domain/cart/localCart';
import { getReceivedAmount, TENDER_LABELS, type Tender } from '../../domain/payment/tender';
import { cashCounted, countDrawerOpened, heldOrderDeleted, receiptCopySent } from '../actions';
import { selectCartTotals } from '../selectors/cartSelectors';
import { selectApprovalSubject } from '../slices/approvalSlice';
import { selectIsLocked } from '../slices/authSlice';
import {
  cartEdited,
  cartReplaced,
  failedScansSkipped,
  selectAllFailedScans,
  selectCart,
} from '../slices/cartsSlice';
import { selectLocalRefund } from '../slices/refundSlice';
import type { RootState } from '../types';

/** `id` is set when a restart can make the cashier repeat the action, which is still one event. */
export type AuditedAction = AuditDetails & {
  id?: string;
  undoKey?: string;
  isProvisional?: boolean;
  /** Who began the action, if the sign-in can expire before it ends. */
  cashier?: Cashier | null;
};

const { createApproval } = authApi.endpoints;
const { openRegisterSession } = registerSessionsApi.endpoints;

/** A description is cut to a few names anyway, and a cart can have thousands. */
const MAX_LISTED_LINE_COUNT = 10;
/** Four characters would reveal too much of a shorter code. */
const MIN_MASKABLE_LENGTH = 12;

function describeLines(lines: readonly Line[]): string {
  return lines
    .slice(0, MAX_LISTED_LINE_COUNT)
    .map(({ qty, nameSnapshot }) => (qty > 1 ? `${qty} × ${nameSnapshot}` : nameSnapshot))
    .join(', ');
}

function listRemovals(cart: LocalCart, lines: readonly CartLine[]): AuditedAction[] {
  return listLineChanges(cart.lines, lines).map(({ productId, name, qty, amount, hasLine }) => ({
    type: hasLine ? 'qty_reduced' : 'line_removed',
    qty: -qty,
    amount: -amount,
    description: name,
    undoKey: `${cart.id} ${productId} ${amount / qty}`,
  }));
}

function listAmountReductions(cart: LocalCart, lines: readonly CartLine[]): AuditedAction[] {
  const reduction = findAmountReduction(cart.lines, lines);
  return reduction
    ? [{ type: 'amount_reduced', amount: reduction.amount, description: reduction.name }]
    : [];
}

function listRemovedTenders(cart: LocalCart, tenders: readonly Tender[]): AuditedAction[] {
  return cart.tenders
    .filter(tender => tenders.length < cart.tenders.length && !tenders.includes(tender))
    .map(tender => ({
      type: 'tender_removed',
      amount: getReceivedAmount(tender),
      description: TENDER_LABELS[tender.method],
    }));
}

/** A recall holds the current cart first, so only Clear and a return replace one that has lines. */
function listClearedCarts(state: RootState): AuditedAction[] {
  const { id, status, lines, updatedAt } = selectCart(state);
  // A recorded refund covers the cart until Done, except on a locked register that is offline.
  const isReturned = selectLocalRefund(state)?.status === 'recorded' && !selectIsLocked(state);
  if (status !== 'active' || lines.length === 0 || isReturned) {
    return [];
  }
  return [
    {
      id: `${id}-${Date.parse(updatedAt)}`,
      type: 'cart_cleared',
      amount: selectCartTotals(state).total,
      description: describeLines(lines),
    },
  ];
}

/** A skipped scan can be a loyalty card, a payment card or an ID, so it is masked like a card number. */
function maskBarcode(barcode: string): string {
  return barcode.length < MIN_MASKABLE_LENGTH ? '' : `Code ending in ${barcode.slice(-4)}`;
}

function listFailedApprovals(state: RootState, errorCode: string | undefined): AuditedAction[] {
  const subject = selectApprovalSubject(state);
  if (subject === null || errorCode !== 'invalid_credentials') {
    return [];
  }
  return [{ type: 'approval_failed', ...describeApproval(subject) }];
}

/** Returns what `action` means for the audit trail. `state` is the one that it was applied to. */
export function listAuditedActions(action: UnknownAction, state: RootState): AuditedAction[] {
  if (cartEdited.match(action)) {
    const cart = selectCart(state);
    const { lines, tenders = cart.tenders } = action.payload;
    const lineActions = lines
      ? [...listRemovals(cart, lines), ...listAmountReductions(cart, lines)]
      : [];
    return [...lineActions, ...listRemovedTenders(cart, tenders)];
  }
  if (cartReplaced.match(action)) {
    return listClearedCarts(state);
  }
  if (heldOrderDeleted.match(action)) {
    const { cart, cashier, status } = action.payload;
    return [
      {
        id: getDeletionEventId(cart),
        type: 'hold_deleted',
        amount: cart.total,
        description: `${status === 'accepted' ? '' : 'Not confirmed: '}${describeLines(cart.lines)}`,
        cashier,
        isProvisional: status === 'sending',
      },
    ];
  }
  if (failedScansSkipped.match(action)) {
    return selectAllFailedScans(state)
      .filter(({ id }) => action.payload.includes(id))
      .map(({ id, barcode }) => ({
        id,
        type: 'scan_skipped',
        amount: 0,
        description: maskBarcode(barcode),
      }));
  }
  if (receiptCopySent.match(action)) {
    const { total, number } = action.payload;
    return [{ type: 'receipt_reprinted', amount: total, description: number }];
  }
  if (createApproval.matchRejected(action)) {
    return listFailedApprovals(state, action.payload?.code);
  }
  if (openRegisterSession.matchFulfilled(action)) {
    const { id, openingFloat } = action.meta.arg.originalArgs;
    return [{ id, type: 'float_counted', amount: openingFloat, description: '' }];
  }
  if (cashCounted.match(action)) {
    return [{ type: 'cash_counted', amount: action.payload, description: '' }];
  }
  if (countDrawerOpened.match(action)) {
    return [{ type: 'count_drawer_opened', amount: 0, description: '' }];
  }
  return [];
}
