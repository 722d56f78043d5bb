import { separateUnit } from './tokenize';

/* A pattern is a search term, preceded by a space when it must start a word. */

export const SHORT_LATIN_TERM = /^[a-z]{1,2}$/;

/** Returns `terms`, and also their spelling with "12 oz" for "12oz" if they have such a term. */
export function getSpellings(terms: string[]): string[][] {
  const separatedTerms = terms.map(separateUnit);
  return separatedTerms.some(term => term.includes(' ')) ? [terms, separatedTerms] : [terms];
}

export function toWordStartPattern(term: string): string {
  return ` ${term}`;
}

export function toSubstringPattern(term: string): string {
  return SHORT_LATIN_TERM.test(term) ? toWordStartPattern(term) : term;
}

/** The indexes hold single words, so a phrase is looked up by its first. */
export function getFirstWordPattern(pattern: string): string {
  const endIndex = pattern.indexOf(' ', 1);
  return endIndex < 0 ? pattern : pattern.slice(0, endIndex);
}
