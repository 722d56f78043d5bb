import type { HttpError } from '../errors';
import { createAttemptLimiter, type AttemptLimiter } from './attemptLimiter';

const DEVICE_ID = 'device-1';
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function failAttempts(limitAttempts: AttemptLimiter, attemptCount: number): void {
  for (let index = 0; index < attemptCount; index++) {
    expect(() =>
      limitAttempts(DEVICE_ID, () => {
        throw new Error('invalid_credentials');
      }),
    ).toThrow('invalid_credentials');
  }
}

/** Returns "accepted", or the message of the lockout. */
function tryValidCredential(limitAttempts: AttemptLimiter): string {
  try {
    return limitAttempts(DEVICE_ID, () => 'accepted');
  } catch (error) {
    return (error as HttpError).body.message;
  }
}

test('keeps failures counted after a success', () => {
  const limitAttempts = createAttemptLimiter();
  failAttempts(limitAttempts, 9);
  tryValidCredential(limitAttempts);

  failAttempts(limitAttempts, 1);

  expect(tryValidCredential(limitAttempts)).toBe('Too many tries. Try again in 1 minute.');
});

test('discards a failure after ten minutes', () => {
  const limitAttempts = createAttemptLimiter();
  failAttempts(limitAttempts, 9);
  jest.advanceTimersByTime(10 * MINUTE_MS);

  failAttempts(limitAttempts, 9);

  expect(tryValidCredential(limitAttempts)).toBe('accepted');
});

test.each([
  { lockoutCount: 2, expectedMinutes: 2 },
  { lockoutCount: 3, expectedMinutes: 4 },
  { lockoutCount: 8, expectedMinutes: 60 },
])('lockout $lockoutCount lasts $expectedMinutes minutes', ({ lockoutCount, expectedMinutes }) => {
  const limitAttempts = createAttemptLimiter();

  for (let index = 0; index < lockoutCount; index++) {
    jest.advanceTimersByTime(60 * MINUTE_MS);
    failAttempts(limitAttempts, 10);
  }

  expect(tryValidCredential(limitAttempts)).toBe(
    `Too many tries. Try again in ${expectedMinutes} minutes.`,
  );
});

test('starts again at one minute after a day without a lockout', () => {
  const limitAttempts = createAttemptLimiter();
  failAttempts(limitAttempts, 10);
  jest.advanceTimersByTime(25 * 60 * MINUTE_MS);

  failAttempts(limitAttempts, 10);

  expect(tryValidCredential(limitAttempts)).toBe('Too many tries. Try again in 1 minute.');
});
