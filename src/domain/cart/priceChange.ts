import { applyRate, type Cents } from '../money/money';
import type { StoreProfile } from '../setup/storeProfile';
import { MAX_QTY, type CartLine, type Line } from './cart';
import { addLine, canMergeLines, removeLine, setLineQty } from './cartLines';
import type { PriceChange } from './lineDetails';
import { findDeposit } from './lineGroups';

/** The unit price of `line` before any price change. */
export function getListPrice(line: Line): Cents {
  return line.details?.priceChange?.listPrice ?? line.unitPrice;
}

/** The largest quantity that the price of `line` is valid for. */
export function getApprovedQty(line: Line): number {
  return line.details?.priceChange?.approvedQty ?? Infinity;
}

/** Returns `listPrice` less `percent` of it. The reduction is rounded half-up, like a discount. */
export function applyPercentOff(listPrice: Cents, percent: number): Cents {
  return listPrice - applyRate(listPrice, percent / 100);
}

/** The limit is rounded like a price, so that exactly the limit's percentage needs no manager. */
export function needsPriceApproval(
  listPrice: Cents,
  unitPrice: Cents,
  storeProfile: StoreProfile | null,
): boolean {
  return unitPrice < applyPercentOff(listPrice, storeProfile?.priceChangeLimitPercent ?? 0);
}

/** Returns `line` with `priceChange` in place of any earlier one. Its other details stay. */
export function setPriceChange(line: CartLine, priceChange: PriceChange): CartLine {
  return { ...line, details: { ...line.details, priceChange } };
}

/**
 * Puts `changedLine` in place of `line`. With another id, it takes its units from `line` and follows
 * it, with a copy of the deposit under `newDepositId`.
 */
export function insertChangedLine(
  lines: readonly CartLine[],
  line: CartLine,
  changedLine: CartLine,
  newDepositId: string,
): CartLine[] {
  if (changedLine.id === line.id) {
    return lines.map(other => (other.id === line.id ? changedLine : other));
  }
  const deposit = findDeposit(lines, line.id);
  return addLine(
    setLineQty(lines, line.id, line.qty - changedLine.qty),
    changedLine,
    lines.indexOf(deposit ?? line) + 1,
    deposit && { ...deposit, id: newDepositId },
  );
}

/** Whether `line` has a reduction that needs an approval, and no approval. */
export function isPriceUnapproved(line: Line, storeProfile: StoreProfile | null): boolean {
  const priceChange = line.details?.priceChange;
  return (
    !priceChange?.approvalId && needsPriceApproval(getListPrice(line), line.unitPrice, storeProfile)
  );
}

/** Returns `line` for a cart with another id, which the approval of its price does not cover. */
export function omitPriceApproval(line: CartLine): CartLine {
  const priceChange = line.details?.priceChange;
  return priceChange
    ? setPriceChange(line, { listPrice: priceChange.listPrice, reason: priceChange.reason })
    : line;
}

/** Returns `line` without its price change. Its other details stay. */
export function restoreListPrice(line: CartLine): CartLine {
  const { priceChange, ...details } = line.details ?? {};
  const hasDetails = Object.values(details).some(Boolean);
  return { ...line, unitPrice: getListPrice(line), details: hasDetails ? details : undefined };
}

/** Returns `line` to its list price. Its units join a plain line that has the same price and room. */
export function removePriceChange(lines: readonly CartLine[], line: CartLine): CartLine[] {
  const restoredLine = restoreListPrice(line);
  const target = lines.find(
    other =>
      other.id !== line.id &&
      canMergeLines(other, restoredLine) &&
      other.unitPrice === restoredLine.unitPrice &&
      other.taxRate === line.taxRate &&
      other.qty + line.qty <= MAX_QTY,
  );
  return target
    ? setLineQty(removeLine(lines, line.id), target.id, target.qty + line.qty)
    : lines.map(other => (other.id === line.id ? restoredLine : other));
}
