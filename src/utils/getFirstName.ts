const MAX_FIRST_NAME_LENGTH = 24;

/** Returns the first word of `name`, shortened to fit in a heading. */
export function getFirstName(name: string): string {
  const characters = [...name.trim().replace(/\s.*/s, '')];
  const suffix = characters.length > MAX_FIRST_NAME_LENGTH ? '…' : '';
  return characters.slice(0, MAX_FIRST_NAME_LENGTH).join('') + suffix;
}
