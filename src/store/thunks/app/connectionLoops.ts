import { buildHeaders, formatBaseUrl } from '../../../api/apiClient';
import { getBackoffDelayMs } from '../../../api/baseApi';
import { readEventStream } from '../../../api/eventStream';
import type { PairedServer } from '../../../api/serverVerifier';
import { sleep } from '../../../utils/sleep';
import { selectPrinterState } from '../../selectors/printerSelectors';
import { selectSessionExpiresAt, sessionExpired } from '../../slices/authSlice';
import {
  healthCheckMissed,
  offlineTimerElapsed,
  otherServerResponded,
  serverResponded,
  serverTimeReceived,
} from '../../slices/connectionSlice';
import { selectIsRevoked } from '../../slices/pairingSlice';
import type { AppThunk } from '../../types';
import { applyServerEvent, refreshStoreData } from './connectionThunks';
import { probePrinter } from '../printing/printThunks';

/* Each exported thunk runs until `signal` aborts. */

/** Expiry is judged by the server's clock, so nobody is signed out while offline. */
function expireSessionAt(serverTime: string): AppThunk {
  return (dispatch, getState) => {
    const expiresAt = selectSessionExpiresAt(getState());
    if (expiresAt !== null && Date.parse(serverTime) >= Date.parse(expiresAt)) {
      dispatch(sessionExpired());
    }
  };
}

export function monitorHealth(server: PairedServer, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, config }) => {
    const startOfflineTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => dispatch(offlineTimerElapsed()), config.offlineAfterMs);
    let offlineTimer = startOfflineTimer();
    signal.addEventListener('abort', () => clearTimeout(offlineTimer));
    // No check ran in the background, where the device may have joined another network.
    apiClient.expireVerification(server);

    while (!signal.aborted) {
      const interval = sleep(config.healthIntervalMs, signal);
      const health = await apiClient.checkServer(server, config.healthTimeoutMs);
      if (signal.aborted) {
        return;
      }
      if (health.ok) {
        clearTimeout(offlineTimer);
        offlineTimer = startOfflineTimer();
        dispatch(serverResponded(new Date().toISOString()));
        dispatch(serverTimeReceived(health.value.serverTime));
        dispatch(expireSessionAt(health.value.serverTime));
      } else if (health.error.code === 'different_server') {
        dispatch(otherServerResponded());
      } else {
        dispatch(healthCheckMissed());
      }
      await interval;
    }
  };
}

/** Reads the stream until it ends, and resolves with the wait that the server asked for. */
function readEvents(
  server: PairedServer,
  signal: AbortSignal,
): AppThunk<Promise<number | undefined>> {
  return async (dispatch, _getState, { apiClient, config, logError, tokenStorage }) => {
    if (!(await apiClient.verifyServer(server)).ok || signal.aborted) {
      return undefined;
    }
    const { status, retryAfterMs } = await readEventStream({
      baseUrl: formatBaseUrl(server),
      headers: buildHeaders({ deviceToken: tokenStorage.getTokens().deviceToken }),
      idleTimeoutMs: config.eventStreamIdleTimeoutMs,
      signal,
      logError,
      // The stream has no replay.
      onOpen: () => dispatch(refreshStoreData()),
      onEvent: event => dispatch(applyServerEvent(event)),
    });
    apiClient.expireVerification(server);
    if (status === 401) {
      // An ordinary request reads the error body and handles the revocation.
      await dispatch(refreshStoreData());
    }
    return retryAfterMs;
  };
}

export function followEvents(server: PairedServer, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { config }) => {
    let attemptCount = 0;
    while (!signal.aborted && !selectIsRevoked(getState())) {
      const openedAtMs = Date.now();
      const retryAfterMs = (await dispatch(readEvents(server, signal))) ?? 0;
      const wasStable = Date.now() - openedAtMs > config.retryMaxDelayMs;
      attemptCount = wasStable ? 1 : attemptCount + 1;
      await sleep(Math.max(getBackoffDelayMs(attemptCount, config), retryAfterMs), signal);
    }
  };
}

/** The fallback behind the event stream. It also notices when a faulty printer has recovered. */
export function pollStoreData(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { config }) => {
    await sleep(config.catalogPollIntervalMs, signal);
    while (!signal.aborted) {
      await dispatch(refreshStoreData());
      // A ready printer is not probed, because it may accept only one connection at a time.
      if (['unreachable', 'paper_out', 'cover_open'].includes(selectPrinterState(getState()))) {
        await dispatch(probePrinter());
      }
      await sleep(config.catalogPollIntervalMs, signal);
    }
  };
}
