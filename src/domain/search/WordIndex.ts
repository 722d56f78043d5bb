import { removeItem } from '../../utils/removeItem';
import { GramIndex } from './GramIndex';

/** Finds items through their words. Words repeat, so each one's grams are indexed only once. */
export class WordIndex<Item> {
  /** A word stays after its last item is removed. The index is rebuilt at each launch. */
  private readonly itemsByWord = new Map<string, Item[]>();
  private readonly wordsByGram = new GramIndex<string>();

  add(item: Item, words: readonly string[]): void {
    words.forEach(word => {
      const items = this.itemsByWord.get(word);
      if (items) {
        items.push(item);
      } else {
        this.itemsByWord.set(word, [item]);
        this.wordsByGram.add(word, [` ${word}`]);
      }
    });
  }

  /** `words` must include each word as often as when `item` was added. */
  delete(item: Item, words: readonly string[]): void {
    words.forEach(word => removeItem(this.itemsByWord.get(word) ?? [], item));
  }

  /**
   * Visits the item list of each word that matches `pattern`, the whole word first, until `visit`
   * returns true. Returns whether it did.
   */
  visitItemLists(pattern: string, visit: (items: readonly Item[]) => boolean): boolean {
    const term = pattern.trimStart();
    const visitWord = (word: string) => visit(this.itemsByWord.get(word) ?? []);
    const isMatch = (word: string) =>
      term === pattern ? word.includes(term) : word.startsWith(term);
    return (
      visitWord(term) ||
      this.wordsByGram
        .getCandidates(pattern)
        .some(word => isMatch(word) && word !== term && visitWord(word))
    );
  }
}
