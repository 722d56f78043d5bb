import { MultiMap } from '../../utils/MultiMap';

const GRAM_LENGTH = 3;

interface Posting<Item> {
  /** The word after a space, so that `includes` tests word starts and substrings alike. */
  readonly text: string;
  readonly items: Item[];
}

/**
 * Maps words to items, and finds the words that contain a pattern. A pattern is a search term,
 * preceded by a space when it must start a word.
 */
export class WordIndex<Item> {
  /** A word stays after its last item is removed. The index is rebuilt at each launch. */
  private readonly postingsByWord = new Map<string, Posting<Item>>();
  private readonly postings: Posting<Item>[] = [];
  /** Keyed by each trigram of a posting's text, and by its first two characters. */
  private readonly postingsByGram = new MultiMap<Posting<Item>>();

  add(word: string, item: Item): void {
    const items = this.postingsByWord.get(word)?.items;
    if (!items) {
      this.addPosting(word, { text: ` ${word}`, items: [item] });
    } else if (items[items.length - 1] !== item) {
      items.push(item);
    }
  }

  delete(word: string, item: Item): void {
    const items = this.postingsByWord.get(word)?.items ?? [];
    const index = items.indexOf(item);
    if (index >= 0) {
      items.splice(index, 1);
    }
  }

  getItems(word: string): readonly Item[] {
    return this.postingsByWord.get(word)?.items ?? [];
  }

  /** Visits the items of each word that contains `pattern`, until `visit` returns true. */
  visitItems(pattern: string, visit: (item: Item) => boolean): void {
    this.getCandidates(pattern).some(
      ({ text, items }) => text.includes(pattern) && items.some(visit),
    );
  }

  /** Returns the pattern for which `visitItems` does the least work. */
  findRarestPattern(patterns: readonly string[]): string {
    let rarestPattern = patterns[0] ?? '';
    if (patterns.length === 1) {
      return rarestPattern;
    }
    let lowestCost = Infinity;
    // Long patterns tend to be rare, and a low cost found early cuts the other estimates short.
    for (const pattern of [...patterns].sort((a, b) => b.length - a.length)) {
      const cost = this.estimateCost(pattern, lowestCost);
      if (cost < lowestCost) {
        lowestCost = cost;
        rarestPattern = pattern;
      }
    }
    return rarestPattern;
  }

  private estimateCost(pattern: string, maxCost: number): number {
    const candidates = this.getCandidates(pattern);
    let cost = candidates.length;
    for (const { text, items } of candidates) {
      if (cost >= maxCost) {
        break;
      }
      cost += text.includes(pattern) ? items.length : 0;
    }
    return cost;
  }

  /** Returns a superset of the postings that contain `pattern`: those of its rarest trigram. */
  private getCandidates(pattern: string): readonly Posting<Item>[] {
    if (pattern.length < GRAM_LENGTH && pattern.startsWith(' ')) {
      return this.postingsByGram.get(pattern);
    }
    let candidates: readonly Posting<Item>[] = this.postings;
    for (let end = GRAM_LENGTH; end <= pattern.length; end++) {
      const postings = this.postingsByGram.get(pattern.slice(end - GRAM_LENGTH, end));
      candidates = postings.length < candidates.length ? postings : candidates;
    }
    return candidates;
  }

  private addPosting(word: string, posting: Posting<Item>): void {
    const { text } = posting;
    this.postingsByWord.set(word, posting);
    this.postings.push(posting);
    this.postingsByGram.add(text.slice(0, 2), posting);
    for (let end = GRAM_LENGTH; end <= text.length; end++) {
      this.postingsByGram.add(text.slice(end - GRAM_LENGTH, end), posting);
    }
  }
}
