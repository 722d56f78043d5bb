const NON_ASCII = /[^ -~]/;
const DIGITS = /^\d+$/;
const APOSTROPHES = /[`´‘’ʼ′]/g;
const VULGAR_FRACTIONS = /[¼-¾⅐-⅞]/g;
/** Combining accents, Hebrew points, Arabic vowel marks, and invisible formatting characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f]/g;

/** Characters that have no Unicode decomposition to what a cashier types for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '⁄': '/',
  '‐': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Anything but spaces and punctuation. Listing ranges is faster in an interpreter than \p{L}. */
const WORD_CHARACTER =
  '[^\\0-/:-`{-\\u00bf\\u00d7\\u060c\\u2000-\\u206f\\u3000-\\u3004\\u3008-\\u3020\\u30fb]';
/** A separator between digits belongs to the word, so that "1/2" and "1.5l" stay whole. */
const WORD = new RegExp(`${WORD_CHARACTER}+(?:(?<=\\d)[./]\\d${WORD_CHARACTER}*)*`, 'g');
const DECIMAL_COMMA = /,(?<=\d,)(?=\d)/g;
const COMPOUND_JOINERS = /[-&]/g;
/** The apostrophe of "l'huile" separates two words; that of "Jerry's" does not. */
const ELISION = /'(?!s\b)/g;

/** A number and its unit, such as "12oz" or "1.5l". */
const QUANTITY = /^(\d[\d./]*)([^\d./]+)$/;
/** What a name needs for `tokenizeName` to find another way to type it. */
const COMPOUND_MARK = /[-&'\d]/;

/** Removes differences of case, accent and character width. */
function foldText(text: string): string {
  // On Android, Hermes calls into Java for `normalize`.
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(APOSTROPHES, "'")
    .replace(VULGAR_FRACTIONS, ' $&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character] ?? character);
}

function splitWords(foldedText: string): string[] {
  const text = foldedText.includes(',') ? foldedText.replace(DECIMAL_COMMA, '.') : foldedText;
  return (text.includes("'") ? text.replaceAll("'", '') : text).match(WORD) ?? [];
}

/** Splits a query or a code into folded words. */
export function tokenize(text: string): string[] {
  // Most codes are only digits, and skipping the other expressions shortens the index build.
  return DIGITS.test(text) ? [text] : splitWords(foldText(text));
}

/** Returns "12 oz" for "12oz", and any other word unchanged. */
export function separateUnit(word: string): string {
  return word.replace(QUANTITY, '$1 $2');
}

/**
 * Splits a product name into `words` as `tokenize` does. `searchWords` adds the other ways to type
 * its compounds: "cocacola" for "Coca-Cola", "huile" for "l'huile", and "12 oz" for "12oz".
 */
export function tokenizeName(name: string): { words: string[]; searchWords: string[] } {
  const text = foldText(name);
  const words = splitWords(text);
  if (!COMPOUND_MARK.test(text)) {
    return { words, searchWords: words };
  }
  const joinedWords = splitWords(text.replace(COMPOUND_JOINERS, ''));
  const elidedWords = text.includes("'") ? splitWords(text.replace(ELISION, ' ')) : [];
  const separatedWords = words.flatMap(word => QUANTITY.exec(word)?.slice(1) ?? []);
  const searchWords = [...new Set(words.concat(joinedWords, elidedWords))];
  return { words, searchWords: searchWords.concat(separatedWords) };
}
