import { addFailedAttempt } from './lockout';

test('keeps a failed attempt for ten minutes', () => {
  expect(addFailedAttempt([0, 1], 600_000)).toEqual([1, 600_000]);
});
