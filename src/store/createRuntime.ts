import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { DeviceAdapters } from '../adapters/types';
import { createApiClient } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import type { AppConfig } from '../config';
import type { LogError } from '../domain/diagnostics/errorLog';
import { createSerialQueue } from '../utils/createSerialQueue';
import { addAuditListeners } from './middleware/auditListeners';
import { addCartListeners } from './middleware/cartListeners';
import { addConnectionListeners } from './middleware/connectionListeners';
import { addErrorLogListeners } from './middleware/errorLogListeners';
import { addIdleLockListeners } from './middleware/idleLockListeners';
import { addPrinterListeners } from './middleware/printerListeners';
import { createAuditStorage } from './persistence/auditStorage';
import { createGuardedStorage } from './persistence/guardedStorage';
import { createPersistence } from './persistence/persistence';
import { createTokenStorage } from './persistence/tokenStorage';
import { createProductCache, type ProductCache } from './products/productCache';
import { createRootReducer } from './rootReducer';
import { approvalEnded } from './slices/approvalSlice';
import { writeHealthChanged } from './slices/appSlice';
import { auditEventsLoaded, selectQueuedEvents } from './slices/auditSlice';
import { errorLogged } from './slices/errorLogSlice';
import { selectServerPairing } from './slices/pairingSlice';
import { handleUnauthorized } from './thunks/auth/authThunks';
import { startApp } from './thunks/app/lifecycleThunks';
import type { AppDispatch, ReduxStore, RootState, ThunkExtra } from './types';

export interface Runtime {
  store: ReduxStore;
  productCache: ProductCache;
  /** Resolves when stored data is loaded, or has failed to load. */
  started: Promise<void>;
  /** Ends all background work. Nothing is sent or written afterwards. */
  stopRuntime(): void;
}

/** Creates one register's Redux store and services, and starts them. */
export function createRuntime(adapters: DeviceAdapters, config: AppConfig): Runtime {
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  const logError: LogError = (source, error) => store.dispatch(errorLogged(source, error));
  const storage = createGuardedStorage(adapters.storage, stopSignal, logError);
  const secureStorage = createGuardedStorage(adapters.secureStorage, stopSignal, logError);
  const tokenStorage = createTokenStorage(secureStorage, logError);
  const productCache = createProductCache({ storage, config, logError });
  const persistence = createPersistence(storage, logError, isHealthy =>
    store.dispatch(writeHealthChanged(isHealthy)),
  );
  const auditStorage = createAuditStorage({
    storage,
    getEvents: () => selectQueuedEvents(store.getState()),
    onLoad: events => store.dispatch(auditEventsLoaded(events)),
  });
  const apiClient = createApiClient({
    getServer: () => selectServerPairing(store.getState()),
    getTokens: tokenStorage.getTokens,
    onUnauthorized: error => store.dispatch(handleUnauthorized(error)),
    logError,
    timeoutMs: config.requestTimeoutMs,
    signal: stopSignal,
  });
  const extra: ThunkExtra = {
    adapters,
    config,
    apiClient,
    tokenStorage,
    persistence,
    auditStorage,
    productCache,
    logError,
    enqueuePrintJob: createSerialQueue(),
    enqueueHoldSync: createSerialQueue(),
    stopSignal,
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  addAuditListeners(listeners.startListening);
  addCartListeners(listeners.startListening);
  addConnectionListeners(listeners.startListening);
  addErrorLogListeners(listeners.startListening);
  addIdleLockListeners(listeners.startListening);
  addPrinterListeners(listeners.startListening);

  const store: ReduxStore = configureStore({
    reducer: createRootReducer(persistence),
    // Actions carry PINs and passwords.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Each of these checks takes over a second per action at 50,000 products.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, baseApi.middleware, productCache.middleware),
  });

  function stopRuntime(): void {
    stopController.abort();
    store.dispatch(approvalEnded(null));
    listeners.clearListeners();
    productCache.stop();
    store.dispatch(baseApi.util.resetApiState());
  }

  const started = persistence.load(store).then(failures => store.dispatch(startApp(failures)));
  return { store, productCache, started, stopRuntime };
}
