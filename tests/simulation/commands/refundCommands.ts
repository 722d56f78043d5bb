import { getResult } from '../../../src/api/apiError';
import { UNCACHED } from '../../../src/api/baseApi';
import { salesApi } from '../../../src/api/salesApi';
import {
  getRefundBasis,
  getRefundStatus,
  getUnrefunded,
} from '../../../src/domain/refund/refundBasis';
import {
  createReturnDraft,
  createSaleDraft,
  type RefundDraft,
} from '../../../src/domain/refund/refundDraft';
import {
  EMPTY_SELECTION,
  isSelectionWithin,
  setSelectedQty,
} from '../../../src/domain/refund/refundSelection';
import type { Sale } from '../../../src/domain/sale/sale';
import { selectPricingMode } from '../../../src/store/selectors/cartSelectors';
import { selectIsOffline } from '../../../src/store/slices/connectionSlice';
import { selectLocalRefund } from '../../../src/store/slices/refundSlice';
import { selectRegisterSession } from '../../../src/store/slices/registerSlice';
import {
  finishRefund,
  printRecordedRefund,
} from '../../../src/store/thunks/refund/recordedRefundThunks';
import {
  cancelRefund,
  resendRefund,
  submitRefund,
} from '../../../src/store/thunks/refund/refundThunks';
import type { Result } from '../../../src/utils/result';
import { approveAsManager } from '../../support/registerActions';
import { waitUntil } from '../../support/waitUntil';
import type { RefundEntry } from '../refundLedger';
import type { Command, Step } from '../scenario';
import type { Context } from './context';
import { isRejectedWrite } from './isRejectedWrite';

type RefundChoices = Pick<RefundEntry, 'saleAttemptId' | 'isRestocked' | 'isLast'>;

function readRejection({ register }: Context, reason: string, result: Result<unknown>): void {
  if (!result.ok && isRejectedWrite(result)) {
    register.ledger.refunds.recordOutcome(reason, 'declined');
    register.counts.increment(`refunds ended by ${result.error.code}`);
  }
}

async function confirmRefund(
  context: Context,
  draft: RefundDraft,
  choices: RefundChoices,
): Promise<void> {
  const { app, register } = context;
  const { entries } = register.ledger.refunds;
  const reason = `Refund ${entries.length + 1}`;
  const registerSessionId = selectRegisterSession(app.getState())?.id ?? '';
  entries.push({
    ...choices,
    reason,
    registerSessionId,
    content: draft.content,
    outcome: 'unknown',
  });
  const input = { draft, reason, isRestocked: choices.isRestocked };
  readRejection(context, reason, await app.dispatchAsync(approveAsManager(submitRefund(input))));
}

async function openSale(
  { app, register }: Context,
  command: Command<'refund'>,
): Promise<Sale | null> {
  const { refunds } = register.ledger;
  const saleId = Array.from(refunds.saleIds).at(-1 - command.rowIndex);
  if (command.isConcurrent || saleId === undefined) {
    return refunds.lastOpenedSale;
  }
  const query = salesApi.endpoints.getSale.initiate(saleId, UNCACHED);
  const sale = await app.dispatchAsync(dispatch => getResult(dispatch(query)));
  if (!sale.ok || !sale.value) {
    return null;
  }
  refunds.lastOpenedSale = sale.value;
  return sale.value;
}

/** Refunds one unit, or all that is left, of one of the newest sales of any register. */
export async function refundSale(context: Context, command: Command<'refund'>): Promise<void> {
  const sale = await openSale(context, command);
  const basis = sale && getRefundBasis(sale);
  if (!sale || !basis || getRefundStatus(basis) === 'full') {
    return;
  }
  const unrefunded = getUnrefunded(basis);
  const [firstLine] = unrefunded.lines;
  const selection =
    command.shouldSelectAll || !firstLine
      ? unrefunded
      : setSelectedQty(EMPTY_SELECTION, basis.lines, firstLine.lineId, 1);
  await confirmRefund(context, createSaleDraft(sale, basis, selection), {
    saleAttemptId: sale.attemptId,
    isRestocked: command.isRestocked,
    isLast: isSelectionWithin(unrefunded, selection),
  });
}

export function returnProduct(
  context: Context,
  { product, isRestocked }: Command<'return'>,
): Promise<void> {
  const { id: productId, name: nameSnapshot, price: unitPrice, taxRate } = product;
  const draft = createReturnDraft(
    [{ id: 'returned', productId, nameSnapshot, unitPrice, taxRate, qty: 1 }],
    selectPricingMode(context.app.getState()),
  );
  return confirmRefund(context, draft, { saleAttemptId: null, isRestocked, isLast: false });
}

/** Takes one action on the current refund, and returns whether one was needed. */
export async function advanceRefund(
  context: Context,
  resolution: Step['resolution'],
): Promise<boolean> {
  const { app, register } = context;
  const localRefund = selectLocalRefund(app.getState());
  if (localRefund?.status === 'recorded') {
    register.ledger.refunds.recordOutcome(localRefund.refund.reason, 'recorded');
    if (resolution === 'try_again') {
      await app.dispatchAsync(printRecordedRefund());
    }
    await app.dispatchAsync(finishRefund());
    return true;
  }
  if (localRefund === null || resolution === 'set_aside') {
    return false;
  }
  const { reason } = localRefund.request;
  await waitUntil(() => !selectIsOffline(app.getState()));
  register.counts.increment(`command refund ${resolution}`);
  if (resolution === 'try_again') {
    readRejection(context, reason, await app.dispatchAsync(resendRefund()));
    return true;
  }
  const result = await app.dispatchAsync(cancelRefund());
  if (result.ok && result.value === null) {
    register.ledger.refunds.recordOutcome(reason, 'declined');
  }
  return true;
}
