import type { RefundRequest } from '../../api/schemas/refunds';
import type { CartLine } from '../cart/cart';
import type { PricingMode } from '../pricing/totals';
import type { Sale } from '../sale/sale';
import { calculateRefund } from './calculateRefund';
import type { SubmittingRefund } from './localRefund';
import type { RefundContent, RefundSelection } from './refund';
import { createReturnBasis, getUnrefunded, type RefundBasis } from './refundBasis';

/** A refund that the cashier has chosen and not sent yet. */
export interface RefundDraft extends Pick<SubmittingRefund, 'content' | 'saleNumber' | 'ruleIds'> {
  source: RefundRequest['source'];
}

/** Discounts are applied again only after a whole sale, because a fixed one would be given twice. */
function getRepeatableRuleIds(sale: Sale, content: RefundContent): string[] {
  const isWholeSale = content.total === sale.total;
  const discounts = sale.adjustments.filter(({ kind }) => isWholeSale && kind === 'discount');
  return [...discounts, ...content.fees].map(({ id }) => id);
}

export function createSaleDraft(
  sale: Sale,
  basis: RefundBasis,
  selection: RefundSelection,
): RefundDraft {
  const content = calculateRefund(basis, selection);
  const previousRefundCount = basis.refunds.length;
  return {
    source: { type: 'sale', saleId: sale.id, previousRefundCount, ...selection },
    content,
    saleNumber: sale.number,
    ruleIds: getRepeatableRuleIds(sale, content),
  };
}

export function createReturnDraft(cartLines: readonly CartLine[], mode: PricingMode): RefundDraft {
  const { pricesIncludeTax, cashRoundingIncrement } = mode;
  const lines = cartLines.map(({ declinedPrice, ...line }) => line);
  const basis = createReturnBasis(lines, mode);
  return {
    source: { type: 'no_receipt', lines, pricesIncludeTax, cashRoundingIncrement },
    content: calculateRefund(basis, getUnrefunded(basis)),
    saleNumber: null,
    ruleIds: [],
  };
}
