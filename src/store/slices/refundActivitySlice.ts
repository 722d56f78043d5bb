import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrintOutcome } from './printerSlice';
import type { WriteActivity } from './submissionSlice';

/** What is in flight for the current refund. Not stored, so after a restart nothing is. */
interface RefundActivityState {
  activity: WriteActivity;
  /** The latest job that prints a recorded refund. Its `outcome` is null while it runs. */
  slipJob: { refundId: string; outcome: PrintOutcome | null } | null;
}

const initialState: RefundActivityState = { activity: 'idle', slipJob: null };

const refundActivitySlice = createSlice({
  name: 'refundActivity',
  initialState,
  reducers: {
    refundActivityChanged(state, { payload }: PayloadAction<WriteActivity>) {
      state.activity = payload;
    },
    slipJobChanged(state, { payload }: PayloadAction<RefundActivityState['slipJob']>) {
      state.slipJob = payload;
    },
  },
  selectors: {
    selectRefundActivity: state => state.activity,
    selectSlipJob: ({ slipJob }, refundId: string) =>
      slipJob?.refundId === refundId ? slipJob : null,
  },
});

export const refundActivityReducer = refundActivitySlice.reducer;
export const { refundActivityChanged, slipJobChanged } = refundActivitySlice.actions;
export const { selectRefundActivity, selectSlipJob } = refundActivitySlice.selectors;
