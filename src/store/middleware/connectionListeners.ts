import { baseApi, TAG_TYPES } from '../../api/baseApi';
import { selectCanRunTimers } from '../slices/appSlice';
import { signedIn } from '../slices/authSlice';
import { selectCatalogSyncedAt, syncTimeRecorded } from '../slices/catalogSlice';
import { catalogSynced, selectHasCatalogWriteFailed } from '../slices/catalogSyncSlice';
import { selectConnectionValue } from '../slices/connectionSlice';
import { selectServerPairing, type ServerPairing } from '../slices/pairingSlice';
import { registerSessionReceived } from '../slices/registerSlice';
import { followEvents, monitorHealth, pollStoreData } from '../thunks/app/connectionLoops';
import { refreshStoreData } from '../thunks/app/connectionThunks';
import { syncFullCatalog } from '../thunks/catalog/catalogThunks';
import { syncHolds } from '../thunks/heldOrders/holdSyncThunks';
import type { RootState, StartAppListening } from '../types';

/** The server to stay in contact with, if any. */
function selectMonitoredServer(state: RootState): ServerPairing | null {
  return selectCanRunTimers(state) ? selectServerPairing(state) : null;
}

export function addConnectionListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectMonitoredServer(state) !== selectMonitoredServer(previousState),
    effect: async (_action, { dispatch, getState, cancelActiveListeners, signal }) => {
      cancelActiveListeners();
      const server = selectMonitoredServer(getState());
      if (server !== null) {
        await Promise.all([
          dispatch(monitorHealth(server, signal)),
          dispatch(followEvents(server, signal)),
          dispatch(pollStoreData(signal)),
        ]);
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectConnectionValue(state) === 'online' &&
      selectConnectionValue(previousState) !== 'online',
    effect: (_action, { dispatch }) => dispatch(refreshStoreData()),
  });

  // Requests that need a cashier have been failing or waiting since the last sign-in ended.
  startListening({
    actionCreator: signedIn,
    effect: async (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
      await dispatch(syncHolds());
    },
  });

  // A server that was restored from a backup may still accept the stored cursor.
  startListening({
    actionCreator: registerSessionReceived,
    effect: (_action, { dispatch }) => dispatch(syncFullCatalog()),
  });

  startListening({
    actionCreator: catalogSynced,
    effect: async (_action, { dispatch, getState, extra: { productCache } }) => {
      const { signal } = productCache.getSession();
      const syncedAt = new Date().toISOString();
      // A launch takes a stored `syncedAt` to mean that the stored catalog is complete.
      if (selectCatalogSyncedAt(getState()) === null) {
        await productCache.flush();
        if (selectHasCatalogWriteFailed(getState())) {
          return;
        }
      }
      if (!signal.aborted) {
        dispatch(syncTimeRecorded(syncedAt));
      }
    },
  });
}
