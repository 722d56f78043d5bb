import type { Cents } from '../money/money';
import type { CashierFigures, Figure } from './cashierFigures';

export interface HourlySales {
  startsAt: string;
  total: Cents;
}

export interface EarlierCount {
  amount: Cents;
  cashierName: string;
  createdAt: string;
}

/** The parts of a shift report that a server may leave out. */
export interface ShiftBreakdown {
  salesByHour?: HourlySales[] | null;
  priceChanges?: Figure | null;
  cashiers?: CashierFigures[] | null;
  earlierCounts?: EarlierCount[] | null;
}

const HOUR_MS = 3_600_000;
/** A longer gap is a night, whose empty hours would crowd out the others. */
const MAX_FILLED_GAP_HOURS = 6;

function createEmptyHours(previousHour: HourlySales, length: number): HourlySales[] {
  return Array.from({ length }, (_, offset) => ({
    startsAt: new Date(Date.parse(previousHour.startsAt) + (offset + 1) * HOUR_MS).toISOString(),
    total: 0,
  }));
}

/** Inserts the hours without sales, so that a chart's time axis is even. */
export function fillEmptyHours(hours: readonly HourlySales[]): HourlySales[] {
  return hours.flatMap((hour, index) => {
    const startMs = Date.parse(hour.startsAt);
    const nextStartMs = Date.parse((hours[index + 1] ?? hour).startsAt);
    const gapHours = Math.round((nextStartMs - startMs) / HOUR_MS) - 1;
    const length = gapHours > MAX_FILLED_GAP_HOURS ? 0 : gapHours;
    return [hour, ...createEmptyHours(hour, length)];
  });
}

/** Appends empty hours up to `minLength`, so that a shift's first bar has a time axis. */
export function padHours(hours: readonly HourlySales[], minLength: number): HourlySales[] {
  const lastHour = hours.at(-1);
  return lastHour ? [...hours, ...createEmptyHours(lastHour, minLength - hours.length)] : [];
}
