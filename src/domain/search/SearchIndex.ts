import { normalizePlu } from '../catalog/plu';
import type { IndexedProduct } from '../catalog/product';
import { CodeIndex } from './CodeIndex';
import { correctTerms } from './corrections';
import {
  getFirstWordPattern,
  getSpellings,
  SHORT_LATIN_TERM,
  toSubstringPattern,
  toWordStartPattern,
} from './patterns';
import { SortedList } from './SortedList';
import { tokenize } from './tokenize';
import { WordIndex } from './WordIndex';

/** Bounds the work for pasted text. No name, SKU or barcode is longer. */
const MAX_QUERY_LENGTH = 1_000;
/** A shorter pattern is seldom the rarest, and is slow to count. */
const MIN_COUNTED_LENGTH = 3;

export interface SearchOptions {
  query: string;
  category?: string | null;
  limit: number;
  /** `nearest` matches the query with one letter corrected in a word. The default is `exact`. */
  mode?: 'exact' | 'nearest';
}

interface Entry extends Pick<
  IndexedProduct,
  'id' | 'name' | 'category' | 'sku' | 'barcode' | 'plu'
> {
  /** The words of the name, each after a space, then the id. */
  sortKey: string;
  /** The words of the name and the codes, each after a space, so that it includes its patterns. */
  text: string;
}

/** Returns true to end the iteration. */
type EntryVisitor = (entry: Entry) => boolean;

/** Visits the matches of one rank. A term with a space, such as "12 oz", matches as a phrase. */
type Rank = (terms: string[], visit: EntryVisitor) => void;

/** Follows the words of a name in its sort key. */
const NAME_END = '\0';
/** Follows a whole code, which tells it from the start of a longer code and from a part. */
const CODE_END = ';';

/** Returns the words of the codes, each after a space. "AB-12" is found as "ab12" and "12". */
function getCodeWords({
  sku,
  barcode,
  plu,
}: Pick<IndexedProduct, 'sku' | 'barcode' | 'plu'>): string[] {
  const words: string[] = [];
  const addCode = (code: string) => {
    const parts = tokenize(code);
    words.push(` ${parts.join('')}${CODE_END}`);
    for (let index = 1; index < parts.length; index++) {
      words.push(` ${parts[index]}`);
    }
  };
  addCode(sku);
  barcode.forEach(addCode);
  if (plu) {
    addCode(normalizePlu(plu));
  }
  return words;
}

/** Searches the active products by name, SKU, barcode and PLU. */
export class SearchIndex {
  private readonly entriesById = new Map<string, Entry>();
  private readonly entriesByName = new SortedList<Entry>();
  private readonly entriesByNameWord = new WordIndex<Entry>();
  private readonly entriesByCode = new CodeIndex<Entry>();

  /** Adds `product` or replaces its previous version. An inactive product is removed. */
  set(product: IndexedProduct): void {
    const { id, name, category, sku, barcode, plu, active } = product;
    this.delete(id);
    if (!active) {
      return;
    }
    const nameParts = this.entriesByNameWord.splitName(name);
    const codeWords = getCodeWords(product);
    // `join` gives flat strings, which are smaller and faster to compare than concatenated ones.
    const sortTexts = nameParts.map(part => part.sortText);
    sortTexts.push(NAME_END, id);
    const searchTexts = nameParts.map(part => part.searchText).concat(codeWords);
    const entry = {
      id,
      name,
      category,
      sku,
      barcode,
      plu,
      sortKey: sortTexts.join(''),
      text: searchTexts.join(''),
    };
    this.entriesById.set(id, entry);
    this.entriesByName.add(entry.sortKey, entry);
    this.entriesByNameWord.add(entry, nameParts);
    this.entriesByCode.add(entry, codeWords);
  }

  delete(productId: string): void {
    const entry = this.entriesById.get(productId);
    if (entry) {
      this.entriesById.delete(productId);
      this.entriesByName.delete(entry.sortKey);
      this.entriesByNameWord.delete(entry, this.entriesByNameWord.splitName(entry.name));
      this.entriesByCode.delete(entry, getCodeWords(entry));
    }
  }

