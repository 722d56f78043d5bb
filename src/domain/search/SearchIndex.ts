import type { Product } from '../product';
import { GramIndex } from './GramIndex';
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

interface Entry extends Pick<Product, 'id' | 'category' | 'sku' | 'barcode'> {
  /** The folded name, then the id. */
  sortKey: string;
  /** The words of the name and the codes, each after a space, so that it includes its patterns. */
  text: string;
}

/** Returns true to end the iteration. */
type EntryVisitor = (entry: Entry) => boolean;

/** "AB-12" is found as "ab", "12" and "ab12". */
function analyzeCodes({ sku, barcode }: Pick<Product, 'sku' | 'barcode'>) {
  const words: string[] = [];
  const gramTexts: string[] = [];
  const addCode = (code: string) => {
    const parts = tokenize(code);
    const wholeCode = parts.join('');
    words.push(wholeCode);
    // The trailing space lets an exact lookup tell a whole code from the start of many.
    gramTexts.push(` ${wholeCode} `);
    parts.forEach((part, index) => {
      if (index > 0) {
        words.push(part);
        // The whole code already has the trigrams inside this part.
        gramTexts.push(` ${part.slice(0, 2)}`);
      }
    });
  };
  addCode(sku);
  barcode.forEach(addCode);
  return { words, gramTexts };
}

function hasCode({ sku, barcode }: Entry, wholeCode: string): boolean {
  return [sku, ...barcode].some(code => tokenize(code).join('') === wholeCode);
}

/** Searches the active products by name, SKU and barcode. */
export class SearchIndex {
  private readonly entriesById = new Map<string, Entry>();
  private readonly entriesByName = new SortedList<Entry>();
  private readonly entriesByNameWord = new WordIndex<Entry>();
  /** Codes are unique, so indexing them as words would only add a level. */
  private readonly entriesByCodeGram = new GramIndex<Entry>();

  /** Adds `product` or replaces its previous version. An inactive product is removed. */
  set(product: Product): void {
    const { id, category, sku, barcode } = product;
    this.delete(id);
    if (!product.active) {
      return;
    }
    const { words, searchWords } = tokenizeName(product.name);
    const codes = analyzeCodes(product);
    // `join` gives flat strings, which are smaller and faster to compare than concatenated ones.
    const sortKey = [words.join(' '), id].join('\0');
    const text = ['', searchWords.join(' '), codes.words.join(' ')].join(' ');
    const entry = { id, category, sku, barcode, sortKey, text };
    this.entriesById.set(id, entry);
    this.entriesByName.add(entry);
    this.entriesByNameWord.add(entry, searchWords);
    this.entriesByCodeGram.add(entry, codes.gramTexts);
  }

  delete(productId: string): void {
    const entry = this.entriesById.get(productId);
    if (entry) {
      this.entriesById.delete(productId);
      this.entriesByName.delete(entry);
      this.entriesByNameWord.delete(entry, entry.text.split(' '));
      this.entriesByCodeGram.delete(entry, analyzeCodes(entry).gramTexts);
    }
  }

  /**
   * Returns the ids of the first `limit` matches, ranked: exact SKU or barcode, names that start
   * with the query, word starts, then matches inside words. A higher `limit` extends the same
   * list. A blank query lists every product by name.
   */
  search({ query, category, limit }: SearchOptions): string[] {
    const terms = tokenize(query.slice(0, MAX_QUERY_LENGTH));
    const ids = new Set<string>();
    const collectEntry: EntryVisitor = entry => {
      if (!category || entry.category === category) {
        ids.add(entry.id);
      }
      return ids.size >= limit;
    };

    if (query.trim() === '') {
      this.entriesByName.visitByPrefix('', collectEntry);
    } else if (terms.length > 0) {
      for (const visitRank of this.getRanks(terms)) {
        if (ids.size < limit) {
          visitRank(collectEntry);
        }
      }
    }
    return [...ids];
  }

  /** Returns a function that visits the matches of each rank, the best rank first. */
  private getRanks(terms: string[]): ((visit: EntryVisitor) => void)[] {
    const wordStartRanks = [
      (visit: EntryVisitor) => this.visitExactCode(terms.join(''), visit),
      (visit: EntryVisitor) => this.entriesByName.visitByPrefix(terms.join(' '), visit),
      (visit: EntryVisitor) => this.visitMatches(terms.map(toWordStartPattern), visit),
    ];
    return terms.every(term => SHORT_LATIN_TERM.test(term))
      ? wordStartRanks
      : [...wordStartRanks, visit => this.visitMatches(terms.map(toLoosestPattern), visit)];
  }

  private visitExactCode(wholeCode: string, visit: EntryVisitor): void {
    const pattern = ` ${wholeCode}`;
    this.entriesByCodeGram
      .getCandidates(`${pattern} `)
      .some(entry => entry.text.includes(pattern) && hasCode(entry, wholeCode) && visit(entry));
  }

  /** Visits the entries that contain every pattern, starting from the pattern with the fewest. */
  private visitMatches(patterns: string[], visit: EntryVisitor): void {
    const visitIfMatch: EntryVisitor = entry => {
      for (const pattern of patterns) {
        if (!entry.text.includes(pattern)) {
          return false;
        }
      }
      return visit(entry);
    };
    this.visitCandidateLists(this.findRarestPattern(patterns), entries =>
      entries.some(visitIfMatch),
    );
  }

  private visitCandidateLists(pattern: string, visit: (entries: readonly Entry[]) => boolean) {
    if (!this.entriesByNameWord.visitItemLists(pattern, visit)) {
      visit(this.entriesByCodeGram.getCandidates(pattern));
    }
  }

  private findRarestPattern(patterns: string[]): string {
    // Long patterns tend to be rare, and a low count found early cuts the other counts short.
    const longestFirst = [...patterns].sort((a, b) => b.length - a.length);
    let rarestPattern = longestFirst[0] ?? '';
    let lowestCount = Infinity;
    for (const pattern of patterns.length > 1 ? longestFirst : []) {
      let count = 0;
      this.visitCandidateLists(pattern, entries => (count += entries.length) >= lowestCount);
      if (count < lowestCount) {
        lowestCount = count;
        rarestPattern = pattern;
      }
    }
    return rarestPattern;
  }
}

function toWordStartPattern(term: string): string {
  return ` ${term}`;
}

function toLoosestPattern(term: string): string {
  return SHORT_LATIN_TERM.test(term) ? toWordStartPattern(term) : term;
}
