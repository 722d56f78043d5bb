import type { UnknownAction } from '@reduxjs/toolkit';
import { getResult, type ApiError } from '../../api/apiError';
import { getBackoffDelayMs } from '../../api/baseApi';
import type { ServerErrorCode } from '../../utils/errorCodes';
import type { Failure, Result } from '../../utils/result';
import { sleep } from '../../utils/sleep';
import type { AppThunk } from '../types';
import { NOT_STORED } from './failures';

/** `rejected` means that no try took effect. After `unknown`, one may have, or still may. */
export type WriteResult<Value> =
  | { ok: true; status: 'accepted'; value: Value }
  | { ok: false; status: 'not_stored'; error: Failure }
  | { ok: false; status: 'rejected' | 'unknown'; error: ApiError };

export interface Write<Value> {
  /** An endpoint's `initiate`, which is dispatched once for each try. */
  request: AppThunk<{ unwrap(): Promise<Value> }>;
  /** Whether an earlier call may have reached the server with the same id. */
  isResend?: boolean;
  /** The errors that the server gives only when no earlier try of this write took effect. */
  rejectionCodes?: readonly ServerErrorCode[];
  /** When set, only an error that echoes it is a rejection. */
  attemptId?: string;
  /** Reads the write's record from the server, when a repeated try gets any other 4xx. */
  findRecord?: AppThunk<Promise<Result<Value | undefined>>>;
  /** Defaults to true. */
  shouldRetry?: boolean;
  /** Undoes the pending state, after `not_stored` or `rejected`. */
  rollBack?(error: Failure): void;
}

function isWriteRejected(write: Write<unknown>, error: ApiError, isFirstTry: boolean): boolean {
  if (write.attemptId !== undefined) {
    return error.outcome === 'rejected' && error.attemptId === write.attemptId;
  }
  const isStated = write.rejectionCodes?.some(code => code === error.code) ?? false;
  return error.outcome !== 'unknown' && (isFirstTry || isStated);
}

/**
 * Ends a write whose last try got a 4xx that says nothing about the earlier tries: a proxy may have
 * sent it. `error.outcome` still describes that last try.
 */
function resolveRefusedWrite<Value>(
  { findRecord }: Write<Value>,
  error: ApiError,
): AppThunk<Promise<WriteResult<Value>>> {
  return async dispatch => {
    const record = findRecord && (await dispatch(findRecord));
    if (record?.ok && record.value !== undefined) {
      return { ok: true, status: 'accepted', value: record.value };
    }
    const message = `Still not confirmed. The store server said: ${error.message}`;
    return { ok: false, status: 'unknown', error: { ...error, message } };
  };
}

/** Sends one try. One that the server only postponed with Retry-After is repeated until `deadline`. */
function sendTry<Value>(
  { request }: Write<Value>,
  deadline: number,
): AppThunk<Promise<Result<Value, ApiError>>> {
  return async (dispatch, _getState, { stopSignal }) => {
    for (;;) {
      const result = await getResult(dispatch(request));
      const delayMs =
        !result.ok && result.error.outcome === 'deferred' && result.error.retryAfterMs;
      if (!delayMs || performance.now() + delayMs >= deadline || stopSignal.aborted) {
        return result;
      }
      await sleep(delayMs, stopSignal);
    }
  };
}

/** Sends a write whose pending state is already stored, retrying for `retryWindowMs`. */
export function sendWrite<Value>(write: Write<Value>): AppThunk<Promise<WriteResult<Value>>> {
  return async (dispatch, _getState, { config, stopSignal }) => {
    const deadline = performance.now() + (write.shouldRetry === false ? 0 : config.retryWindowMs);
    for (let tryCount = 1; ; tryCount++) {
      const result = await dispatch(sendTry(write, deadline));
      if (result.ok) {
        return { ...result, status: 'accepted' };
      }
      if (isWriteRejected(write, result.error, tryCount === 1 && !write.isResend)) {
        write.rollBack?.(result.error);
        return { ...result, status: 'rejected' };
      }
      if (result.error.outcome === 'rejected') {
        return dispatch(resolveRefusedWrite(write, result.error));
      }
      const { outcome, retryAfterMs = 0 } = result.error;
      if (
        outcome !== 'unknown' ||
        performance.now() + retryAfterMs >= deadline ||
        stopSignal.aborted
      ) {
        return { ...result, status: 'unknown' };
      }
      await sleep(Math.max(getBackoffDelayMs(tryCount, config), retryAfterMs), stopSignal);
    }
  };
}

/**
 * Applies `pendingAction`, and sends `write` only once the state is in storage, so that after a
 * crash the device knows of every request that the server may have.
 */
export function storeThenSend<Value>(
  write: Write<Value> & { pendingAction?: UnknownAction },
): AppThunk<Promise<WriteResult<Value>>> {
  return async (dispatch, _getState, { persistence }) => {
    if (write.pendingAction) {
      dispatch(write.pendingAction);
    }
    if (await persistence.save()) {
      return dispatch(sendWrite(write));
    }
    write.rollBack?.(NOT_STORED);
    // The failed write may be another slice's, in which case storage has the pending state.
    await persistence.save();
    return { ok: false, status: 'not_stored', error: NOT_STORED };
  };
}
