/** Returns a violation if `actual` differs from `expected`. */
export function compareValues(subject: string, actual: unknown, expected: unknown): string[] {
  const [actualText, expectedText] = [actual, expected].map(value => JSON.stringify(value));
  return actualText === expectedText
    ? []
    : [`${subject} is ${actualText}, expected ${expectedText}`];
}
