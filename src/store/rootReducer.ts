import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { Persistence } from './persistence/persistence';
import {
  storedAuthSchema,
  storedCartsSchema,
  storedCatalogSchema,
  storedDisplaySettingsSchema,
  storedPairingSchema,
  storedPrinterSettingsSchema,
  storedRefundSchema,
  storedRegisterSchema,
} from './persistence/storedSchemas';
import { approvalReducer } from './slices/approvalSlice';
import { appReducer } from './slices/appSlice';
import { auditReducer } from './slices/auditSlice';
import { authReducer } from './slices/authSlice';
import { cartFeedbackReducer } from './slices/cartFeedbackSlice';
import { cartsReducer } from './slices/cartsSlice';
import { catalogReducer } from './slices/catalogSlice';
import { catalogSyncReducer } from './slices/catalogSyncSlice';
import { closingReducer } from './slices/closingSlice';
import { connectionReducer } from './slices/connectionSlice';
import { displaySettingsReducer } from './slices/displaySettingsSlice';
import { errorLogReducer } from './slices/errorLogSlice';
import { pairingReducer } from './slices/pairingSlice';
import { printerSettingsReducer } from './slices/printerSettingsSlice';
import { printerReducer } from './slices/printerSlice';
import { productsReducer } from './slices/productsSlice';
import { refundActivityReducer } from './slices/refundActivitySlice';
import { refundReducer } from './slices/refundSlice';
import { registerReducer } from './slices/registerSlice';
import { submissionReducer } from './slices/submissionSlice';

const PLAIN_REDUCERS = {
  api: baseApi.reducer,
  app: appReducer,
  approval: approvalReducer,
  // `auditStorage` stores this slice.
  audit: auditReducer,
  cartFeedback: cartFeedbackReducer,
  catalogSync: catalogSyncReducer,
  closing: closingReducer,
  connection: connectionReducer,
  errorLog: errorLogReducer,
  printer: printerReducer,
  refundActivity: refundActivityReducer,
  submission: submissionReducer,
  // The product cache stores this slice.
  products: productsReducer,
};

const STORED_REDUCERS = {
  auth: authReducer,
  carts: cartsReducer,
  catalog: catalogReducer,
  displaySettings: displaySettingsReducer,
  pairing: pairingReducer,
  printerSettings: printerSettingsReducer,
  refund: refundReducer,
  register: registerReducer,
};

type Reducers = typeof PLAIN_REDUCERS & typeof STORED_REDUCERS;
type State = { [Key in keyof Reducers]: ReturnType<Reducers[Key]> };

export type StoredSliceName = keyof typeof STORED_REDUCERS;

export function createRootReducer({ persistSlice }: Persistence): Reducer<State> {
  const { auth, carts, catalog, displaySettings, pairing, printerSettings, refund, register } =
    STORED_REDUCERS;
  return combineReducers({
    ...PLAIN_REDUCERS,
    auth: persistSlice('auth', auth, storedAuthSchema),
    carts: persistSlice('carts', carts, storedCartsSchema),
    catalog: persistSlice('catalog', catalog, storedCatalogSchema),
    displaySettings: persistSlice('displaySettings', displaySettings, storedDisplaySettingsSchema),
    pairing: persistSlice('pairing', pairing, storedPairingSchema),
    printerSettings: persistSlice('printerSettings', printerSettings, storedPrinterSettingsSchema),
    refund: persistSlice('refund', refund, storedRefundSchema),
    register: persistSlice('register', register, storedRegisterSchema),
  });
}
