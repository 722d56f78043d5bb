import { extractGtins, isValidGtin } from './barcode';

const GROUPED_DIGITS = /^\d+(?:[\s\-\u2010-\u2015]+\d+)+$/;
const DIGIT_SEPARATORS = /\D/g;
/** An EAN-13 or UPC-A, then the 2 digits of a magazine's issue or the 5 of a book's price. */
const CODE_WITH_ADD_ON = /^(\d{12,13}?)(?:\d{2}|\d{5})$/;
/** A shorter number is more likely a store's own code than a GTIN without its zeros. */
const MIN_UNPADDED_LENGTH = 9;
/** The characters of the keys 0 to 9 on a French layout: that of a PC, then Apple's. */
const AZERTY_DIGIT_ROWS = [`à&é"'(-è_ç`, `à&é"'(§è!ç`];

/**
 * Returns `code` in upper case, without surrounding spaces, and without the separators of a GTIN.
 * Other separators stay, because "12-34" and "123-4" can be different products.
 */
export function canonicalizeCode(code: string): string {
  const text = code.trim().toUpperCase();
  if (!GROUPED_DIGITS.test(text)) {
    return text;
  }
  const digits = text.replace(DIGIT_SEPARATORS, '');
  return isValidGtin(digits) ? digits : text;
}

/** Returns `gtin14` as a spreadsheet stores it, or null if that is too short to identify it. */
export function removeLeadingZeros(gtin14: string): string | null {
  const digits = gtin14.replace(/^0+/, '');
  return digits.length >= MIN_UNPADDED_LENGTH ? digits : null;
}

/** Returns the GTIN before an add-on. A code that is a GTIN itself, such as a case's, has none. */
export function removeAddOn(code: string): string | null {
  const gtin = CODE_WITH_ADD_ON.exec(code)?.[1];
  return gtin && isValidGtin(gtin) && extractGtins(code).length === 0 ? gtin : null;
}

/** Returns the GTIN that a US scanner sent, if the device read its keys in a French layout. */
export function decodeAzertyDigits(code: string): string | null {
  const decodings = AZERTY_DIGIT_ROWS.map(row => [...code].map(key => row.indexOf(key)).join(''));
  return decodings.find(digits => extractGtins(digits).length > 0 || removeAddOn(digits)) ?? null;
}
