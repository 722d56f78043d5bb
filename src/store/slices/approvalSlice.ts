import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ApprovalSubject } from '../../domain/auth/approvalSubject';
import { deviceRevoked } from '../actions';
import { registerLocked, sessionExpired } from './authSlice';

/** `subject` is set while the dialog waits for a manager's PIN. */
const initialState: { subject: ApprovalSubject | null } = { subject: null };

const approvalSlice = createSlice({
  name: 'approval',
  initialState,
  reducers: {
    approvalRequested: (_state, { payload }: PayloadAction<ApprovalSubject>) => ({
      subject: payload,
    }),
    /** The payload is the approval's id, or null if the cashier cancelled. */
    approvalEnded: (_state, _action: PayloadAction<string | null>) => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(sessionExpired, registerLocked, deviceRevoked), () => initialState);
  },
  selectors: { selectApprovalSubject: state => state.subject },
});

export const approvalReducer = approvalSlice.reducer;
export const { approvalRequested, approvalEnded } = approvalSlice.actions;
export const { selectApprovalSubject } = approvalSlice.selectors;
