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
import type { SerialQueue } from '../utils/createSerialQueue';
import type { Persistence } from './persistence/persistence';
import type { TokenStore } from './persistence/tokenStore';
import type { ProductCache } from './products/productCache';
import type { createRootReducer } from './rootReducer';

/** The per-store services that thunks, listeners and the base query receive. */
export interface ThunkExtra {
  adapters: DeviceAdapters;
  config: AppConfig;
  apiClient: ApiClient;
  tokenStore: TokenStore;
  persistence: Persistence;
  productCache: ProductCache;
  enqueuePrintJob: SerialQueue;
  enqueueHoldSync: SerialQueue;
  /** Aborts when the store is stopped. */
  stopSignal: AbortSignal;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, ThunkExtra, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
