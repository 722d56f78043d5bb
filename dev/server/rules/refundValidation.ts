import { randomUUID } from 'node:crypto';
import type { RefundRequest } from '../../../src/api/schemas/refunds';
import { scaleAmount, sumAmounts } from '../../../src/domain/money/money';
import { calculateRefund, getPaidOutAmount } from '../../../src/domain/refund/calculateRefund';
import type { Refund, RefundContent } from '../../../src/domain/refund/refund';
import {
  createReturnBasis,
  getRefundBasis,
  getRefundStatus,
  getUnrefunded,
  type RefundBasis,
} from '../../../src/domain/refund/refundBasis';
import { isSelectionEmpty, isSelectionWithin } from '../../../src/domain/refund/refundSelection';
import type { Sale } from '../../../src/domain/sale/sale';
import { ApiError, requireRow } from '../errors';
import type { ServerState } from '../state/serverState';
import { requireApproval } from './approvals';
import { requireOpenRegister } from './registers';

const FIRST_REFUND_NUMBER = 1001;

const AMOUNT_FIELDS = ['total', 'taxTotal', 'card', 'cash'] as const;

type SaleSource = Extract<RefundRequest['source'], { type: 'sale' }>;

/** The fields of a refund that its source decides. */
type SourceFields = RefundContent & Partial<Refund>;

/** Returns the sale `saleId` with its refunds, oldest first. */
export function requireSaleWithRefunds(state: ServerState, saleId: string): Sale {
  const { sale } = requireRow(state.sales.get(saleId));
  const refundIds = state.refundIdsBySale.get(saleId);
  return { ...sale, refunds: refundIds?.map(id => requireRow(state.refunds.get(id)).refund) };
}

/** The cap. It also refuses a cashier who has not seen the latest refund, which may be this one. */
function requireUnrefunded(basis: RefundBasis, source: SaleSource): void {
  if (source.previousRefundCount !== basis.refunds.length) {
    throw new ApiError('refund_conflict');
  }
  if (isSelectionEmpty(source) || !isSelectionWithin(source, getUnrefunded(basis))) {
    throw new ApiError('not_refundable');
  }
}

/** The earned points that the refunded nets of `basis` account for. */
function countRevokedPoints(sale: Sale, { refunds }: RefundBasis): number {
  const refundedNet = sumAmounts(refunds.flatMap(({ lines }) => lines.map(line => line.net)));
  const saleNet = sale.subtotal - sale.discountTotal;
  return saleNet === 0 ? 0 : scaleAmount(sale.pointsEarned, refundedNet, saleNet);
}

function describeSaleRefund(state: ServerState, source: SaleSource): SourceFields {
  const sale = requireSaleWithRefunds(state, source.saleId);
  const before = requireRow(getRefundBasis(sale) ?? undefined, 'not_refundable');
  requireUnrefunded(before, source);
  const content = calculateRefund(before, source);
  const after = { ...before, refunds: [...before.refunds, content] };
  return {
    ...content,
    saleId: sale.id,
    saleNumber: sale.number,
    customerId: requireRow(state.sales.get(sale.id)).request.customerId,
    customerName: sale.customerName,
    cardReferences: sale.tenders.flatMap(tender => tender.reference || []),
    pointsRevoked: countRevokedPoints(sale, after) - countRevokedPoints(sale, before),
    pointsReturned: getRefundStatus(after) === 'full' ? sale.pointsSpent : undefined,
  };
}

function describeSource(state: ServerState, source: RefundRequest['source']): SourceFields {
  if (source.type === 'sale') {
    return describeSaleRefund(state, source);
  }
  const basis = createReturnBasis(source.lines, source);
  return calculateRefund(basis, getUnrefunded(basis));
}

/** Builds the refund that `request` describes, or throws its rejection. It changes no state. */
export function validateRefund(
  state: ServerState,
  deviceId: string,
  request: RefundRequest,
): Refund {
  const { attemptId, amounts, reason, isRestocked } = request;
  const register = requireOpenRegister(state, deviceId, request.registerSessionId);
  const cashier = requireRow(state.cashiers.get(request.cashierId), 'unknown_cashier');
  const subject = { approvalType: 'refund', attemptId, amount: getPaidOutAmount(amounts) } as const;
  const { managerName } = requireApproval(state, request.approvalId, subject, 'A refund');
  const fields = describeSource(state, request.source);
  if (AMOUNT_FIELDS.some(field => fields[field] !== amounts[field])) {
    throw new ApiError('totals_mismatch', {
      message: 'The refund does not match the store’s amounts.',
    });
  }
  return {
    ...fields,
    id: randomUUID(),
    number: `R${FIRST_REFUND_NUMBER + state.refunds.rows.size}`,
    attemptId,
    registerSessionId: register.id,
    cashierName: cashier.name,
    managerName,
    reason,
    isRestocked,
    createdAt: new Date().toISOString(),
  };
}
