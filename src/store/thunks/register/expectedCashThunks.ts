import { getResult } from '../../../api/apiError';
import { UNCACHED } from '../../../api/baseApi';
import { registerSessionsApi } from '../../../api/registerSessionsApi';
import type { Cents } from '../../../domain/money/money';
import { createFailure } from '../../../utils/result';
import { selectRegisterSession } from '../../slices/registerSlice';
import type { AppThunk } from '../../types';

/**
 * Resolves with whether paying out `amount` exceeds the cash that the drawer should hold, or with
 * false if the server does not answer. Show the result only after a manager's approval: by trying
 * amounts, a cashier could otherwise find the expected cash.
 */
export function checkExceedsExpectedCash(amount: Cents): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const session = selectRegisterSession(getState());
    if (session === null) {
      return false;
    }
    const { getRegisterSummary } = registerSessionsApi.endpoints;
    const summary = await getResult(dispatch(getRegisterSummary.initiate(session.id, UNCACHED)));
    return summary.ok && amount > summary.value.expectedCash;
  };
}

export const PAYOUT_DECLINED = createFailure('cancelled', 'No cash was paid out.');
