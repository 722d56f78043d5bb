import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { Persistence } from './persistence/persistence';
import { appReducer } from './slices/appSlice';
import { authReducer, authStateSchema } from './slices/authSlice';
import { cartFeedbackReducer } from './slices/cartFeedbackSlice';
import { cartsReducer, cartsStateSchema } from './slices/cartsSlice';
import { catalogReducer, catalogStateSchema } from './slices/catalogSlice';
import { catalogSyncReducer } from './slices/catalogSyncSlice';
import { closingReducer } from './slices/closingSlice';
import { connectionReducer } from './slices/connectionSlice';
import { pairingReducer, pairingStateSchema } from './slices/pairingSlice';
import { printerSettingsReducer, printerSettingsStateSchema } from './slices/printerSettingsSlice';
import { printerReducer } from './slices/printerSlice';
import { productsReducer } from './slices/productsSlice';
import { registerReducer, registerStateSchema } from './slices/registerSlice';
import { submissionReducer } from './slices/submissionSlice';

const PLAIN_REDUCERS = {
  api: baseApi.reducer,
  app: appReducer,
  cartFeedback: cartFeedbackReducer,
  catalogSync: catalogSyncReducer,
  closing: closingReducer,
  connection: connectionReducer,
  printer: printerReducer,
  submission: submissionReducer,
  // The product cache stores this slice, in shards.
  products: productsReducer,
};

const STORED_REDUCERS = {
  auth: authReducer,
  carts: cartsReducer,
  catalog: catalogReducer,
  pairing: pairingReducer,
  printerSettings: printerSettingsReducer,
  register: registerReducer,
};

type Reducers = typeof PLAIN_REDUCERS & typeof STORED_REDUCERS;
type State = { [Key in keyof Reducers]: ReturnType<Reducers[Key]> };

export type StoredSliceName = keyof typeof STORED_REDUCERS;

export function createRootReducer({ persistSlice }: Persistence): Reducer<State> {
  const { auth, carts, catalog, pairing, printerSettings, register } = STORED_REDUCERS;
  return combineReducers({
    ...PLAIN_REDUCERS,
    auth: persistSlice('auth', auth, authStateSchema),
    carts: persistSlice('carts', carts, cartsStateSchema),
    catalog: persistSlice('catalog', catalog, catalogStateSchema),
    pairing: persistSlice('pairing', pairing, pairingStateSchema),
    printerSettings: persistSlice('printerSettings', printerSettings, printerSettingsStateSchema),
    register: persistSlice('register', register, registerStateSchema),
  });
}
