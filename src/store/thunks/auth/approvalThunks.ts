import { addListener } from '@reduxjs/toolkit';
import { getResult } from '../../../api/apiError';
import { authApi } from '../../../api/authApi';
import { UNTRACKED } from '../../../api/baseApi';
import { toApprovalRequest } from '../../../api/mappers';
import type { ApprovalSubject } from '../../../domain/auth/approvalSubject';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import {
  approvalEnded,
  approvalRequested,
  selectApprovalSubject,
} from '../../slices/approvalSlice';
import { selectIsManager } from '../../slices/authSlice';
import type { AppThunk } from '../../types';
import { verifyCredentials } from './authThunks';

const CANCELLED = createFailure('cancelled', 'This needs a manager’s approval.');

function sendApprovalRequest(
  subject: ApprovalSubject,
  pin?: string,
): AppThunk<Promise<Result<string>>> {
  return async dispatch => {
    const request = { ...toApprovalRequest(subject), pin };
    const result = await getResult(
      dispatch(authApi.endpoints.createApproval.initiate(request, UNTRACKED)),
    );
    return result.ok ? createSuccess(result.value.approvalId) : result;
  };
}

/** Resolves with an approval's id. Unless a manager is signed in, it waits for the PIN dialog. */
export function requestApproval(subject: ApprovalSubject): AppThunk<Promise<Result<string>>> {
  return (dispatch, getState) => {
    if (selectIsManager(getState())) {
      return dispatch(sendApprovalRequest(subject));
    }
    dispatch(approvalRequested(subject));
    return new Promise(resolve => {
      dispatch(
        addListener({
          predicate: () => selectApprovalSubject(getState()) !== subject,
          effect(action, { unsubscribe }) {
            unsubscribe();
            resolve(
              approvalEnded.match(action) && action.payload
                ? createSuccess(action.payload)
                : CANCELLED,
            );
          },
        }),
      );
    });
  };
}

/** Answers the dialog that asks for `subject`. After a failure, the dialog stays open. */
export function submitApprovalPin(
  subject: ApprovalSubject,
  pin: string,
): AppThunk<Promise<Result<string>>> {
  return async (dispatch, getState) => {
    const result = await dispatch(
      verifyCredentials(() => dispatch(sendApprovalRequest(subject, pin))),
    );
    if (result.ok && selectApprovalSubject(getState()) === subject) {
      dispatch(approvalEnded(result.value));
    }
    return result;
  };
}

/** Like `requestApproval`, for a screen. A signed-in manager needs no id, and so no server. */
export function requestScreenAccess(
  subject: ApprovalSubject,
): AppThunk<Promise<Result<string | undefined>>> {
  return async (dispatch, getState) =>
    selectIsManager(getState()) ? createSuccess(undefined) : dispatch(requestApproval(subject));
}
