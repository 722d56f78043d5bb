import { groupLines, type LineGroup } from '../cart/lineGroups';
import type { PaidLine } from './refund';
import { getRefundedQtyByLineId, getUnrefunded, type RefundBasis } from './refundBasis';

export interface RefundLineItem extends LineGroup<PaidLine> {
  refundedQty: number;
}

export interface RefundFeeItem {
  fee: RefundBasis['fees'][number];
  isRefundable: boolean;
}

export type RefundItem = RefundLineItem | RefundFeeItem;

/** What a cashier can choose from: each line with its deposit, and then each fee. */
export function listRefundItems(basis: RefundBasis): RefundItem[] {
  const refundedQtyByLineId = getRefundedQtyByLineId(basis);
  const { feeIds } = getUnrefunded(basis);
  return [
    ...groupLines(basis.lines).map(group => ({
      ...group,
      refundedQty: refundedQtyByLineId.get(group.line.id) ?? 0,
    })),
    ...basis.fees.map(fee => ({ fee, isRefundable: feeIds.includes(fee.id) })),
  ];
}

export function getRefundItemKey(item: RefundItem): string {
  return 'fee' in item ? `fee ${item.fee.id}` : `line ${item.line.id}`;
}
