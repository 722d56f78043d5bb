import { formatInteger } from './money';

/** Formats "1 item" or "1,114 items". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
