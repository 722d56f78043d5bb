import { getLineTotal, type CartLine } from '../cart/cart';
import type { Cents } from '../money/money';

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
