import { getResult } from '../../../api/apiError';
import { UNCACHED, UNTRACKED } from '../../../api/baseApi';
import { cashMovementsApi } from '../../../api/cashMovementsApi';
import type { Cents } from '../../../domain/money/money';
import type { Delivery } from '../../../domain/receipt/delivery';
import {
  requiresManager,
  type CashMovement,
  type CashMovementInput,
} from '../../../domain/register/cashMovement';
import { createId } from '../../../utils/createId';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { selectWriteOrigin } from '../../selectors/registerSelectors';
import { selectIsOffline } from '../../slices/connectionSlice';
import {
  movementSubmitted,
  pendingMovementCleared,
  registerClosed,
  selectPendingMovement,
  type PendingMovement,
} from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { requestApproval } from '../auth/approvalThunks';
import { OFFLINE, PAYOUT_DECLINED, REGISTER_NOT_OPEN } from '../failures';
import { pulseDrawer } from '../printing/printThunks';
import { sendWrite, storeThenSend, type Write, type WriteResult } from '../storeThenSend';

const MOVEMENT_PENDING = createFailure(
  'unconfirmed_movement',
  'The last cash movement is not confirmed. Try it again first.',
);
const NO_PENDING_MOVEMENT = createFailure(
  'no_pending_movement',
  'That movement is already recorded.',
);

export interface RecordedMovement {
  movement: CashMovement;
  /** Resolves when the drawer pulse has been sent, or has failed. */
  drawerPulse: Promise<Delivery>;
}

function findMovement({
  id,
  request,
}: PendingMovement): AppThunk<Promise<Result<CashMovement | undefined>>> {
  return async dispatch => {
    const { listCashMovements } = cashMovementsApi.endpoints;
    const list = await getResult(
      dispatch(listCashMovements.initiate(request.registerSessionId, UNCACHED)),
    );
    return list.ok
      ? createSuccess(list.value.movements.find(movement => movement.id === id))
      : list;
  };
}

function sendMovement(
  pending: PendingMovement,
  isResend: boolean,
): AppThunk<Promise<Result<never> | WriteResult<RecordedMovement>>> {
  return async (dispatch, getState, { persistence }) => {
    const write: Write<CashMovement> = {
      request: cashMovementsApi.endpoints.saveCashMovement.initiate(pending, UNTRACKED),
      isResend,
      rejectionCodes: ['approval_required', 'register_closed', 'unknown_cashier', 'invalid_amount'],
      findRecord: findMovement(pending),
      rollBack: () => dispatch(pendingMovementCleared(pending)),
    };
    const result = await dispatch(
      isResend
        ? sendWrite(write)
        : storeThenSend({ ...write, pendingAction: movementSubmitted(pending) }),
    );
    if (!result.ok) {
      if (result.error.code === 'register_closed') {
        dispatch(registerClosed({ registerSessionId: pending.request.registerSessionId }));
      }
      return result;
    }
    if (selectPendingMovement(getState())?.id !== pending.id) {
      return NO_PENDING_MOVEMENT;
    }
    dispatch(pendingMovementCleared(pending));
    // Stored first, so that a crash cannot open the drawer twice.
    const drawerPulse = (await persistence.save())
      ? dispatch(pulseDrawer())
      : Promise.resolve<Delivery>('not_sent');
    return { ...result, value: { movement: result.value, drawerPulse } };
  };
}

/** Resends the pending movement under its stored id. It stays pending while its outcome is unknown. */
export function resendMovement(): AppThunk<Promise<Result<RecordedMovement>>> {
  return async (dispatch, getState) => {
    const pending = selectPendingMovement(getState());
    return pending === null ? NO_PENDING_MOVEMENT : dispatch(sendMovement(pending, true));
  };
}

/**
 * Drops a pending movement that the server keeps refusing, unless the server lists it. Only the
 * cashier decides this, because a delayed request could still record it.
 */
export function discardPendingMovement(): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const pending = selectPendingMovement(getState());
    if (pending === null) {
      return NO_PENDING_MOVEMENT;
    }
    const record = await dispatch(findMovement(pending));
    if (!record.ok) {
      return record;
    }
    dispatch(pendingMovementCleared(pending));
    await persistence.save();
    return record.value === undefined ? SUCCESS : NO_PENDING_MOVEMENT;
  };
}

/**
 * Records a movement and opens the drawer, after a manager's approval if its type needs one. An
 * approved Cash out then waits for `confirmPayout`.
 */
export function submitCashMovement(
  input: CashMovementInput,
  confirmPayout?: (amount: Cents) => Promise<boolean>,
): ReturnType<typeof sendMovement> {
  return async (dispatch, getState) => {
    const origin = selectWriteOrigin(getState());
    if (origin === null) {
      return REGISTER_NOT_OPEN;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const id = createId();
    const approval = requiresManager(input.type)
      ? await dispatch(requestApproval({ type: 'cash_movement', movementId: id, movement: input }))
      : createSuccess(undefined);
    if (!approval.ok) {
      return approval;
    }
    if (input.type === 'cash_out' && confirmPayout && !(await confirmPayout(input.amount))) {
      return PAYOUT_DECLINED;
    }
    const request = { ...input, ...origin, approvalId: approval.value };
    return selectPendingMovement(getState()) === null
      ? dispatch(sendMovement({ id, request }, false))
      : MOVEMENT_PENDING;
  };
}
