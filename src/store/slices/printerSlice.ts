import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrintJobResult } from '../../printing/printJob';
import { storeDataCleared } from '../actions';
import { printerSettingsSaved } from './printerSettingsSlice';

/** The result of a job, or why it was never sent. */
export interface PrintOutcome extends Omit<PrintJobResult, 'printerStatus'> {
  printerStatus:
    PrintJobResult['printerStatus'] | 'not_set_up' | 'storage_failed' | 'encoding_failed';
}

/** The last job for the receipt of the completed cart. `outcome` is null while it runs. */
interface ReceiptJob {
  saleId: string;
  /** False for a job that only opens the drawer. */
  hasReceipt: boolean;
  outcome: PrintOutcome | null;
}

interface PrinterState {
  /** What the last job or probe found. */
  status: PrintJobResult['printerStatus'] | 'printing' | 'checking';
  /** The last printer that answered a status query, since launch or the last change of settings. */
  answeringAddress: string | null;
  receiptJob: ReceiptJob | null;
}

const initialState: PrinterState = { status: 'checking', answeringAddress: null, receiptJob: null };

const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    printerStatusChanged(state, { payload }: PayloadAction<PrinterState['status']>) {
      state.status = payload;
    },
    printerAnswered(state, { payload }: PayloadAction<{ address: string }>) {
      state.answeringAddress = payload.address;
    },
    receiptJobStarted(state, { payload }: PayloadAction<Omit<ReceiptJob, 'outcome'>>) {
      state.receiptJob = { ...payload, outcome: null };
    },
    receiptJobFinished(state, { payload }: PayloadAction<Omit<ReceiptJob, 'hasReceipt'>>) {
      if (state.receiptJob?.saleId === payload.saleId) {
        state.receiptJob.outcome = payload.outcome;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(printerSettingsSaved, state => {
      state.answeringAddress = null;
    });
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectLastPrinterStatus: state => state.status,
    selectHasPrinterAnswered: (state, address: string) => state.answeringAddress === address,
    /** Null when no job has run for `saleId` since launch. */
    selectReceiptJob: (state, saleId: string) =>
      state.receiptJob?.saleId === saleId ? state.receiptJob : null,
  },
});

export const printerReducer = printerSlice.reducer;
export const { printerStatusChanged, printerAnswered, receiptJobStarted, receiptJobFinished } =
  printerSlice.actions;
export const { selectLastPrinterStatus, selectHasPrinterAnswered, selectReceiptJob } =
  printerSlice.selectors;
