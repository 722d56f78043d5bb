/** Which tiles Sell shows. */
export type CatalogFilter = { type: 'favorites' | 'all' } | { type: 'category'; category: string };

/** Returns `choice` while it has products, or else the filter that a sale starts with. */
export function resolveCatalogFilter(
  choice: CatalogFilter | null,
  categories: readonly string[],
  hasFavorites: boolean,
): CatalogFilter {
  const isAvailable =
    choice?.type === 'category' ? categories.includes(choice.category) : choice?.type === 'all';
  return choice && isAvailable ? choice : { type: hasFavorites ? 'favorites' : 'all' };
}
