import type { ReactElement } from 'react';
import { formatLineQuantity, getLineTitle } from '../../domain/cart/describeLine';
import { calculateLineRefund, sumPaidAmounts } from '../../domain/refund/calculateRefund';
import type { RefundSelection } from '../../domain/refund/refund';
import type { RefundBasis } from '../../domain/refund/refundBasis';
import type { RefundFeeItem, RefundItem, RefundLineItem } from '../../domain/refund/refundItems';
import { setSelectedQty, toggleSelectedFee } from '../../domain/refund/refundSelection';
import { useLocale } from '../../hooks/app/useLocale';
import type { Locale } from '../../utils/locale';
import { QuantityStepper } from '../ui/QuantityStepper';
import { RefundItemRow } from './RefundItemRow';

interface SaleItemRowProps<Item = RefundItem> {
  item: Item;
  basis: RefundBasis;
  selection: RefundSelection;
  onChange: (selection: RefundSelection) => void;
}

function describeQuantities(
  { line, deposit, refundedQty }: RefundLineItem,
  locale: Locale,
): string {
  if (refundedQty >= line.qty) {
    return 'Refunded';
  }
  return [
    `${formatLineQuantity(line, locale)} sold`,
    deposit && 'with deposit',
    refundedQty > 0 && `${refundedQty} refunded`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A line with its deposit. Until it is chosen, it shows what all of its remaining units refund. */
function LineRow({
  item,
  basis,
  selection,
  onChange,
}: SaleItemRowProps<RefundLineItem>): ReactElement {
  const locale = useLocale();
  const { line, deposit, refundedQty } = item;
  const selectedQty = selection.lines.find(({ lineId }) => lineId === line.id)?.qty ?? 0;
  const remainingQty = line.qty - refundedQty;
  const selectQty = (qty: number) =>
    onChange(setSelectedQty(selection, basis.lines, line.id, Math.min(qty, remainingQty)));
  const lines = [line, ...(deposit ? [deposit] : [])].map(part =>
    calculateLineRefund(part, refundedQty, selectedQty || remainingQty),
  );

  return (
    <RefundItemRow
      name={getLineTitle(line)}
      detail={describeQuantities(item, locale)}
      amount={remainingQty > 0 ? sumPaidAmounts({ lines, fees: [] }, basis) : undefined}
      isSelected={selectedQty > 0}
      onToggle={() => selectQty(selectedQty > 0 ? 0 : remainingQty)}
      stepper={
        // Shown at 0 too, so that choosing the line does not move the rows below it.
        remainingQty > 1 && (
          <QuantityStepper
            itemId={line.id}
            itemName={getLineTitle(line)}
            value={selectedQty}
            onDecrement={() => selectQty(Math.max(selectedQty - 1, 0))}
            onIncrement={() => selectQty(selectedQty + 1)}
            onValuePress={() => selectQty(selectedQty === 1 ? remainingQty : 1)}
          />
        )
      }
    />
  );
}

function FeeRow({
  item,
  basis,
  selection,
  onChange,
}: SaleItemRowProps<RefundFeeItem>): ReactElement {
  const { fee, isRefundable } = item;
  return (
    <RefundItemRow
      name={fee.name}
      detail={isRefundable ? 'Fee' : 'Refunded'}
      amount={isRefundable ? sumPaidAmounts({ lines: [], fees: [fee] }, basis) : undefined}
      isSelected={selection.feeIds.includes(fee.id)}
      onToggle={() => onChange(toggleSelectedFee(selection, fee.id))}
    />
  );
}

/** A line or a fee of a sale, with what it refunds. */
export function SaleItemRow({ item, ...props }: SaleItemRowProps): ReactElement {
  return 'fee' in item ? <FeeRow item={item} {...props} /> : <LineRow item={item} {...props} />;
}
