const HASH_SHIFT = 5;
/** Three shifts wide, so that a rolling hash depends on the last three characters only. */
const HASH_MASK = (1 << (3 * HASH_SHIFT)) - 1;

/**
 * Narrows down the words that can contain a pattern. A pattern is a search term, preceded by a
 * space when it must start a word.
 */
export class GramIndex {
  private readonly words: string[] = [];
  /** By gram hash, which avoids creating a string per gram. A collision only adds candidates. */
  private readonly buckets = new Array<string[] | undefined>(HASH_MASK + 1);

  add(word: string): void {
    this.words.push(word);
    this.forEachBucket(` ${word}`, bucket => bucket.push(word));
  }

  /**
   * Returns the words of the pattern's rarest gram, or every word when it has no gram. A word
   * appears once for each time that it has the gram.
   */
  getCandidates(pattern: string): readonly string[] {
    let candidates = this.words;
    this.forEachBucket(pattern, bucket => {
      candidates = bucket.length < candidates.length ? bucket : candidates;
    });
    return candidates;
  }

  /** The grams of a text are its trigrams, and its first two characters if it starts with a space. */
  private forEachBucket(text: string, visit: (bucket: string[]) => void): void {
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
