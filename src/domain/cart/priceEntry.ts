import { applyDigitKey, type KeypadKey } from '../money/amountEntry';
import { MAX_AMOUNT, type Cents } from '../money/money';
import { applyPercentOff } from './priceChange';

/** A new price as the cashier chose or typed it. `value` is null until the first digit. */
export interface PriceEntry {
  /** `preset` and `percent` are percentages off, and `price` is in cents. */
  mode: 'preset' | 'percent' | 'price';
  value: number | null;
}

const MAX_PERCENT = 100;

/** Returns the entry after `key`, or null if it exceeds the limit. A key after a preset starts a price. */
export function applyPriceKey(entry: PriceEntry, key: KeypadKey): PriceEntry | null {
  const { mode, value }: PriceEntry =
    entry.mode === 'preset' ? { mode: 'price', value: null } : entry;
  const digits = applyDigitKey(String(value ?? ''), key);
  if (Number(digits) > (mode === 'percent' ? MAX_PERCENT : MAX_AMOUNT)) {
    return null;
  }
  return { mode, value: digits === '' ? null : Number(digits) };
}

export function getEnteredPrice({ mode, value }: PriceEntry, listPrice: Cents): Cents | null {
  return value === null || mode === 'price' ? value : applyPercentOff(listPrice, value);
}
