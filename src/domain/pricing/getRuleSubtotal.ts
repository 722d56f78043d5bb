import { getLineTotal, type Line } from '../cart/cart';
import { sumAmounts, type Cents } from '../money/money';

/** The subtotal of the lines that discounts and fees are computed on, which an approval covers. */
export function getRuleSubtotal(lines: readonly Line[]): Cents {
  return sumAmounts(lines.filter(line => !line.isExemptFromRules).map(getLineTotal));
}
