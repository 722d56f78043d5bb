import type {
  EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { DeviceAdapters } from '../adapters/types';
import type { ApiClient } from '../api/apiClient';
import type { AppConfig } from '../config';
import type { LogError } from '../domain/diagnostics/errorLog';
import type { SerialQueue } from '../utils/createSerialQueue';
import type { AuditStorage } from './persistence/auditStorage';
import type { Persistence } from './persistence/persistence';
import type { TokenStorage } from './persistence/tokenStorage';
import type { ProductCache } from './products/productCache';
import type { createRootReducer } from './rootReducer';

/** The per-runtime services that thunks, listeners and the base query receive. */
export interface ThunkExtra {
  adapters: DeviceAdapters;
  config: AppConfig;
  apiClient: ApiClient;
  tokenStorage: TokenStorage;
  persistence: Persistence;
  auditStorage: AuditStorage;
  productCache: ProductCache;
  logError: LogError;
  enqueuePrintJob: SerialQueue;
  enqueueHoldSync: SerialQueue;
  /** Aborts when the runtime is stopped. */
  stopSignal: AbortSignal;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, ThunkExtra, UnknownAction>;
export type ReduxStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
