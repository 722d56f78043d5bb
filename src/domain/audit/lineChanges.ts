import { getLineTotal, isDepositLine, type CartLine } from '../cart/cart';
import { getListPrice } from '../cart/priceChange';
import { sumAmounts, type Cents } from '../money/money';

/** The net change of one product in one edit. `qty` and `amount` are negative for a removal. */
export interface LineChange {
  productId: string;
  name: string;
  qty: number;
  amount: Cents;
  /** Whether an edited line of the product is left. */
  hasLine: boolean;
}

function omitLines(lines: readonly CartLine[], omittedLines: readonly CartLine[]): CartLine[] {
  const omitted = new Set(omittedLines);
  return lines.filter(line => !omitted.has(line));
}

/** Compares by product, so that splitting, merging or repricing lines is no change. */
export function listLineChanges(
  previousLines: readonly CartLine[],
  lines: readonly CartLine[],
): LineChange[] {
  const changes = new Map<string, LineChange>();

  function addToChange(line: CartLine, sign: 1 | -1): void {
    const { productId, nameSnapshot: name } = line;
    const { qty, amount } = changes.get(productId) ?? { qty: 0, amount: 0 };
    changes.set(productId, {
      productId,
      name,
      qty: qty + sign * line.qty,
      amount: amount + sign * getLineTotal(line),
      hasLine: sign > 0,
    });
  }

  omitLines(previousLines, lines).forEach(line => addToChange(line, -1));
  omitLines(lines, previousLines).forEach(line => addToChange(line, 1));
  return Array.from(changes.values()).filter(change => change.qty !== 0);
}

/** The larger of the price of `line` and its list price. A sale stores the difference between them. */
function getStoredAmount(line: CartLine): Cents {
  return Math.max(line.unitPrice, getListPrice(line)) * line.qty;
}

/**
 * Returns what an edit that keeps every quantity takes off the cart without a trace on the sale: a
 * lower weight, or a raised price that is taken back. A price update edits no line with details.
 */
export function findAmountReduction(
  previousLines: readonly CartLine[],
  lines: readonly CartLine[],
): Pick<LineChange, 'name' | 'amount'> | null {
  const replacedLines = omitLines(previousLines, lines);
  const editedLine = replacedLines.find(line => line.details && !isDepositLine(line));
  if (!editedLine || listLineChanges(previousLines, lines).length > 0) {
    return null;
  }
  const amount =
    sumAmounts(replacedLines.map(getLineTotal)) -
    sumAmounts(omitLines(lines, previousLines).map(getStoredAmount));
  return amount > 0 ? { name: editedLine.nameSnapshot, amount } : null;
}
