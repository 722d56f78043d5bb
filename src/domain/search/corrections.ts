import measureDistance from 'damerau-levenshtein';

/** A shorter word has too many neighbors for a correction to be useful. */
const MIN_WORD_LENGTH = 5;
const TRIGRAM_LENGTH = 3;
/** Bounds the work when several terms have several corrections each. */
const MAX_CORRECTED_QUERY_COUNT = 32;
const DIGIT = /\d/;

export interface Vocabulary {
  /** Returns a superset of the words that match `pattern`, as `GramIndex` does. */
  getCandidates(pattern: string): readonly string[];
  countItems(word: string): number;
}

/**
 * Returns the words that can start within one edit of `term`. Wherever the term is split, one edit
 * leaves the head or the tail intact, given one character between them for a swap. This spares
 * nearly every word the distance function, which is slow in an interpreter.
 */
function findCandidates(term: string, vocabulary: Vocabulary): Set<string> {
  const splitTerm = (index: number) => ({
    head: term.slice(0, index),
    tail: term.slice(index + 1),
  });
  const splits = Array.from({ length: term.length - 2 }, (_, index) => splitTerm(index + 1));
  const { head, tail } = splitTerm(
    Math.max(1, Math.min(term.length - TRIGRAM_LENGTH - 1, Math.floor(term.length / 2))),
  );
  // Only a missing letter is corrected in a term of four, so it needs no room for a swap.
  const tailPattern = tail.length < TRIGRAM_LENGTH ? term.slice(1) : tail;
  let words = vocabulary.getCandidates(` ${head}`).concat(vocabulary.getCandidates(tailPattern));
  for (const split of splits) {
    words = words.filter(word => word.startsWith(split.head) || word.includes(split.tail));
  }
  return new Set(words.filter(word => !DIGIT.test(word)));
}

/** Returns the words one edit from `term`, the most frequent first, then such starts of words. */
function findCorrections(term: string, vocabulary: Vocabulary): string[] {
  if (term.length < MIN_WORD_LENGTH - 1 || DIGIT.test(term)) {
    return [];
  }
  const candidates = [...findCandidates(term, vocabulary)].sort(
    (a, b) => vocabulary.countItems(b) - vocabulary.countItems(a),
  );
  const wordStarts =
    term.length < MIN_WORD_LENGTH
      ? []
      : candidates.flatMap(word => [1, 0, -1].map(offset => word.slice(0, term.length + offset)));
  return [...new Set(candidates.concat(wordStarts))].filter(
    text =>
      Math.abs(text.length - term.length) <= 1 &&
      Math.max(text.length, term.length) >= MIN_WORD_LENGTH &&
      measureDistance(term, text).steps === 1,
  );
}

/**
 * Returns the queries that `terms` can be a mistyping of, the most likely first. Every unknown term
 * is corrected. If all are known, one was mistyped into another word, so each is tried in turn.
 */
export function correctTerms(
  terms: string[],
  isKnownTerm: (term: string) => boolean,
  vocabulary: Vocabulary,
): string[][] {
  const replaceTerm = (queries: string[][], term: string) =>
    findCorrections(term, vocabulary)
      .flatMap(correction =>
        queries.map(query => query.map(text => (text === term ? correction : text))),
      )
      .slice(0, MAX_CORRECTED_QUERY_COUNT);
  const distinctTerms = [...new Set(terms)];
  const unknownTerms = distinctTerms.filter(term => !isKnownTerm(term));
  return unknownTerms.length > 0
    ? unknownTerms.reduce(replaceTerm, [terms])
    : distinctTerms.flatMap(term => replaceTerm([terms], term));
}
