const DEFAULT_MAX_LENGTH = 60;

/** Shortens `text` for quoting inside a sentence, where `numberOfLines` would cut the sentence. */
export function truncateText(text: string, maxLength = DEFAULT_MAX_LENGTH): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
