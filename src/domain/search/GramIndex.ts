import { MultiMap } from '../../utils/MultiMap';

const GRAM_LENGTH = 3;

export function getTrigrams(text: string): string[] {
  const trigrams: string[] = [];
  for (let end = GRAM_LENGTH; end <= text.length; end++) {
    trigrams.push(text.slice(end - GRAM_LENGTH, end));
  }
  return trigrams;
}

/** The grams under which `word` is found by its first one or two characters. */
export function getStartGrams(word: string): string[] {
  return [` ${word.slice(0, 1)}`, ` ${word.slice(0, 2)}`];
}

/**
 * Narrows down the items that can contain a pattern. A pattern is a search term, preceded by a
 * space when it must start a word.
 */
export class GramIndex<Item> {
  private readonly items: Item[] = [];
  private readonly itemsByGram = new MultiMap<Item>();

  add(item: Item, grams: readonly string[]): void {
    this.items.push(item);
    this.itemsByGram.addToAll(grams, item);
  }

  /** `item` must have been added with `grams`. */
  delete(item: Item, grams: readonly string[]): void {
    this.items.splice(this.items.indexOf(item), 1);
    grams.forEach(gram => this.itemsByGram.delete(gram, item));
  }

  /** Returns the items of the pattern's rarest gram, or every item when it has no gram. */
  getCandidates(pattern: string): readonly Item[] {
    const isFirstCharacter = pattern.length < GRAM_LENGTH && pattern.startsWith(' ');
    let candidates: readonly Item[] = this.items;
    for (const gram of isFirstCharacter ? [pattern] : getTrigrams(pattern)) {
      const items = this.itemsByGram.get(gram);
      candidates = items.length < candidates.length ? items : candidates;
    }
    return candidates;
  }
}
