import { removeInvisibleCharacters } from './removeInvisibleCharacters';

/** Removes invisible characters and surrounding spaces, and reduces each run of spaces to one. */
export function normalizeTypedText(text: string): string {
  return removeInvisibleCharacters(text).replace(/\s+/g, ' ').trim();
}
