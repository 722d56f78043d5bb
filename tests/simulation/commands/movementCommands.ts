import { getResult } from '../../../src/api/apiError';
import { UNCACHED } from '../../../src/api/baseApi';
import { cashMovementsApi } from '../../../src/api/cashMovementsApi';
import {
  selectPendingMovement,
  selectRegisterSession,
} from '../../../src/store/slices/registerSlice';
import {
  submitCashMovement,
  resendMovement,
} from '../../../src/store/thunks/register/cashMovementThunks';
import type { Result } from '../../../src/utils/result';
import { approveAsManager } from '../../support/registerActions';
import type { Movement } from '../ledger';
import type { Command } from '../scenario';
import type { Context } from './context';
import { isRejectedWrite } from './isRejectedWrite';

function recordOutcome(movement: Movement, result: Result<unknown>): void {
  if (result.ok) {
    movement.outcome = 'recorded';
  } else if (isRejectedWrite(result)) {
    movement.outcome = 'declined';
  }
}

export async function moveCash(
  { app, register }: Context,
  { direction, amount }: Command<'move_cash'>,
): Promise<void> {
  const movement: Movement = {
    reason: `Movement ${register.ledger.movements.length + 1}`,
    registerSessionId: selectRegisterSession(app.getState())?.id ?? '',
    cashDelta: direction === 'cash_in' ? amount : -amount,
    outcome: 'unknown',
  };
  register.ledger.movements.push(movement);
  register.lastMovement = movement;
  const input = { type: direction, amount, reason: movement.reason };
  recordOutcome(movement, await app.dispatchAsync(approveAsManager(submitCashMovement(input))));
}

/** Looks for `movement` in Cash drawer, as a cashier does who saw no result and no Try again. */
async function lookUpMovement({ app }: Context, movement: Movement): Promise<void> {
  const { listCashMovements } = cashMovementsApi.endpoints;
  const query = listCashMovements.initiate(movement.registerSessionId, UNCACHED);
  const list = await app.dispatchAsync(dispatch => getResult(dispatch(query)));
  if (list.ok && list.value) {
    const isListed = list.value.movements.some(({ reason }) => reason === movement.reason);
    movement.outcome = isListed ? 'recorded' : 'declined';
  }
}

/** Takes one action on a movement without a known outcome, and returns whether there was one. */
export async function resolveMovement(context: Context): Promise<boolean> {
  const { app, register } = context;
  const reason = selectPendingMovement(app.getState())?.request.reason;
  const pendingMovement = register.ledger.movements.find(movement => movement.reason === reason);
  if (pendingMovement) {
    recordOutcome(pendingMovement, await app.dispatchAsync(resendMovement()));
    return true;
  }
  if (register.lastMovement?.outcome === 'unknown') {
    await lookUpMovement(context, register.lastMovement);
    return true;
  }
  return false;
}
