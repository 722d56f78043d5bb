import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../utils/result';
import { storeDataCleared } from '../actions';
import { cartHeld, cartReplaced } from './cartsSlice';

export interface ScanFailure extends Failure {
  /** The scanned text, without any scanner prefix. */
  barcode: string;
}

/** A receipt whose job failed after the next sale had started. */
export interface ReceiptFailure {
  saleNumber: string;
  isDrawerPulseUnsent: boolean;
}

type CartDialog = { type: 'hold' } | { type: 'clear' } | { type: 'quantity'; lineId: string };

interface CartFeedbackState {
  lastChangedLineId: string | null;
  /** The last scan, if it added nothing. */
  scanFailure: ScanFailure | null;
  /** For each scan that matched several products, their ids. The first is shown. */
  productChoices: string[][];
  /** Changes that the cashier did not make, such as a withdrawn discount. */
  messages: string[];
  receiptFailure: ReceiptFailure | null;
  /** Kept here because rotating a tablet remounts the controls that open these dialogs. */
  dialog: CartDialog | null;
}

const initialState: CartFeedbackState = {
  lastChangedLineId: null,
  scanFailure: null,
  productChoices: [],
  messages: [],
  receiptFailure: null,
  dialog: null,
};

const cartFeedbackSlice = createSlice({
  name: 'cartFeedback',
  initialState,
  reducers: {
    lineChanged(state, { payload }: PayloadAction<{ lineId: string }>) {
      state.lastChangedLineId = payload.lineId;
      state.scanFailure = null;
    },
    scanFailed(state, { payload }: PayloadAction<ScanFailure>) {
      state.scanFailure = payload;
    },
    scanFailureDismissed(state) {
      state.scanFailure = null;
    },
    productChoiceOffered(state, { payload }: PayloadAction<string[]>) {
      state.productChoices.push(payload);
    },
    productChoiceClosed(state) {
      state.productChoices.shift();
    },
    cartMessageAdded(state, { payload }: PayloadAction<string>) {
      if (!state.messages.includes(payload)) {
        state.messages.push(payload);
      }
    },
    cartMessagesDismissed(state) {
      state.messages = [];
    },
    receiptFailureChanged(state, { payload }: PayloadAction<ReceiptFailure | null>) {
      state.receiptFailure = payload;
    },
    cartDialogOpened(state, { payload }: PayloadAction<CartDialog>) {
      state.dialog = payload;
    },
    cartDialogClosed(state) {
      state.dialog = null;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(cartHeld, cartReplaced, storeDataCleared), () => initialState);
  },
  selectors: {
    selectLastChangedLineId: state => state.lastChangedLineId,
    selectScanFailure: state => state.scanFailure,
    selectProductChoice: state => state.productChoices[0] ?? null,
    selectCartMessages: state => state.messages,
    selectReceiptFailure: state => state.receiptFailure,
    selectCartDialog: state => state.dialog,
  },
});

export const cartFeedbackReducer = cartFeedbackSlice.reducer;
export const {
  lineChanged,
  scanFailed,
  scanFailureDismissed,
  productChoiceOffered,
  productChoiceClosed,
  cartMessageAdded,
  cartMessagesDismissed,
  receiptFailureChanged,
  cartDialogOpened,
  cartDialogClosed,
} = cartFeedbackSlice.actions;
export const {
  selectLastChangedLineId,
  selectScanFailure,
  selectProductChoice,
  selectCartMessages,
  selectReceiptFailure,
  selectCartDialog,
} = cartFeedbackSlice.selectors;
