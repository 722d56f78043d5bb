const ASCII_TEXT = /^[ -~]*$/;

/** Any code point that is not a printable character of Windows-1252. */
const UNSUPPORTED_CHARACTER = /[^ -~¡-ÿ€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/gu;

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
