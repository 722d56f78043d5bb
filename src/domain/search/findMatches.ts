import type { SearchOptions } from './SearchIndex';

export interface Matches {
  ids: string[];
  /** True when nothing matches the query as typed, and `ids` match it with a correction. */
  isNearest: boolean;
}

/** Returns the matches of a query, or else its nearest matches. */
export function findMatches(
  search: (options: SearchOptions) => string[],
  options: SearchOptions,
): Matches {
  const exactIds = search(options);
  const nearestIds = exactIds.length === 0 ? search({ ...options, mode: 'nearest' }) : [];
  return nearestIds.length > 0
    ? { ids: nearestIds, isNearest: true }
    : { ids: exactIds, isNearest: false };
}
