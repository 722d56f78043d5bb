import { MAX_AMOUNT } from './money';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

export type KeypadKey = Digit | '00' | '.' | 'backspace' | 'clear';

/** Returns `digits` after a key press. A key that would exceed `maxLength` is ignored. */
export function applyDigitKey(digits: string, key: KeypadKey, maxLength = Infinity): string {
  if (key === 'clear') {
    return '';
  }
  if (key === 'backspace') {
    return digits.slice(0, -1);
  }
  return digits.length + key.length > maxLength ? digits : digits + key;
}

/**
 * Returns the integer `amount` after a key press. Digits shift in from the right, so 1, 2, 00 is
 * 1200 cents. A key that would exceed `maxAmount` is ignored.
 */
export function applyAmountKey(amount: number, key: KeypadKey, maxAmount = MAX_AMOUNT): number {
  const nextAmount = Number(applyDigitKey(String(amount), key));
  return nextAmount > maxAmount ? amount : nextAmount;
}
