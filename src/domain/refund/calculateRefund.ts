import { roundCash, scaleAmount, sumAmounts, type Cents } from '../money/money';
import { groupTaxesByRate, type PricingMode } from '../pricing/totals';
import type { PaidLine, RefundAmounts, RefundContent, RefundSelection } from './refund';
import { getRefundedQtyByLineId, type RefundBasis } from './refundBasis';
import { getQtyByLineId } from './refundSelection';

/*
 * Every figure is its value for all that is refunded so far, less its value before this refund.
 * Rounding errors therefore never add up, and the last refund returns exactly what is left.
 */

/** Returns the part of `line` that `qty` more units refund, after `refundedQty` earlier ones. */
export function calculateLineRefund(line: PaidLine, refundedQty: number, qty: number): PaidLine {
  const getShare = (amount: Cents): Cents =>
    scaleAmount(amount, refundedQty + qty, line.qty) - scaleAmount(amount, refundedQty, line.qty);
  return { ...line, qty, net: getShare(line.net), tax: getShare(line.tax) };
}

/** What the customer paid for `lines` and `fees`. */
export function sumPaidAmounts(
  { lines, fees }: Pick<RefundBasis, 'lines' | 'fees'>,
  { pricesIncludeTax }: PricingMode,
): Cents {
  const addedTaxes = pricesIncludeTax ? [] : [...lines, ...fees].map(({ tax }) => tax);
  return sumAmounts([
    ...lines.map(line => line.net),
    ...fees.map(fee => fee.amount),
    ...addedTaxes,
  ]);
}

function splitByMethod(basis: RefundBasis, total: Cents): Pick<RefundAmounts, 'card' | 'cash'> {
  const card = Math.min(total, basis.cardTotal);
  return { card, cash: roundCash(total - card, basis.cashRoundingIncrement) };
}

/** The one place where a refund is computed. `selection` must be within `getUnrefunded(basis)`. */
export function calculateRefund(basis: RefundBasis, selection: RefundSelection): RefundContent {
  const refundedQtyByLineId = getRefundedQtyByLineId(basis);
  const selectedQtyByLineId = getQtyByLineId(selection);
  const lines = basis.lines.flatMap(line => {
    const qty = selectedQtyByLineId.get(line.id);
    return qty ? calculateLineRefund(line, refundedQtyByLineId.get(line.id) ?? 0, qty) : [];
  });
  const fees = basis.fees.filter(fee => selection.feeIds.includes(fee.id));
  const taxes = [...lines, ...fees.map(fee => ({ ...fee, net: fee.amount }))].map(
    ({ taxRate, tax, net }) => ({
      rate: taxRate,
      amount: tax,
      ...(basis.pricesIncludeTax ? { net: net - tax } : {}),
    }),
  );

  const total = sumPaidAmounts({ lines, fees }, basis);
  const previousTotal = sumAmounts(basis.refunds.map(refund => sumPaidAmounts(refund, basis)));
  const before = splitByMethod(basis, previousTotal);
  const after = splitByMethod(basis, previousTotal + total);
  return {
    lines,
    fees,
    taxes: groupTaxesByRate(taxes),
    pricesIncludeTax: basis.pricesIncludeTax,
    total,
    taxTotal: sumAmounts(taxes.map(tax => tax.amount)),
    card: after.card - before.card,
    cash: after.cash - before.cash,
  };
}

/** The money that leaves the store: the total after cash rounding. */
export function getPaidOutAmount({ card, cash }: RefundAmounts): Cents {
  return card + cash;
}
