import { createFailure, createSuccess, type Result } from '../../utils/result';
import { normalizePlu } from '../catalog/plu';
import type { Cents } from '../money/money';
import { isValidGtin } from './barcode';

const LABEL_CODE = /^\d{12,13}$/;
const LABEL_LENGTH = 13;
/** Thirteen symbols with a PLU and a price or weight, and the check digit last. */
const VALID_PATTERN = /^(?=.*I)(?=.*[PW])[\dIPWV]{12}C$/;
/** GS1 reserves these prefixes for a store's own codes. */
const IN_STORE_PREFIX = /^0?2/;

export interface ScaleLabel {
  code: string;
  plu: string;
  price?: Cents;
  /** The weight, in thousandths of the product's unit. */
  thousandths?: number;
}

function matchesFixedDigits(pattern: string, digits: string): boolean {
  return [...pattern].every((symbol, index) => !/\d/.test(symbol) || symbol === digits[index]);
}

function readField(pattern: string, digits: string, symbol: string): string {
  return [...digits].filter((_digit, index) => pattern[index] === symbol).join('');
}

function readNumber(pattern: string, digits: string, symbol: string): number | undefined {
  return pattern.includes(symbol) ? Number(readField(pattern, digits, symbol)) : undefined;
}

/** Reads `code` by the first valid pattern that it matches. Returns null if it is not a label. */
export function readScaleLabel(
  code: string,
  patterns: readonly string[],
): Result<ScaleLabel> | null {
  if (!LABEL_CODE.test(code)) {
    return null;
  }
  const digits = code.padStart(LABEL_LENGTH, '0');
  const matchingPatterns = patterns.filter(candidate => matchesFixedDigits(candidate, digits));
  const pattern = matchingPatterns.find(candidate => VALID_PATTERN.test(candidate));
  if (pattern === undefined) {
    const [malformedPattern] = matchingPatterns;
    return malformedPattern !== undefined && IN_STORE_PREFIX.test(digits)
      ? createFailure(
          'invalid_label',
          `The store's label pattern “${malformedPattern}” is not valid`,
        )
      : null;
  }
  if (!isValidGtin(digits)) {
    return createFailure('invalid_label', `Label ${code} has a wrong check digit`);
  }
  return createSuccess({
    code,
    plu: normalizePlu(readField(pattern, digits, 'I')),
    price: readNumber(pattern, digits, 'P'),
    thousandths: readNumber(pattern, digits, 'W'),
  });
}
