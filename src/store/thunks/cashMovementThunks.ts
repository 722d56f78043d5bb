import { getResult } from '../../api/apiError';
import { UNTRACKED } from '../../api/baseApi';
import { cashMovementsApi } from '../../api/cashMovementsApi';
import {
  cashMovementRequestSchema,
  requiresManager,
  type CashMovement,
  type CashMovementRequest,
} from '../../domain/register/cashMovement';
import { createId } from '../../utils/createId';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { selectCashier } from '../slices/authSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import type { PrintOutcome } from '../slices/printerSlice';
import {
  pendingMovementCleared,
  movementSubmitted,
  registerClosed,
  selectPendingMovement,
  selectRegisterSession,
} from '../slices/registerSlice';
import type { AppThunk } from '../types';
import { requestApproval } from './authThunks';
import { OFFLINE, REGISTER_NOT_OPEN, STORAGE_FAILED } from './failures';
import { pulseDrawer } from './printThunks';

const MOVEMENT_PENDING = createFailure(
  'unconfirmed_movement',
  'The last cash movement is not confirmed. Try it again first.',
);
const NO_PENDING_MOVEMENT = createFailure(
  'no_pending_movement',
  'That movement is already recorded.',
);

export type CashMovementInput = Pick<CashMovementRequest, 'type' | 'amount' | 'reason'>;

export interface RecordedMovement {
  movement: CashMovement;
  /** Resolves when the drawer pulse has been sent, or has failed. */
  drawerOutcome: Promise<Pick<PrintOutcome, 'isDrawerPulseSent'>>;
}

/** Sends the pending movement under its stored id. It stays pending while its outcome is unknown. */
export function sendPendingMovement(): AppThunk<Promise<Result<RecordedMovement>>> {
  return async (dispatch, getState, { persistence }) => {
    const pending = selectPendingMovement(getState());
    if (pending === null) {
      return NO_PENDING_MOVEMENT;
    }
    const result = await getResult(
      dispatch(cashMovementsApi.endpoints.saveCashMovement.initiate(pending, UNTRACKED)),
    );
    if (!result.ok && result.error.outcome !== 'rejected') {
      return result;
    }
    if (selectPendingMovement(getState())?.id !== pending.id) {
      return NO_PENDING_MOVEMENT;
    }
    dispatch(pendingMovementCleared());
    if (!result.ok) {
      if (result.error.code === 'register_closed') {
        dispatch(registerClosed({ registerSessionId: pending.request.registerSessionId }));
      }
      return result;
    }
    // Stored as settled first, so that a crash cannot open the drawer twice.
    const drawerOutcome = (await persistence.save())
      ? dispatch(pulseDrawer())
      : Promise.resolve({ isDrawerPulseSent: false });
    return createSuccess({ movement: result.value, drawerOutcome });
  };
}

/** Records a movement and opens the drawer. `pin` is a manager's, unless one is signed in. */
export function recordCashMovement(
  input: CashMovementInput,
  pin?: string,
): AppThunk<Promise<Result<RecordedMovement>>> {
  return async (dispatch, getState, { persistence }) => {
    const cashierId = selectCashier(getState())?.id;
    const registerSessionId = selectRegisterSession(getState())?.id;
    if (cashierId === undefined || registerSessionId === undefined) {
      return REGISTER_NOT_OPEN;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const request = cashMovementRequestSchema.safeParse({ ...input, cashierId, registerSessionId });
    if (!request.success) {
      return createFailure('invalid_movement', 'Enter an amount and a short reason.');
    }

    const id = createId();
    const approval = requiresManager(input.type)
      ? await dispatch(requestApproval({ approvalType: 'cash_movement', movementId: id, pin }))
      : createSuccess(null);
    if (!approval.ok) {
      return approval;
    }
    if (selectPendingMovement(getState()) !== null) {
      return MOVEMENT_PENDING;
    }
    dispatch(
      movementSubmitted({
        id,
        request: { ...request.data, approvalId: approval.value?.approvalId },
      }),
    );
    // Stored before it is sent, so that a retry after a crash reuses the id.
    if (!(await persistence.save())) {
      dispatch(pendingMovementCleared());
      // The failed write may be another slice's, in which case the movement is still in storage.
      await persistence.save();
      return STORAGE_FAILED;
    }
    return dispatch(sendPendingMovement());
  };
}
