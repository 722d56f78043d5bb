import type { HeldCart } from '../../domain/cart/cart';
import { getHeldCartTitle } from '../../domain/cart/localHold';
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

export function quoteHeldCartTitle(cart: HeldCart, locale: Locale): string {
  return `“${truncateText(getHeldCartTitle(cart, locale))}”`;
}

export function summarizeHeldCart(cart: HeldCart, locale: Locale): HeldCartSummary {
  const namedLines = cart.lines.slice(0, NAMED_LINE_COUNT);
  const title = getHeldCartTitle(cart, locale);
  const customerName = cart.customerName === title ? null : cart.customerName;
  return {
    title,
    lineNames: namedLines
      .map(({ qty, nameSnapshot }) => (qty > 1 ? `${qty} × ${nameSnapshot}` : nameSnapshot))
      .join(', '),
    unnamedLineCount: cart.lines.length - namedLines.length,
    details: [
      formatDayAndTime(cart.updatedAt, locale),
      getFirstName(cart.cashierName),
      customerName,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}
