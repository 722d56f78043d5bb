/** Orders by UTF-16 code unit. Unlike `localeCompare`, it is fast and the same on every device. */
export function compareStrings(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
