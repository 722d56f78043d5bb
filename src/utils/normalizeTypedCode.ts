import { removeInvisibleCharacters } from './removeInvisibleCharacters';

/** Folds full-width characters and drops spaces, for text in which neither has meaning. */
export function normalizeTypedCode(text: string): string {
  return removeInvisibleCharacters(text.normalize('NFKC')).replace(/\s/g, '');
}
