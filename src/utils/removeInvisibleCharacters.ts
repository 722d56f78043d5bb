/** Soft hyphens, zero-width spaces, direction marks and the byte order mark. Joiners have meaning. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Removes the characters that come along unseen when text is pasted. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}
