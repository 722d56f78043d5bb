import type { AppConfig } from '../../src/config';
import { TEST_CONFIG } from '../support/testStore';

/** On a loaded machine these timeouts expire more often, which only adds faults. */
export const SIMULATION_CONFIG: AppConfig = {
  ...TEST_CONFIG,
  requestTimeoutMs: 1_000,
  retryInitialDelayMs: 5,
  healthIntervalMs: 400,
  healthTimeoutMs: 2_500,
  offlineAfterMs: 1_000,
  catalogWriteDelayMs: 300,
  // No cashier undoes a removal, and a product that is added again must not count as one.
  auditUndoWindowMs: 0,
  printerConnectTimeoutMs: 200,
  printerRetryDelayMs: 50,
  printerStatusTimeoutMs: 3_000,
};

/** One for each register. The first never retries, so it often leaves an outcome unknown. */
export const RETRY_WINDOWS_MS = [0, 20, 200];
