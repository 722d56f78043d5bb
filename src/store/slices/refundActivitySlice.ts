import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrintOutcome } from './printerSlice';

/** What is in flight for the current refund. Not stored, so after a restart nothing is. */
interface RefundActivityState {
  request: 'sending' | 'resending' | 'cancelling' | null;
  /** The latest job that prints a recorded refund. Its `outcome` is null while it runs. */
  slipJob: { refundId: string; outcome: PrintOutcome | null } | null;
}

const initialState: RefundActivityState = { request: null, slipJob: null };

const refundActivitySlice = createSlice({
  name: 'refundActivity',
  initialState,
  reducers: {
    refundRequestChanged(state, { payload }: PayloadAction<RefundActivityState['request']>) {
      state.request = payload;
    },
    slipJobChanged(state, { payload }: PayloadAction<RefundActivityState['slipJob']>) {
      state.slipJob = payload;
    },
  },
  selectors: {
    selectRefundRequest: state => state.request,
    selectSlipJob: ({ slipJob }, refundId: string) =>
      slipJob?.refundId === refundId ? slipJob : null,
  },
});

export const refundActivityReducer = refundActivitySlice.reducer;
export const { refundRequestChanged, slipJobChanged } = refundActivitySlice.actions;
export const { selectRefundRequest, selectSlipJob } = refundActivitySlice.selectors;
