import { UNTRACKED } from '../../../api/baseApi';
import { registerSessionsApi } from '../../../api/registerSessionsApi';
import type { Cents } from '../../../domain/money/money';
import type { RegisterSession } from '../../../domain/register/registerSession';
import { createId } from '../../../utils/createId';
import type { Result } from '../../../utils/result';
import { selectIsOffline } from '../../slices/connectionSlice';
import {
  pendingSessionChanged,
  registerSessionReceived,
  selectPendingSessionId,
} from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { OFFLINE } from '../failures';
import { storeThenSend } from '../storeThenSend';

const { openRegisterSession } = registerSessionsApi.endpoints;

/** Opens the register. If an earlier request had opened it, the result has that request's float. */
export function openRegister(openingFloat: Cents): AppThunk<Promise<Result<RegisterSession>>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const pendingId = selectPendingSessionId(getState());
    const id = pendingId ?? createId();
    const result = await dispatch(
      storeThenSend({
        pendingAction: pendingSessionChanged(id),
        request: openRegisterSession.initiate({ id, openingFloat }, UNTRACKED),
        isResend: pendingId !== null,
        rollBack: () => dispatch(pendingSessionChanged(pendingId)),
      }),
    );
    if (!result.ok) {
      return result;
    }
    dispatch(registerSessionReceived(result.value));
    // The reused id named a register session that has since been closed.
    const isStaleId = pendingId !== null && result.value.status === 'closed';
    return isStaleId ? dispatch(openRegister(openingFloat)) : result;
  };
}
