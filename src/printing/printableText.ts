const ASCII_TEXT = /^[ -~]*$/;

/** Bytes 0x80 to 0x9F, where Windows-1252 differs from Latin-1. "?" marks an unassigned byte. */
const EXTENDED_CHARACTERS = '€?‚ƒ„…†‡ˆ‰Š‹Œ?Ž??‘’“”•–—˜™š›œ?žŸ';

/** Any code point that is not a printable character of Windows-1252. */
const UNSUPPORTED_CHARACTER = new RegExp(`[^ -~¡-ÿ${EXTENDED_CHARACTERS}]`, 'gu');

/** Control characters and every kind of space. */
const SEPARATOR = /[\p{Cc}\p{Z}]/gu;

/** Combining marks, variation selectors and joiners, which occupy no column. */
const ZERO_WIDTH_CHARACTER = /[\p{M}\p{Cf}]/gu;

/** Returns the closest printable text for `character`: "ő" gives "o", and an emoji gives "?". */
function substituteCharacter(character: string): string {
  const baseText = character.normalize('NFKD').replace(ZERO_WIDTH_CHARACTER, '');
  return ASCII_TEXT.test(baseText) ? baseText : '?';
}

/**
 * Reduces `text` to printable Windows-1252, in which each character is one byte and one column,
 * and no character can start a printer command.
 */
export function toPrintableText(text: string): string {
  // Hermes on Android calls Java for `normalize`, so the common case avoids it.
  if (ASCII_TEXT.test(text)) {
    return text;
  }
  return text
    .normalize('NFC')
    .replace(SEPARATOR, ' ')
    .replace(ZERO_WIDTH_CHARACTER, '')
    .replace(UNSUPPORTED_CHARACTER, substituteCharacter);
}

/** Returns the Windows-1252 bytes of `printableText`, which must come from `toPrintableText`. */
export function encodePrintableText(printableText: string): number[] {
  return printableText.split('').map(character => {
    const code = character.charCodeAt(0);
    return code <= 0xff ? code : 0x80 + EXTENDED_CHARACTERS.indexOf(character);
  });
}
