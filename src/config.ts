/** The timeouts and intervals that tests and the preview override through `App`. */
export const DEFAULT_CONFIG = {
  requestTimeoutMs: 5_000,
  /** How long a write is retried after a timeout, a 5xx or an unreadable response. */
  retryWindowMs: 15_000,
  retryInitialDelayMs: 250,
  retryMaxDelayMs: 2_000,
  /** How long Confirm payment waits before it says what it is waiting for. */
  slowSaleAfterMs: 1_500,

  healthIntervalMs: 5_000,
  healthTimeoutMs: 2_500,
  offlineAfterMs: 15_000,
  catalogPollIntervalMs: 30_000,
  /** Three heartbeats. */
  eventStreamIdleTimeoutMs: 45_000,
  /** How long catalog changes are collected before they are stored. */
  catalogWriteDelayMs: 1_000,

  lockoutDurationMs: 60_000,

  /** How long units that return to the cart withdraw the audit event of their removal. */
  auditUndoWindowMs: 10_000,

  printerConnectTimeoutMs: 3_000,
  printerRetryDelayMs: 150,
  printerStatusTimeoutMs: 500,
  printerWriteTimeoutMs: 10_000,
  /** How long a drawer pulse may wait for earlier jobs and for the connection. */
  drawerPulseExpiryMs: 5_000,

  /** How long a code must be out of the camera's view before it counts again. */
  cameraRepeatIntervalMs: 1_000,
  /** How long the Scanner waits for the camera to stop before it closes. */
  cameraStopTimeoutMs: 300,
  searchDebounceMs: 200,

  /** The longest average time between a hardware scanner's keys. People type more slowly. */
  scanKeyIntervalMs: 60,
  /** The pause between keys that separates typed text from a scan. */
  scanPauseMs: 300,
  /** How long the hidden scanner input keeps characters that no Enter follows. */
  unterminatedScanExpiryMs: 2_000,
};

export type AppConfig = typeof DEFAULT_CONFIG;
