import type { Product } from '../product';
import { SortedList } from './SortedList';
import { tokenize, tokenizeName } from './tokenize';
import { WordIndex } from './WordIndex';

/** Bounds the work for pasted text. No name, SKU or barcode is longer. */
const MAX_QUERY_LENGTH = 1_000;
const SHORT_LATIN_TERM = /^[a-z]{1,2}$/;

export interface SearchOptions {
  query: string;
  category?: string | null;
  limit: number;
}

interface Entry {
  readonly id: string;
  readonly category: Product['category'];
  /** The folded name, then the id. */
  readonly sortKey: string;
  /** Every indexed word, each after a space. */
  readonly text: string;
  /** The SKU and barcodes, folded and without punctuation. */
  readonly codes: readonly string[];
}

function createEntry(product: Product): { entry: Entry; words: string[] } {
  const { words: nameWords, variants } = tokenizeName(product.name);
  const tokenizedCodes = [product.sku, ...product.barcode].map(tokenize);
  const codeParts = tokenizedCodes.filter(parts => parts.length > 1).flat();
  const codes = tokenizedCodes.map(parts => parts.join('')).filter(code => code !== '');
  const words = nameWords.concat(variants, codeParts, codes);
  const entry = {
    id: product.id,
    category: product.category,
    sortKey: [nameWords.join(' '), product.id].join('\0'),
    text: ` ${words.join(' ')}`,
    codes,
  };
  return { entry, words };
}

/** Searches the active products by name, SKU and barcode. */
export class SearchIndex {
  private readonly entriesById = new Map<string, Entry>();
  private readonly entriesByName = new SortedList<Entry>();
  private readonly entriesByWord = new WordIndex<Entry>();

  /** Adds `product` or replaces its previous version. An inactive product is removed. */
  set(product: Product): void {
    this.delete(product.id);
    if (!product.active) {
      return;
    }
    const { entry, words } = createEntry(product);
    this.entriesById.set(entry.id, entry);
    this.entriesByName.add(entry);
    for (const word of words) {
      this.entriesByWord.add(word, entry);
    }
  }

  delete(productId: string): void {
    const entry = this.entriesById.get(productId);
    if (!entry) {
      return;
    }
    this.entriesById.delete(productId);
    this.entriesByName.delete(entry);
    for (const word of entry.text.split(' ')) {
      this.entriesByWord.delete(word, entry);
    }
  }

  /**
   * Returns the ids of the first `limit` matches, ranked: exact SKU or barcode, names that start
   * with the query, word starts, then matches inside words. A higher `limit` extends the same
   * list. A blank query lists every product by name.
   */
  search({ query, category, limit }: SearchOptions): string[] {
    const terms = tokenize(query.slice(0, MAX_QUERY_LENGTH));
    if (terms.length === 0 && query.trim() !== '') {
      return [];
    }
    const ids = new Set<string>();
    /** Returns true when the result is full. */
    const collectEntry = (entry: Entry): boolean => {
      if (ids.size < limit && (!category || entry.category === category)) {
        ids.add(entry.id);
      }
      return ids.size >= limit;
    };
    const collectMatches = (patterns: string[]): void => {
      if (ids.size < limit && patterns.length > 0) {
        this.visitMatches(patterns, collectEntry);
      }
    };

    const code = terms.join('');
    this.entriesByWord
      .getItems(code)
      .some(entry => entry.codes.includes(code) && collectEntry(entry));
    this.entriesByName.visitByPrefix(terms.join(' '), collectEntry);
    collectMatches(terms.map(term => ` ${term}`));
    if (!terms.every(term => SHORT_LATIN_TERM.test(term))) {
      collectMatches(terms.map(term => (SHORT_LATIN_TERM.test(term) ? ` ${term}` : term)));
    }
    return [...ids];
  }

  private visitMatches(patterns: string[], visit: (entry: Entry) => boolean): void {
    const rarestPattern = this.entriesByWord.findRarestPattern(patterns);
    const otherPatterns = patterns.filter(pattern => pattern !== rarestPattern);
    this.entriesByWord.visitItems(rarestPattern, entry => {
      for (const pattern of otherPatterns) {
        if (!entry.text.includes(pattern)) {
          return false;
        }
      }
      return visit(entry);
    });
  }
}
