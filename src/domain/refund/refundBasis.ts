import type { Line } from '../cart/cart';
import { sumAmounts, type Cents } from '../money/money';
import { sumReceived } from '../payment/tender';
import { calculateTotals } from '../pricing/pricing';
import type { PricingMode } from '../pricing/totals';
import type { Sale, SaleLine } from '../sale/sale';
import type { PaidFee, PaidLine, RefundContent, RefundSelection } from './refund';
import { isSelectionEmpty } from './refundSelection';

/** Everything that decides the amounts of a refund. */
export interface RefundBasis extends PricingMode {
  lines: readonly PaidLine[];
  fees: readonly PaidFee[];
  cardTotal: Cents;
  /** The earlier refunds. */
  refunds: readonly Pick<RefundContent, 'lines' | 'fees'>[];
}

export type RefundStatus = 'partial' | 'full';

function isPaidLine(line: SaleLine): line is PaidLine {
  return Boolean(line.id) && typeof line.net === 'number' && typeof line.tax === 'number';
}

/**
 * Returns null for a sale that a register cannot refund: one that lacks the amounts of a line or a
 * fee, or that was paid by a method other than cash and card.
 */
export function getRefundBasis(sale: Sale): RefundBasis | null {
  const { lines, tenders, pricesIncludeTax, cashRoundingIncrement } = sale;
  const fees = sale.fees ?? [];
  const hasEveryFee = sumAmounts(fees.map(fee => fee.amount)) === sale.feeTotal;
  if (
    !lines.every(isPaidLine) ||
    !hasEveryFee ||
    tenders.some(({ method }) => method === 'other')
  ) {
    return null;
  }
  const cardTotal = sumReceived(tenders, 'card');
  const refunds = sale.refunds ?? [];
  return { lines, fees, cardTotal, refunds, pricesIncludeTax, cashRoundingIncrement };
}

/** The basis of a return without a receipt: `lines` as if sold for cash, without discounts or fees. */
export function createReturnBasis(
  lines: readonly (Line & { id: string })[],
  { pricesIncludeTax, cashRoundingIncrement }: PricingMode,
): RefundBasis {
  const totals = calculateTotals({ lines, rules: [], pricesIncludeTax });
  const paidLines = lines.map((line, index) => ({
    ...line,
    net: 0,
    tax: 0,
    ...totals.lines[index],
  }));
  const mode = { pricesIncludeTax, cashRoundingIncrement };
  return { ...mode, lines: paidLines, fees: [], cardTotal: 0, refunds: [] };
}

export function getRefundedQtyByLineId({ refunds }: RefundBasis): Map<string, number> {
  const qtyByLineId = new Map<string, number>();
  for (const { id, qty } of refunds.flatMap(refund => refund.lines)) {
    qtyByLineId.set(id, (qtyByLineId.get(id) ?? 0) + qty);
  }
  return qtyByLineId;
}

/** Returns every unit and fee that is not refunded yet. */
export function getUnrefunded(basis: RefundBasis): RefundSelection {
  const refundedQtyByLineId = getRefundedQtyByLineId(basis);
  const refundedFeeIds = basis.refunds.flatMap(refund => refund.fees.map(fee => fee.id));
  return {
    lines: basis.lines
      .map(({ id, qty }) => ({ lineId: id, qty: qty - (refundedQtyByLineId.get(id) ?? 0) }))
      .filter(({ qty }) => qty > 0),
    feeIds: basis.fees.map(fee => fee.id).filter(id => !refundedFeeIds.includes(id)),
  };
}

export function getRefundStatus(basis: RefundBasis): RefundStatus | null {
  if (basis.refunds.length === 0) {
    return null;
  }
  return isSelectionEmpty(getUnrefunded(basis)) ? 'full' : 'partial';
}
