import { isInGroup } from '../cart/lineGroups';
import type { PaidLine, RefundSelection } from './refund';

export const EMPTY_SELECTION: RefundSelection = { lines: [], feeIds: [] };

export function isSelectionEmpty({ lines, feeIds }: RefundSelection): boolean {
  return lines.length === 0 && feeIds.length === 0;
}

export function getQtyByLineId({ lines }: RefundSelection): Map<string, number> {
  return new Map(lines.map(({ lineId, qty }) => [lineId, qty]));
}

/** Whether `limit` contains `selection`, which may name each line and fee only once. */
export function isSelectionWithin(selection: RefundSelection, limit: RefundSelection): boolean {
  const limitByLineId = getQtyByLineId(limit);
  return (
    getQtyByLineId(selection).size === selection.lines.length &&
    new Set(selection.feeIds).size === selection.feeIds.length &&
    selection.lines.every(({ lineId, qty }) => qty <= (limitByLineId.get(lineId) ?? 0)) &&
    selection.feeIds.every(id => limit.feeIds.includes(id))
  );
}

/** Selects `qty` units of the line `lineId` and of its deposit. A `qty` of 0 removes both. */
export function setSelectedQty(
  selection: RefundSelection,
  saleLines: readonly PaidLine[],
  lineId: string,
  qty: number,
): RefundSelection {
  const lineIds = saleLines.filter(line => isInGroup(line, lineId)).map(line => line.id);
  const otherLines = selection.lines.filter(line => !lineIds.includes(line.lineId));
  const changedLines = qty > 0 ? lineIds.map(id => ({ lineId: id, qty })) : [];
  return { ...selection, lines: [...otherLines, ...changedLines] };
}

export function toggleSelectedFee(selection: RefundSelection, feeId: string): RefundSelection {
  const { feeIds } = selection;
  return {
    ...selection,
    feeIds: feeIds.includes(feeId) ? feeIds.filter(id => id !== feeId) : [...feeIds, feeId],
  };
}
