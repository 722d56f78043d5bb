import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { storeDataCleared } from '../actions';
import { signedIn } from './authSlice';
import type { PrintOutcome } from './printerSlice';

type ClosingResult = 'closed' | 'report_missing';

interface UnprintedReport {
  report: ShiftReport;
  printerStatus: PrintOutcome['printerStatus'];
}

/** Closing signs the cashier out, so Sign-in reports how it ended. */
interface ClosingState {
  /** Kept until the next sign-in. */
  result: ClosingResult | null;
  /** Kept until it is printed or dismissed. */
  unprintedReport: UnprintedReport | null;
}

const initialState: ClosingState = { result: null, unprintedReport: null };

const closingSlice = createSlice({
  name: 'closing',
  initialState,
  reducers: {
    closingFinished(state, { payload }: PayloadAction<ClosingResult>) {
      state.result = payload;
    },
    unprintedReportChanged(state, { payload }: PayloadAction<UnprintedReport | null>) {
      state.unprintedReport = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, state => {
      state.result = null;
    });
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectClosingResult: state => state.result,
    selectUnprintedReport: state => state.unprintedReport,
  },
});

export const closingReducer = closingSlice.reducer;
export const { closingFinished, unprintedReportChanged } = closingSlice.actions;
export const { selectClosingResult, selectUnprintedReport } = closingSlice.selectors;
