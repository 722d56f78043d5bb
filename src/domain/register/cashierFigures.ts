import { formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import { formatMoney, type Cents } from '../money/money';

/** The columns of the report's table by cashier, in order. */
export const FIGURE_NAMES = [
  'sales',
  'refunds',
  'priceChanges',
  'removedItems',
  'clearedCarts',
  'otherEvents',
] as const;

export type FigureName = (typeof FIGURE_NAMES)[number];

export const FIGURE_LABELS: Record<FigureName, string> = {
  sales: 'Sales',
  refunds: 'Refunds',
  priceChanges: 'Price changes',
  removedItems: 'Removed items',
  clearedCarts: 'Cleared carts',
  otherEvents: 'Other events',
};

/** A number of events, and the sum of their amounts unless they are of unlike kinds. */
export interface Figure {
  count: number;
  amount?: Cents | null;
}

export interface CashierFigures extends Partial<Record<FigureName, Figure | null>> {
  cashierId: string;
  cashierName: string;
}

/** The figures that the server sent for any of `cashiers`. */
export function listFigureNames(cashiers: readonly CashierFigures[]): FigureName[] {
  return FIGURE_NAMES.filter(name => cashiers.some(cashier => cashier[name]));
}

/** Formats "4 · $11.86", or the count alone when there is no amount to add. */
export function formatFigure({ count, amount }: Figure, locale: Locale): string {
  const countText = formatInteger(count, locale);
  return count > 0 && typeof amount === 'number'
    ? `${countText} · ${formatMoney(amount, locale)}`
    : countText;
}
