import { categoryTones, tones, type ColorPair } from '../../theme';

const HASH_MULTIPLIER = 33;
/** The largest prime below 2^16. */
const HASH_MODULUS = 65_521;

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/**
 * Maps each of `categories` to a tone by the hash of its name, so that a tone survives changes to the
 * list. A category whose tone equals that of the one before it takes the next tone.
 */
export function assignCategoryTones(categories: readonly string[]): Map<string, ColorPair> {
  const tonesByCategory = new Map<string, ColorPair>();
  let previousIndex = -1;
  for (const category of categories) {
    const hashIndex = hashText(category) % categoryTones.length;
    const index = hashIndex === previousIndex ? (hashIndex + 1) % categoryTones.length : hashIndex;
    tonesByCategory.set(category, categoryTones[index] ?? tones.neutral);
    previousIndex = index;
  }
  return tonesByCategory;
}
