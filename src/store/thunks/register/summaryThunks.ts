import { getResult } from '../../../api/apiError';
import { UNCACHED } from '../../../api/baseApi';
import { registerSessionsApi } from '../../../api/registerSessionsApi';
import type { Cents } from '../../../domain/money/money';
import type { RegisterSummary } from '../../../domain/register/registerSession';
import type { Result } from '../../../utils/result';
import { selectRegisterSession } from '../../slices/registerSlice';
import type { AppThunk } from '../../types';

export function fetchRegisterSummary(id: string): AppThunk<Promise<Result<RegisterSummary>>> {
  const { getRegisterSummary } = registerSessionsApi.endpoints;
  return dispatch => getResult(dispatch(getRegisterSummary.initiate(id, UNCACHED)));
}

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
    const summary = await dispatch(fetchRegisterSummary(session.id));
    return summary.ok && amount > summary.value.expectedCash;
  };
}
