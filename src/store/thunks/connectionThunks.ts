import { getResult, type ApiError } from '../../api/apiError';
import { baseApi, TAG_TYPES, UNTRACKED } from '../../api/baseApi';
import { pairingApi } from '../../api/pairingApi';
import type { ServerEvent } from '../../api/schemas/events';
import type { HealthResponse } from '../../api/schemas/pairing';
import type { ServerAddress } from '../../domain/setup/networkAddress';
import type { Result } from '../../utils/result';
import { selectIsOffline } from '../slices/connectionSlice';
import { selectIsRevoked } from '../slices/pairingSlice';
import { stockChanged } from '../slices/productsSlice';
import type { AppThunk } from '../types';
import { syncCatalog } from './catalogThunks';
import { syncHolds } from './holdSyncThunks';
import { applyCustomerChange } from './loyaltyThunks';

export function checkHealth(
  address: ServerAddress,
): AppThunk<Promise<Result<HealthResponse, ApiError>>> {
  return (dispatch, _getState, { config }) => {
    const options = { address, timeoutMs: config.healthTimeoutMs };
    return getResult(dispatch(pairingApi.endpoints.checkHealth.initiate(options, UNTRACKED)));
  };
}

/** Refetches the data whose events may have been missed, and uploads the waiting holds. */
export function refreshStoreData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState()) || selectIsRevoked(getState())) {
      return;
    }
    dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
    await Promise.all([dispatch(syncCatalog()), dispatch(syncHolds())]);
  };
}

export function applyServerEvent(serverEvent: ServerEvent): AppThunk {
  return dispatch => {
    switch (serverEvent.event) {
      case 'stock':
        dispatch(stockChanged(serverEvent.data));
        break;
      case 'customer':
        dispatch(applyCustomerChange(serverEvent.data));
        break;
      case 'catalog':
        dispatch(syncCatalog());
        break;
      case 'held-carts':
        dispatch(baseApi.util.invalidateTags(['HeldCarts']));
        break;
      case 'heartbeat':
        break;
    }
  };
}
