import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cents } from '../../domain/money/money';
import type { CashCount } from '../../domain/register/cashCount';
import { storeDataCleared } from '../actions';
import { signedIn } from './authSlice';
import { registerSessionReceived } from './registerSlice';

export interface ClosingResult {
  /** What the cashier counted. */
  enteredCash: Cents;
  /** The count that the server has. Null when it closed the register without one. */
  recordedCash: Cents | null;
}

interface CountDraft {
  registerSessionId: string;
  count: CashCount;
}

interface ClosingState {
  /** The count on Close register. It outlives that screen only when the sign-in expires. */
  draft: CountDraft | null;
  /** Closing signs the cashier out, so Sign-in reports how it ended. */
  result: ClosingResult | null;
  /** True during the print job that follows a close. */
  isReportPrinting: boolean;
}

const initialState: ClosingState = { draft: null, result: null, isReportPrinting: false };

const closingSlice = createSlice({
  name: 'closing',
  initialState,
  reducers: {
    countDraftChanged(state, { payload }: PayloadAction<CountDraft | null>) {
      state.draft = payload;
    },
    closingFinished(state, { payload }: PayloadAction<ClosingResult>) {
      state.draft = null;
      state.result = payload;
    },
    reportPrintingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isReportPrinting = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, state => {
      state.result = null;
    });
    builder.addCase(registerSessionReceived, state => {
      state.draft = null;
      state.result = null;
    });
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectCountDraft: state => state.draft,
    selectClosingResult: state => state.result,
    selectIsReportPrinting: state => state.isReportPrinting,
  },
});

export const closingReducer = closingSlice.reducer;
export const { countDraftChanged, closingFinished, reportPrintingChanged } = closingSlice.actions;
export const { selectCountDraft, selectClosingResult, selectIsReportPrinting } =
  closingSlice.selectors;
