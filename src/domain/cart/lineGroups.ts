import type { Cents } from '../money/money';
import { getLineTotal, isDepositLine, type CartLine, type Line } from './cart';

/** An item's line with the deposit line that follows its quantity. The two are shown as one row. */
export interface LineGroup<GroupLine extends Line = CartLine> {
  line: GroupLine;
  deposit?: GroupLine;
}

/** Pairs each deposit with its parent. A deposit without its parent is a group of its own. */
export function groupLines<GroupLine extends Line>(
  lines: readonly GroupLine[],
): LineGroup<GroupLine>[] {
  const depositsByParentId = new Map(
    lines.filter(isDepositLine).map(line => [line.details?.depositForLineId, line]),
  );
  const groups = lines.map(line => ({ line, deposit: depositsByParentId.get(line.id) }));
  const pairedDeposits = new Set(groups.map(({ deposit }) => deposit));
  return groups.filter(({ line }) => !pairedDeposits.has(line));
}

export function findDeposit(lines: readonly CartLine[], lineId: string): CartLine | undefined {
  return lines.find(line => line.details?.depositForLineId === lineId);
}

/** Returns `deposit` as the deposit of `parent`. */
export function linkDeposit(deposit: CartLine, parent: CartLine): CartLine {
  const details = { depositForLineId: parent.id };
  return { ...deposit, qty: parent.qty, isExemptFromRules: true, details };
}

export function getGroupTotal({ line, deposit }: LineGroup<Line>): Cents {
  return getLineTotal(line) + (deposit ? getLineTotal(deposit) : 0);
}

/** Whether `line` is the line `lineId` or its deposit. */
export function isInGroup(line: Line, lineId: string): boolean {
  return line.id === lineId || line.details?.depositForLineId === lineId;
}
