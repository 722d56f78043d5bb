import { isDepositLine, type HeldCart, type Line } from '../../domain/cart/cart';
import { getLineTitle } from '../../domain/cart/describeLine';
import { getHeldCartTitle } from '../../domain/cart/localHold';
import { formatWeight } from '../../domain/cart/weight';
import { formatDayAndTime } from '../../utils/formatTime';
import { getFirstName } from '../../utils/getFirstName';
import type { Locale } from '../../utils/locale';
import { truncateText } from '../../utils/truncateText';

const NAMED_LINE_COUNT = 2;

interface HeldCartSummary {
  title: string;
  /** "2 × Cold Brew Coffee, Sourdough Loaf" */
  lineNames: string;
  unnamedLineCount: number;
  /** "2:38 PM · Sam · Maya Okafor" */
  details: string;
}

/** "2.34 lb Bananas", "2 × Cold Brew Coffee" or "Sourdough Loaf". */
function summarizeLine(line: Line, locale: Locale): string {
  const weight = line.details?.weight;
  if (weight) {
    return `${formatWeight(weight, locale)} ${line.nameSnapshot}`;
  }
  return line.qty > 1 ? `${line.qty} × ${getLineTitle(line)}` : getLineTitle(line);
}

export function quoteHeldCartTitle(cart: HeldCart, locale: Locale): string {
  return `“${truncateText(getHeldCartTitle(cart, locale))}”`;
}

export function summarizeHeldCart(cart: HeldCart, locale: Locale): HeldCartSummary {
  const itemLines = cart.lines.filter(line => !isDepositLine(line));
  const namedLines = itemLines.slice(0, NAMED_LINE_COUNT);
  const title = getHeldCartTitle(cart, locale);

  return {
    title,
    lineNames: namedLines.map(line => summarizeLine(line, locale)).join(', '),
    unnamedLineCount: itemLines.length - namedLines.length,
    details: [
      formatDayAndTime(cart.updatedAt, locale),
      getFirstName(cart.cashierName),
      cart.customerName,
    ]
      .filter(detail => detail && detail !== title)
      .join(' · '),
  };
}
