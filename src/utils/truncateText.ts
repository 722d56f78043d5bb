const MAX_CHARACTER_COUNT = 60;

/** Shortens `text` for quoting inside a sentence, where `numberOfLines` would cut the sentence. */
export function truncateText(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_CHARACTER_COUNT
    ? `${characters.slice(0, MAX_CHARACTER_COUNT - 1).join('')}…`
    : text;
}
