import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CashMovementRequest } from '../../api/schemas/cashMovements';
import type { Cents } from '../../domain/money/money';
import type { RegisterSession } from '../../domain/register/registerSession';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { storeDataCleared } from '../actions';
import { signedIn } from './authSlice';

export interface PendingMovement {
  id: string;
  request: CashMovementRequest;
}

/** Bounds the stored size when nobody prints or dismisses them. */
const MAX_CLOSING_REPORT_COUNT = 20;

export interface ClosingReport {
  registerSessionId: string;
  openedAt: string;
  /** Null until the server has delivered it. */
  report: ShiftReport | null;
  /** Stored before a print job starts, and withdrawn if none of the report was sent. */
  mayHavePrinted?: boolean;
}

interface RegisterState {
  /** This device's open register session. */
  session: RegisterSession | null;
  /** The id of an open request without a known outcome. Retries reuse it. */
  pendingSessionId: string | null;
  /** The register session whose close request may have reached the server, or may still. */
  closingSessionId: string | null;
  /** The float of the last register session that was opened, which Open register offers. */
  lastOpeningFloat?: Cents;
  /** Newest first. Each is stored before its close is sent, and kept until printed or dismissed. */
  closingReports: ClosingReport[];
  /** A cash movement without a known outcome. */
  pendingMovement: PendingMovement | null;
}

const initialState: RegisterState = {
  session: null,
  pendingSessionId: null,
  closingSessionId: null,
  closingReports: [],
  pendingMovement: null,
};

function omitReport(reports: ClosingReport[], id: string | undefined): ClosingReport[] {
  return reports.filter(({ registerSessionId }) => registerSessionId !== id);
}

const registerSlice = createSlice({
  name: 'register',
  initialState,
  reducers: {
    pendingSessionChanged(state, { payload }: PayloadAction<string | null>) {
      state.pendingSessionId = payload;
    },
    registerSessionReceived(state, { payload }: PayloadAction<RegisterSession>) {
      state.session = payload.status === 'open' ? payload : null;
      state.lastOpeningFloat = payload.openingFloat;
      state.pendingSessionId = null;
    },
    closingSessionChanged(state, { payload }: PayloadAction<string | null>) {
      state.closingSessionId = payload;
    },
    registerClosed(state, { payload }: PayloadAction<{ registerSessionId: string }>) {
      if (state.session?.id === payload.registerSessionId) {
        state.session = null;
        state.pendingSessionId = null;
      }
    },
    closingReportSaved(state, { payload }: PayloadAction<ClosingReport>) {
      const others = omitReport(state.closingReports, payload.registerSessionId);
      state.closingReports = [payload, ...others].slice(0, MAX_CLOSING_REPORT_COUNT);
    },
    closingReportPrintChanged(
      state,
      { payload }: PayloadAction<Pick<ClosingReport, 'registerSessionId' | 'mayHavePrinted'>>,
    ) {
      const report = state.closingReports.find(
        ({ registerSessionId }) => registerSessionId === payload.registerSessionId,
      );
      if (report) {
        report.mayHavePrinted = payload.mayHavePrinted;
      }
    },
    closingReportRemoved(state, { payload }: PayloadAction<{ registerSessionId: string }>) {
      state.closingReports = omitReport(state.closingReports, payload.registerSessionId);
    },
    movementSubmitted(state, { payload }: PayloadAction<PendingMovement>) {
      state.pendingMovement = payload;
    },
    pendingMovementCleared(state, { payload }: PayloadAction<PendingMovement>) {
      if (state.pendingMovement?.id === payload.id) {
        state.pendingMovement = null;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (state, { payload }) => {
      state.session = payload.registerSession ?? null;
      state.lastOpeningFloat = state.session?.openingFloat ?? state.lastOpeningFloat;
    });
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectRegisterSession: state => state.session,
    selectLastOpeningFloat: state => state.lastOpeningFloat,
    selectPendingSessionId: state => state.pendingSessionId,
    selectIsCloseUnconfirmed: state => state.session?.id === state.closingSessionId,
    /** The reports of the register sessions that have ended. */
    selectUnprintedReports: createSelector(
      [(state: RegisterState) => state.closingReports, (state: RegisterState) => state.session?.id],
      omitReport,
    ),
    selectPendingMovement: state => state.pendingMovement,
  },
});

export const registerReducer = registerSlice.reducer;
export const {
  pendingSessionChanged,
  registerSessionReceived,
  closingSessionChanged,
  registerClosed,
  closingReportSaved,
  closingReportPrintChanged,
  closingReportRemoved,
  movementSubmitted,
  pendingMovementCleared,
} = registerSlice.actions;
export const {
  selectRegisterSession,
  selectLastOpeningFloat,
  selectPendingSessionId,
  selectIsCloseUnconfirmed,
  selectUnprintedReports,
  selectPendingMovement,
} = registerSlice.selectors;
