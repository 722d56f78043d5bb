import type { RefundRequest } from '../../../src/api/schemas/refunds';
import { groupTaxesByRate } from '../../../src/domain/pricing/totals';
import type { Refund } from '../../../src/domain/refund/refund';
import { ApiError, HttpError, requireRow } from '../errors';
import type { RefundOutcome, RefundRecord } from '../state/records';
import type { ServerState } from '../state/serverState';
import { validateRefund } from './refundValidation';
import { adjustStock, saveCustomer } from './sales';

function addRefundToRegister(state: ServerState, refund: Refund): void {
  const register = requireRow(state.registers.get(refund.registerSessionId));
  state.registers.set(register.id, {
    ...register,
    refundCount: (register.refundCount ?? 0) + 1,
    refundTotal: (register.refundTotal ?? 0) + refund.total,
    cashRefunded: (register.cashRefunded ?? 0) + refund.cash,
    cardRefunded: (register.cardRefunded ?? 0) + refund.card,
    refundTaxTotal: (register.refundTaxTotal ?? 0) + refund.taxTotal,
    refundTaxes: groupTaxesByRate([...(register.refundTaxes ?? []), ...refund.taxes]),
    expectedCash: register.expectedCash - refund.cash,
  });
}

function adjustPoints(state: ServerState, refund: Refund): void {
  const customer = refund.customerId ? state.customers.get(refund.customerId) : undefined;
  if (customer) {
    const pointsDelta = (refund.pointsReturned ?? 0) - (refund.pointsRevoked ?? 0);
    saveCustomer(state, { ...customer, loyaltyPoints: customer.loyaltyPoints + pointsDelta });
  }
}

function saveRefund(state: ServerState, record: RefundRecord): void {
  const { refund } = record;
  state.refunds.set(refund.id, record);
  if (refund.saleId) {
    const refundIds = state.refundIdsBySale.get(refund.saleId) ?? [];
    state.refundIdsBySale.set(refund.saleId, [...refundIds, refund.id]);
  }
  addRefundToRegister(state, refund);
  adjustPoints(state, refund);
  if (refund.isRestocked) {
    adjustStock(state, refund.lines, 1);
  }
}

function createRefundRejection({ statusCode, body }: HttpError): RefundOutcome {
  return { status: 'rejected', statusCode, error: body };
}

/** Synchronous from validation to the last write, so no other request can interleave. */
function executeRefund(
  state: ServerState,
  deviceId: string,
  request: RefundRequest,
): RefundOutcome {
  try {
    const refund = validateRefund(state, deviceId, request);
    saveRefund(state, { refund, request, deviceId });
    return { status: 'refunded', refundId: refund.id };
  } catch (error) {
    if (error instanceof ApiError) {
      return createRefundRejection(error);
    }
    throw error;
  }
}

/** Returns the attempt's refund, or throws its stored rejection. The first outcome is final. */
export function recordRefund(state: ServerState, deviceId: string, request: RefundRequest): Refund {
  const { attemptId } = request;
  const outcome = state.refundAttempts.get(attemptId) ?? executeRefund(state, deviceId, request);
  state.refundAttempts.set(attemptId, outcome);
  if (outcome.status === 'rejected') {
    throw new HttpError(outcome.statusCode, { ...outcome.error, attemptId });
  }
  return requireRow(state.refunds.get(outcome.refundId)).refund;
}

/** Returns the attempt's refund, or null once the attempt can no longer become one. */
export function cancelRefundAttempt(state: ServerState, attemptId: string): Refund | null {
  const error = new ApiError('attempt_cancelled', { message: 'This refund was cancelled.' });
  const outcome = state.refundAttempts.get(attemptId) ?? createRefundRejection(error);
  state.refundAttempts.set(attemptId, outcome);
  return outcome.status === 'refunded'
    ? requireRow(state.refunds.get(outcome.refundId)).refund
    : null;
}
