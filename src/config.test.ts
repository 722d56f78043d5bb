import { DEFAULT_CONFIG } from './config';

// The integration tests shorten these values.
test('has the documented intervals and timeouts', () => {
  expect(DEFAULT_CONFIG).toMatchObject({
    healthIntervalMs: 5_000,
    offlineAfterMs: 15_000,
    catalogPollIntervalMs: 30_000,
    lockoutDurationMs: 60_000,
    printerConnectTimeoutMs: 3_000,
  });
});
