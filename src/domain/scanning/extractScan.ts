import { MAX_SCAN_LENGTH } from './barcode';

/** The length of EAN-8. A shorter code can end an unrelated barcode by chance. */
const MIN_DISTINCTIVE_LENGTH = 8;
const TRAILING_BARCODE = /\d{8,}$/;

export interface CatalogLookup {
  isKnownCode(text: string): boolean;
  hasSearchResults(text: string): boolean;
}

/** Returns the longest suffix of `text` that is a known barcode. */
export function findTrailingCode(
  text: string,
  isKnownCode: (text: string) => boolean,
): string | undefined {
  for (let start = 0; start <= text.length - MIN_DISTINCTIVE_LENGTH; start += 1) {
    if (isKnownCode(text.slice(start))) {
      return text.slice(start);
    }
  }
  return undefined;
}

/** Returns the digits that follow a word directly, such as "11209" in "milk11209". */
export function findTrailingNumber(text: string): string | undefined {
  return /[^\d\s](\d+)$/.exec(text)?.[1];
}

/**
 * Returns the scan in the submitted `text` of a search field, or null if `text` is a search.
 * A scanner appends to whatever the cashier had typed, so the scan may be a suffix.
 */
export function extractScan(text: string, catalog: CatalogLookup): string | null {
  if (text.length > MAX_SCAN_LENGTH || catalog.isKnownCode(text)) {
    return text;
  }
  if (catalog.hasSearchResults(text)) {
    return null;
  }
  const knownCode = findTrailingCode(text, catalog.isKnownCode);
  if (knownCode !== undefined) {
    return knownCode.trim();
  }
  const digits = TRAILING_BARCODE.exec(text)?.[0] ?? findTrailingNumber(text);
  const typedText = digits ? text.slice(0, -digits.length) : '';
  return digits && typedText !== '' && catalog.hasSearchResults(typedText) ? digits : text;
}
