/** PLUs are compared in this form, without leading zeros. */
export function normalizePlu(plu: string): string {
  return plu.trim().replace(/^0+(?=.)/, '');
}
