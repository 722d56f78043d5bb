import type { Locale } from '../../utils/locale';
import type { Line } from './cart';
import { formatWeight } from './weight';

/** The name of a line in a list. An open-price item goes by its description, if it has one. */
export function getLineTitle({ nameSnapshot, details }: Line): string {
  return details?.openPrice?.description || nameSnapshot;
}

/** "2.34 lb" for a weighed line, and otherwise its number of units. */
export function formatLineQuantity({ qty, details }: Line, locale: Locale): string {
  return details?.weight ? formatWeight(details.weight, locale) : String(qty);
}
