import { baseApi, TAG_TYPES } from '../../../api/baseApi';
import type { ServerEvent } from '../../../api/schemas/events';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectIsRevoked } from '../../slices/pairingSlice';
import { stockChanged } from '../../slices/productsSlice';
import type { AppThunk } from '../../types';
import { sendAuditEvents } from '../register/auditThunks';
import { syncCatalog } from '../catalog/catalogThunks';
import { syncHolds } from '../heldOrders/holdSyncThunks';
import { applyCustomerChange } from '../customer/loyaltyThunks';

/** Refetches the data whose events may have been missed, and uploads the waiting holds and audit events. */
export function refreshStoreData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState()) || selectIsRevoked(getState())) {
      return;
    }
    dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
    await Promise.all([
      dispatch(syncCatalog()),
      dispatch(syncHolds()),
      dispatch(sendAuditEvents()),
    ]);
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
