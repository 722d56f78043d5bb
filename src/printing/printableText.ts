import type { CharacterSet } from './codePages';

const ASCII_TEXT = /^[ -~]*$/;
const NON_ASCII_CHARACTER = /[^ -~]/gu;

/** Control characters and every kind of space. */
const SEPARATOR = /[\p{Cc}\p{Z}]/gu;

/** Combining marks, variation selectors and joiners, which occupy no column. */
const ZERO_WIDTH_CHARACTER = /[\p{M}\p{Cf}]/gu;

/** The letters of the currency signs that no code page has. */
const CURRENCY_LETTERS: Record<string, string> = {
  '₹': 'Rs',
  '₱': 'PHP',
  '₺': 'TL',
  '₽': 'RUB',
  '₴': 'UAH',
  '₸': 'KZT',
  '₩': 'KRW',
  '₪': 'ILS',
  '₫': 'VND',
  '฿': 'THB',
  '₦': 'NGN',
  '₵': 'GHS',
  '₡': 'CRC',
  '₲': 'PYG',
  '₾': 'GEL',
  '₼': 'AZN',
  '֏': 'AMD',
  '৳': 'Tk',
  '₭': 'LAK',
  '₮': 'MNT',
  '៛': 'KHR',
  '؋': 'AFN',
};

/** The Cyrillic letters that code page 866 lacks, and that have the shape of a Latin one. */
const LATIN_HOMOGLYPHS: Record<string, string> = { і: 'i', І: 'I', ј: 'j', Ј: 'J', ѕ: 's', Ѕ: 'S' };

const UNPRINTABLE_MARK = '?';

function isInCharacterSet(text: string, characterSet: CharacterSet): boolean {
  return Array.from(text).every(
    character => ASCII_TEXT.test(character) || characterSet.has(character),
  );
}

/** Returns `character`, or the closest text in `characterSet`: "ở" gives "o", and an emoji "?". */
function substituteCharacter(character: string, characterSet: CharacterSet): string {
  if (characterSet.has(character)) {
    return character;
  }
  const substitute =
    CURRENCY_LETTERS[character] ??
    LATIN_HOMOGLYPHS[character] ??
    character.normalize('NFKD').replace(ZERO_WIDTH_CHARACTER, '');
  return isInCharacterSet(substitute, characterSet) ? substitute : UNPRINTABLE_MARK;
}

/** Reduces `text` to printable ASCII and `characterSet`. Each remaining character is one column. */
export function toPrintableText(text: string, characterSet: CharacterSet): string {
  // Hermes on Android calls Java for `normalize`, so the common case avoids it.
  if (ASCII_TEXT.test(text)) {
    return text;
  }
  return text
    .normalize('NFC')
    .replace(SEPARATOR, ' ')
    .replace(ZERO_WIDTH_CHARACTER, '')
    .replace(NON_ASCII_CHARACTER, character => substituteCharacter(character, characterSet));
}

/** Whether `text` prints without any character becoming a question mark. */
export function isTextPrintable(text: string, characterSet: CharacterSet): boolean {
  const unmarkedText = text.replaceAll(UNPRINTABLE_MARK, '');
  return !toPrintableText(unmarkedText, characterSet).includes(UNPRINTABLE_MARK);
}
