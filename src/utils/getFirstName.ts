import { truncateText } from './truncateText';

const MAX_FIRST_NAME_LENGTH = 25;

/** Returns the first word of `name`, shortened to fit in a heading. */
export function getFirstName(name: string): string {
  return truncateText(name.trim().replace(/\s.*/s, ''), MAX_FIRST_NAME_LENGTH);
}
