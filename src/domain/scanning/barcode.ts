export const MAX_SCAN_LENGTH = 512;

const GTIN_LENGTHS = [8, 12, 13, 14];
const AIM_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
/** Application identifier 01 at the start of a GS1 element string, with or without brackets. */
const ELEMENT_STRING_GTIN = /^(?:\(01\)|01)(\d{14})/;
const DIGITAL_LINK_GTIN = /^https?:\/\/[^?#]+?\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
/** Whitespace and control characters, such as a CR suffix or a leading group separator. */
const SURROUNDING_NON_PRINTING = /^[^!-~\u00a1-\uffff]+|[^!-~\u00a1-\uffff]+$/g;

/** Removes what a scanner adds to a code: an AIM symbology prefix and non-printing characters. */
export function normalizeScan(scan: string): string {
  return trimScan(trimScan(scan).replace(AIM_PREFIX, ''));
}

function trimScan(scan: string): string {
  return scan.replace(SURROUNDING_NON_PRINTING, '').trim();
}

/** True for 8, 12, 13 or 14 digits that end in the GS1 check digit. */
export function isValidGtin(code: string): boolean {
  if (!GTIN_LENGTHS.includes(code.length) || !/^\d+$/.test(code)) {
    return false;
  }
  const weightedSum = [...code]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Returns the UPC-A that an 8-digit UPC-E abbreviates, or null when `code` is not a valid UPC-E. */
export function expandUpcE(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) {
    return null;
  }
  const upcA = insertSuppressedZeros(code) + code.slice(7);
  return isValidGtin(upcA) ? upcA : null;
}

/** The seventh digit of a UPC-E encodes the position of the suppressed zeros. */
function insertSuppressedZeros(upcE: string): string {
  const mode = Number(upcE[6]);
  if (mode <= 2) {
    return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}`;
  }
  if (mode <= 4) {
    return `${upcE.slice(0, mode + 1)}00000${upcE.slice(mode + 1, 6)}`;
  }
  return `${upcE.slice(0, 6)}0000${mode}`;
}

function getUpcEForms(upcA: string): string[] {
  return [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.slice(3, 4)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.slice(10, 11)}4`,
    `${upcA.slice(0, 6)}${upcA.slice(10, 11)}`,
  ]
    .map(digits => digits + upcA.slice(11))
    .filter(upcE => expandUpcE(upcE) === upcA);
}

/**
 * Returns the GTINs that a normalized scan can denote, as 14 digits, the most likely first.
 * There are two when 8 digits are valid both as an EAN-8 and as a UPC-E.
 */
export function extractGtins(code: string): string[] {
  const digits = (ELEMENT_STRING_GTIN.exec(code) ?? DIGITAL_LINK_GTIN.exec(code))?.[1] ?? code;
  return [digits, expandUpcE(digits) ?? ''].filter(isValidGtin).map(gtin => gtin.padStart(14, '0'));
}

/** Returns every barcode under which a catalog can list `gtin14`. */
export function getGtinForms(gtin14: string): string[] {
  const forms = GTIN_LENGTHS.map(length => gtin14.slice(-length)).filter(
    form => form.padStart(14, '0') === gtin14,
  );
  return gtin14.startsWith('00') ? [...forms, ...getUpcEForms(gtin14.slice(2))] : forms;
}
