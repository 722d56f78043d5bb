import { removeItem } from '../../utils/removeItem';
import type { Vocabulary } from './corrections';
import { GramIndex } from './GramIndex';
import { tokenizeName } from './tokenize';

/** What lies between two spaces of a name, such as "Coca-Cola,". */
export interface NamePart<Item> {
  /** Its words, each after a space. */
  readonly sortText: string;
  /** `sortText`, with the other ways to type its compounds. */
  readonly searchText: string;
  /** The item list of each word of `searchText`. */
  readonly itemLists: Item[][];
}

/**
 * Finds items through the words of their names. Names repeat their parts, so each distinct part is
 * tokenized and indexed once. A part stays after its last item is removed, until the next launch.
 */
export class WordIndex<Item> implements Vocabulary {
  private readonly partsByText = new Map<string, NamePart<Item>>();
  private readonly itemsByWord = new Map<string, Item[]>();
  private readonly wordsByGram = new GramIndex();

  splitName(name: string): NamePart<Item>[] {
    return name
      .toLowerCase()
      .split(' ')
      .map(text => this.partsByText.get(text) ?? this.createPart(text));
  }

  add(item: Item, parts: readonly NamePart<Item>[]): void {
    const addToList = (items: Item[]) => items.push(item);
    parts.forEach(part => part.itemLists.forEach(addToList));
  }

  /** `item` must have been added with `parts`. */
  delete(item: Item, parts: readonly NamePart<Item>[]): void {
    parts.forEach(part => part.itemLists.forEach(items => removeItem(items, item)));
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

  getCandidates(pattern: string): readonly string[] {
    return this.wordsByGram.getCandidates(pattern);
  }

  countItems(word: string): number {
    return this.itemsByWord.get(word)?.length ?? 0;
  }

  private createPart(text: string): NamePart<Item> {
    const { words, searchWords } = tokenizeName(text);
    const sortText = joinWords(words);
    const part = {
      sortText,
      searchText: searchWords === words ? sortText : joinWords(searchWords),
      itemLists: searchWords.map(word => this.itemsByWord.get(word) ?? this.createItemList(word)),
    };
    this.partsByText.set(text, part);
    return part;
  }

  private createItemList(word: string): Item[] {
    const items: Item[] = [];
    this.itemsByWord.set(word, items);
    this.wordsByGram.add(word);
    return items;
  }
}

function joinWords(words: string[]): string {
  return words.length === 0 ? '' : ` ${words.join(' ')}`;
}
