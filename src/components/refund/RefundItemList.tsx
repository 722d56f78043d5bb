import type { ReactElement } from 'react';
import { groupLines, type LineGroup } from '../../domain/cart/lineGroups';
import { calculateLineRefund, sumPaidAmounts } from '../../domain/refund/calculateRefund';
import type { PaidLine, RefundSelection } from '../../domain/refund/refund';
import {
  getRefundedQtyByLineId,
  getUnrefunded,
  type RefundBasis,
} from '../../domain/refund/refundBasis';
import {
  getQtyByLineId,
  setSelectedQty,
  toggleSelectedFee,
} from '../../domain/refund/refundSelection';
import { Card } from '../ui/Card';
import { QuantityStepper } from '../ui/QuantityStepper';
import { RefundItemRow } from './RefundItemRow';

interface RefundItemListProps {
  basis: RefundBasis;
  selection: RefundSelection;
  onChange: (selection: RefundSelection) => void;
}

interface LineRowProps extends RefundItemListProps {
  group: LineGroup<PaidLine>;
  refundedQty: number;
  selectedQty: number;
}

function describeQuantities({ line, deposit }: LineGroup<PaidLine>, refundedQty: number): string {
  if (refundedQty >= line.qty) {
    return 'Refunded';
  }
  return [
    `${line.qty} sold`,
    deposit && 'with deposit',
    refundedQty > 0 && `${refundedQty} refunded`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A line with its deposit. Until it is chosen, it shows what all of its remaining units refund. */
function LineRow({
  group,
  refundedQty,
  selectedQty,
  basis,
  selection,
  onChange,
}: LineRowProps): ReactElement {
  const { line, deposit } = group;
  const remainingQty = line.qty - refundedQty;
  const selectQty = (qty: number) =>
    onChange(setSelectedQty(selection, basis.lines, line.id, Math.min(qty, remainingQty)));
  const lines = [line, ...(deposit ? [deposit] : [])].map(part =>
    calculateLineRefund(part, refundedQty, selectedQty || remainingQty),
  );

  return (
    <RefundItemRow
      name={line.nameSnapshot}
      detail={describeQuantities(group, refundedQty)}
      amount={remainingQty > 0 ? sumPaidAmounts({ lines, fees: [] }, basis) : undefined}
      isSelected={selectedQty > 0}
      onToggle={() => selectQty(selectedQty > 0 ? 0 : remainingQty)}
      stepper={
        selectedQty > 0 &&
        remainingQty > 1 && (
          <QuantityStepper
            itemId={line.id}
            itemName={line.nameSnapshot}
            value={selectedQty}
            onDecrement={() => selectQty(Math.max(selectedQty - 1, 1))}
            onIncrement={() => selectQty(selectedQty + 1)}
            onValuePress={() => selectQty(selectedQty === 1 ? remainingQty : 1)}
          />
        )
      }
    />
  );
}

/** The lines and fees of a sale, each with what it refunds. */
export function RefundItemList(props: RefundItemListProps): ReactElement {
  const { basis, selection, onChange } = props;
  const refundedQtyByLineId = getRefundedQtyByLineId(basis);
  const selectedQtyByLineId = getQtyByLineId(selection);
  const unrefundedFeeIds = getUnrefunded(basis).feeIds;

  return (
    <Card variant="list">
      {groupLines(basis.lines).map(group => (
        <LineRow
          key={group.line.id}
          {...props}
          group={group}
          refundedQty={refundedQtyByLineId.get(group.line.id) ?? 0}
          selectedQty={selectedQtyByLineId.get(group.line.id) ?? 0}
        />
      ))}
      {basis.fees.map(fee => {
        const isRefundable = unrefundedFeeIds.includes(fee.id);
        return (
          <RefundItemRow
            key={`fee ${fee.id}`}
            name={fee.name}
            detail={isRefundable ? 'Fee' : 'Refunded'}
            amount={isRefundable ? sumPaidAmounts({ lines: [], fees: [fee] }, basis) : undefined}
            isSelected={selection.feeIds.includes(fee.id)}
            onToggle={() => onChange(toggleSelectedFee(selection, fee.id))}
          />
        );
      })}
    </Card>
  );
}
