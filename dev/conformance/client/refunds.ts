import { randomUUID } from 'node:crypto';
import { refundSchema, type RefundRequest } from '../../../src/api/schemas/refunds';
import type { Refund } from '../../../src/domain/refund/refund';
import type { Sale } from '../../../src/domain/sale/sale';
import type { ApiResponse } from './httpClient';
import { grantApproval, type Register } from './register';
import { readBody } from './responses';

/** One unit of the default sale, in cash. */
const DEFAULT_AMOUNTS = { total: 1100, taxTotal: 100, card: 0, cash: 1100 };

type RefundFields = Pick<RefundRequest, 'source'> & Partial<RefundRequest>;

/** Selects `qty` units of the first line of `sale`. */
export function selectUnits(sale: Sale, qty = 1, previousRefundCount = 0): RefundRequest['source'] {
  const lines = [{ lineId: String(sale.lines[0]?.id), qty }];
  return { type: 'sale', saleId: sale.id, previousRefundCount, lines, feeIds: [] };
}

/** Returns a request with the manager's approval of its amounts. */
export async function buildRefund(
  register: Register,
  fields: RefundFields,
): Promise<RefundRequest> {
  const { attemptId = randomUUID(), amounts = DEFAULT_AMOUNTS } = fields;
  const amount = amounts.card + amounts.cash;
  return {
    attemptId,
    amounts,
    approvalId: await grantApproval(register, { approvalType: 'refund', attemptId, amount }),
    cashierId: register.cashier.id,
    registerSessionId: register.sessionId,
    reason: 'Conformance test',
    isRestocked: true,
    ...fields,
  };
}

export function sendRefund(register: Register, request: RefundRequest): Promise<ApiResponse> {
  return register.sendRequest('POST', '/refunds', request);
}

/** Sends an approved refund with `fields`, which must be recorded. */
export async function recordRefund(register: Register, fields: RefundFields): Promise<Refund> {
  return readBody(await sendRefund(register, await buildRefund(register, fields)), refundSchema);
}
