import { removeItem } from '../../utils/removeItem';

const HASH_SHIFT = 5;
/** Three shifts wide, so that a rolling hash depends on the last three characters only. */
const HASH_MASK = (1 << (3 * HASH_SHIFT)) - 1;

/**
 * Narrows down the items that can contain a pattern. A pattern is a search term, preceded by a
 * space when it must start a word.
 */
export class GramIndex<Item> {
  private readonly items: Item[] = [];
  /** By gram hash, which avoids creating a string per gram. A collision only adds candidates. */
  private readonly buckets = new Array<Item[] | undefined>(HASH_MASK + 1);

  /** Each of `texts` is a word after a space. */
  add(item: Item, texts: readonly string[]): void {
    const addToBucket = (bucket: Item[]) => bucket.push(item);
    this.items.push(item);
    texts.forEach(text => this.forEachBucket(text, addToBucket));
  }

  /** `item` must have been added with `texts`. */
  delete(item: Item, texts: readonly string[]): void {
    removeItem(this.items, item);
    texts.forEach(text => this.forEachBucket(text, bucket => removeItem(bucket, item)));
  }

  /**
   * Returns the items of the pattern's rarest gram, or every item when it has no gram. An item
   * appears once for each time that it has the gram.
   */
  getCandidates(pattern: string): readonly Item[] {
    let candidates = this.items;
    this.forEachBucket(pattern, bucket => {
      candidates = bucket.length < candidates.length ? bucket : candidates;
    });
    return candidates;
  }

  /** The grams of a text are its trigrams, and its first two characters if it starts with a space. */
  private forEachBucket(text: string, visit: (bucket: Item[]) => void): void {
    const { buckets } = this;
    const { length } = text;
    const firstGramEnd = text[0] === ' ' ? 1 : 2;
    let hash = 0;
    for (let index = 0; index < length; index++) {
      hash = ((hash << HASH_SHIFT) ^ text.charCodeAt(index)) & HASH_MASK;
      if (index >= firstGramEnd) {
        visit((buckets[hash] ??= []));
      }
    }
  }
}
