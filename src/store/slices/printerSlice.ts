import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrintJobResult } from '../../printing/printJob';
import { storeDataCleared } from '../actions';

/** The result of a job, or why it was never sent. */
export interface PrintOutcome extends Omit<PrintJobResult, 'printerStatus'> {
  printerStatus:
    PrintJobResult['printerStatus'] | 'not_set_up' | 'storage_failed' | 'encoding_failed';
}

/** The last job for the receipt of the completed cart. `outcome` is null while it runs. */
interface ReceiptJob {
  saleId: string;
  outcome: PrintOutcome | null;
}

interface PrinterState {
  /** What the last job or probe found. */
  status: PrintJobResult['printerStatus'] | 'printing' | 'checking';
  receiptJob: ReceiptJob | null;
}

const initialState: PrinterState = { status: 'checking', receiptJob: null };

const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    printerStatusChanged(state, { payload }: PayloadAction<PrinterState['status']>) {
      state.status = payload;
    },
    receiptJobStarted(state, { payload }: PayloadAction<{ saleId: string }>) {
      state.receiptJob = { saleId: payload.saleId, outcome: null };
    },
    receiptJobFinished(state, { payload }: PayloadAction<ReceiptJob>) {
      if (state.receiptJob?.saleId === payload.saleId) {
        state.receiptJob = payload;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectLastPrinterStatus: state => state.status,
    /** Null when no job has run for `saleId` since launch. */
    selectReceiptJob: (state, saleId: string) =>
      state.receiptJob?.saleId === saleId ? state.receiptJob : null,
  },
});

export const printerReducer = printerSlice.reducer;
export const { printerStatusChanged, receiptJobStarted, receiptJobFinished } = printerSlice.actions;
export const { selectLastPrinterStatus, selectReceiptJob } = printerSlice.selectors;
