/** Soft hyphens, zero-width spaces, direction marks and the byte order mark. Joiners have meaning. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Removes the invisible formatting characters that pasted text can contain. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}
