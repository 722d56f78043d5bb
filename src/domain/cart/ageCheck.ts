import dayjs from 'dayjs';
import type { Cart, CartLine } from './cart';

/** The highest minimum age of a cart that is still to be checked, and the lines that have it. */
export interface AgeCheck {
  age: number;
  lines: CartLine[];
}

export function findAgeCheck(
  { lines, checkedAge }: Pick<Cart, 'lines' | 'checkedAge'>,
  getMinimumAge: (line: CartLine) => number,
): AgeCheck | null {
  const ages = lines.map(getMinimumAge);
  const age = Math.max(0, ...ages);
  return age > (checkedAge ?? 0)
    ? { age, lines: lines.filter((_line, index) => ages[index] === age) }
    : null;
}

/** Returns, as "2006-01-10", the latest birth date of someone who is `age` on the local day of `now`. */
export function getLatestBirthDate(age: number, now: string): string {
  return dayjs(now).subtract(age, 'year').format('YYYY-MM-DD');
}
