import { MultiMap } from '../../utils/MultiMap';
import { GramIndex } from './GramIndex';

/** Finds items through their words. Words repeat, so each one's grams are indexed only once. */
export class WordIndex<Item> {
  private readonly itemsByWord = new MultiMap<Item>();
  /** A word stays after its last item is removed. The index is rebuilt at each launch. */
  private readonly knownWords = new Set<string>();
  private readonly wordsByGram = new GramIndex<string>();

  add(item: Item, words: readonly string[]): void {
    this.itemsByWord.addToAll(words, item);
    for (const word of words) {
      if (!this.knownWords.has(word)) {
        this.knownWords.add(word);
        this.wordsByGram.add(word, [` ${word}`]);
      }
    }
  }

  delete(item: Item, words: readonly string[]): void {
    words.forEach(word => this.itemsByWord.delete(word, item));
  }

  /** Visits the item list of each word that matches `pattern`, until `visit` returns true. */
  visitItemLists(pattern: string, visit: (items: readonly Item[]) => boolean): boolean {
    const term = pattern.trimStart();
    const isMatch = (word: string) =>
      term === pattern ? word.includes(term) : word.startsWith(term);
    return (
      visit(this.itemsByWord.get(term)) ||
      this.wordsByGram
        .getCandidates(pattern)
        .some(word => isMatch(word) && word !== term && visit(this.itemsByWord.get(word)))
    );
  }
}
