import { normalizeTypedText } from '../../utils/normalizeTypedText';

export const MAX_PHONE_LENGTH = 40;

const MIN_DIGIT_COUNT = 7;
/** The limit of E.164. */
const MAX_DIGIT_COUNT = 15;
const MAX_COUNTRY_CODE_LENGTH = 3;
/** North Americans write their country code without a plus. */
const NORTH_AMERICAN_CODE = '1';

const PHONE_PATTERN = /^\(?\+?[\d ()./-]+$/;
const INTERNATIONAL_PREFIX = /^\(?(?:\+|00)/;
const DASHES = /[\u2010-\u2015\u2212\u30FC]/g;
/** Arabic-Indic and Persian digits, whose code points end in their value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts a typed or pasted number to ASCII, and keeps its grouping. */
export function normalizePhone(text: string): string {
  return normalizeTypedText(text.normalize('NFKC'))
    .replace(/^tel: ?/i, '')
    .replace(DASHES, '-')
    .replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Drops punctuation and dialing zeros: "+44 (0)20" and "0044 20" are both "4420". */
function getSignificantDigits(phone: string): string {
  return phone.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
}

export function isValidPhone(phone: string): boolean {
  const digitCount = getSignificantDigits(phone).length;
  return (
    phone.length <= MAX_PHONE_LENGTH &&
    PHONE_PATTERN.test(phone) &&
    digitCount >= MIN_DIGIT_COUNT &&
    digitCount <= MAX_DIGIT_COUNT
  );
}

/** The last digits of `phone`, which every notation of it contains. */
export function getPhoneSuffix(phone: string): string {
  return getSignificantDigits(phone).slice(-MIN_DIGIT_COUNT);
}

/** Whether `phone` is `nationalPhone` with a country code before it. */
function isInternationalForm(phone: string, nationalPhone: string): boolean {
  const digits = getSignificantDigits(phone);
  const nationalDigits = getSignificantDigits(nationalPhone);
  if (INTERNATIONAL_PREFIX.test(nationalPhone) || !digits.endsWith(nationalDigits)) {
    return false;
  }
  const countryCode = digits.slice(0, digits.length - nationalDigits.length);
  return INTERNATIONAL_PREFIX.test(phone)
    ? countryCode.length <= MAX_COUNTRY_CODE_LENGTH
    : countryCode === NORTH_AMERICAN_CODE;
}

/** Ignores punctuation, and a country code that only one of the two numbers has. */
export function isSamePhone(a: string, b: string): boolean {
  const digits = getSignificantDigits(a);
  return (
    digits !== '' &&
    (digits === getSignificantDigits(b) || isInternationalForm(a, b) || isInternationalForm(b, a))
  );
}