  /**
   * Returns the ids of the first `limit` matches, ranked: exact code, names that start
   * with the query, word starts, then matches inside words. A higher `limit` extends the same
   * list. A blank query lists every product by name.
   */
  search({ query, category, limit, mode }: SearchOptions): string[] {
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
      const queries = mode === 'nearest' ? this.getCorrectedQueries(terms) : getSpellings(terms);
      const ranks = mode === 'nearest' ? this.getNearestRanks() : this.getExactRanks(terms);
      for (const visitRank of ranks) {
        for (const queryTerms of queries) {
          if (ids.size < limit) {
            visitRank(queryTerms, collectEntry);
          }
        }
      }
    }
    return [...ids];
  }

  private getCorrectedQueries(terms: string[]): string[][] {
    const isKnownTerm = (term: string) => {
      let isKnown = false;
      const pattern = getFirstWordPattern(toWordStartPattern(term));
      this.visitEntryLists(pattern, entries => (isKnown = entries.length > 0));
      return isKnown;
    };
    return getSpellings(terms).flatMap(spelling =>
      correctTerms(spelling, isKnownTerm, this.entriesByNameWord),
    );
  }

  private getExactRanks(terms: string[]): Rank[] {
    const wordStartRanks = [
      this.visitPaddedPlu,
      this.visitExactCode,
      this.visitNameStarts,
      this.visitWordStarts,
    ];
    return terms.every(term => SHORT_LATIN_TERM.test(term))
      ? wordStartRanks
      : [...wordStartRanks, this.visitSubstrings];
  }

  /** Whole names come first, so that the many matches of one correction do not hide another's. */
  private getNearestRanks(): Rank[] {
    return [this.visitWholeNames, this.visitNameStarts, this.visitWordStarts];
  }

  /** Leading zeros are ignored in a PLU, but not in the other codes. */
  private readonly visitPaddedPlu: Rank = (terms, visit) => {
    const code = terms.join('');
    const plu = normalizePlu(code);
    if (plu !== code) {
      this.visitExactCode([plu], entry => normalizePlu(entry.plu ?? '') === plu && visit(entry));
    }
  };

  private readonly visitExactCode: Rank = (terms, visit) =>
    this.entriesByCode.visitItemLists(` ${terms.join('')}${CODE_END}`, entries =>
      entries.some(visit),
    );

  private readonly visitWholeNames: Rank = (terms, visit) =>
    this.entriesByName.visitByPrefix(` ${terms.join(' ')}${NAME_END}`, visit);

  private readonly visitNameStarts: Rank = (terms, visit) =>
    this.entriesByName.visitByPrefix(` ${terms.join(' ')}`, visit);

  private readonly visitWordStarts: Rank = (terms, visit) =>
    this.visitMatches(terms.map(toWordStartPattern), visit);

  private readonly visitSubstrings: Rank = (terms, visit) =>
    this.visitMatches(terms.map(toSubstringPattern), visit);

  /** Visits the entries that contain every pattern, starting from the pattern with the fewest. */
  private visitMatches(patterns: string[], visit: EntryVisitor): void {
    const rarestPattern = this.findRarestPattern(patterns.map(getFirstWordPattern));
    const visitIfMatch = patterns
      .filter(pattern => pattern !== rarestPattern)
      .reduce(requirePattern, visit);
    this.visitEntryLists(rarestPattern, entries => entries.some(visitIfMatch));
  }

  private visitEntryLists(pattern: string, visit: (entries: readonly Entry[]) => boolean): void {
    if (!this.entriesByNameWord.visitItemLists(pattern, visit)) {
      this.entriesByCode.visitItemLists(pattern, visit);
    }
  }

  private findRarestPattern(patterns: string[]): string {
    // Long patterns tend to be rare, and a low count found early cuts the other counts short.
    const longestFirst = [...patterns].sort((a, b) => b.length - a.length);
    const countedPatterns = longestFirst.filter(pattern => pattern.length >= MIN_COUNTED_LENGTH);
    let rarestPattern = longestFirst[0] ?? '';
    let lowestCount = Infinity;
    for (const pattern of countedPatterns.length > 1 ? countedPatterns : []) {
      let count = 0;
      this.visitEntryLists(pattern, entries => (count += entries.length) >= lowestCount);
      if (count < lowestCount) {
        lowestCount = count;
        rarestPattern = pattern;
      }
    }
    return rarestPattern;
  }
}

/** Returns a visitor that skips the entries without `pattern`. */
function requirePattern(visit: EntryVisitor, pattern: string): EntryVisitor {
  return entry => entry.text.includes(pattern) && visit(entry);
}
