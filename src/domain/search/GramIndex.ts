import { removeItem } from '../../utils/removeItem';

const HASH_SHIFT = 5;
/** Three shifts wide, so that a rolling hash depends on the last three characters only. */
const BUCKET_COUNT = 1 << (3 * HASH_SHIFT);

/**
 * Hashes each trigram of each text, and the first two characters of a text that starts with a
 * space. Numbers avoid creating a string per gram; a collision only adds candidates.
 */
function hashGrams(texts: readonly string[]): number[] {
  const hashes: number[] = [];
  for (const text of texts) {
    const firstGramEnd = text[0] === ' ' ? 1 : 2;
    let hash = 0;
    for (let index = 0; index < text.length; index++) {
      hash = ((hash << HASH_SHIFT) ^ text.charCodeAt(index)) & (BUCKET_COUNT - 1);
      if (index >= firstGramEnd) {
        hashes.push(hash);
      }
    }
  }
  return hashes;
}

/**
 * Narrows down the items that can contain a pattern. A pattern is a search term, preceded by a
 * space when it must start a word.
 */
export class GramIndex<Item> {
  private readonly items: Item[] = [];
  private readonly buckets = new Array<Item[] | undefined>(BUCKET_COUNT);

  /** Each of `texts` is a word after a space. */
  add(item: Item, texts: readonly string[]): void {
    this.items.push(item);
    for (const hash of hashGrams(texts)) {
      const bucket = (this.buckets[hash] ??= []);
      if (bucket.length === 0 || bucket[bucket.length - 1] !== item) {
        bucket.push(item);
      }
    }
  }

  /** `item` must have been added with `texts`. */
  delete(item: Item, texts: readonly string[]): void {
    removeItem(this.items, item);
    hashGrams(texts).forEach(hash => removeItem(this.buckets[hash] ?? [], item));
  }

  /** Returns the items of the pattern's rarest gram, or every item when it has no gram. */
  getCandidates(pattern: string): readonly Item[] {
    let candidates = this.items;
    for (const hash of hashGrams([pattern])) {
      const bucket = this.buckets[hash] ?? [];
      candidates = bucket.length < candidates.length ? bucket : candidates;
    }
    return candidates;
  }
}
