import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { FailedDelivery } from '../../domain/receipt/delivery';
import { removeItem } from '../../utils/removeItem';
import { storeDataCleared } from '../actions';
import { cartHeld, cartReplaced } from './cartsSlice';

/** A scan that matched several products. */
export interface ProductChoice {
  barcode: string;
  productIds: string[];
}

/** A receipt or drawer pulse that failed after the next sale had started. */
export interface ReceiptFailure {
  saleId: string;
  saleNumber: string;
  isReceiptMissing: boolean;
  failedPulse: FailedDelivery | null;
}

type CartDialog =
  | { type: 'hold' }
  | { type: 'clear' }
  /** `typedQty` is missing until the first key, so that the first digit replaces the old quantity. */
  | { type: 'quantity'; lineId: string; typedQty?: number };

interface CartFeedbackState {
  lastChangedLineId: string | null;
  /** The text of Sell's search field. */
  searchQuery: string;
  /** The entry of Not added that the next chosen search result resolves. */
  searchedScanId: string | null;
  /** The scans that the server is being asked about, as a card or a receipt. */
  pendingBarcodes: string[];
  /** The first is shown. */
  productChoices: ProductChoice[];
  /** Changes that the cashier did not make, such as a withdrawn discount. */
  messages: string[];
  receiptFailure: ReceiptFailure | null;
  /** Kept here because rotating a tablet remounts the controls that open these dialogs. */
  dialog: CartDialog | null;
}

const initialState: CartFeedbackState = {
  lastChangedLineId: null,
  searchQuery: '',
  searchedScanId: null,
  pendingBarcodes: [],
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
    },
    searchQueryChanged(state, { payload }: PayloadAction<string>) {
      state.searchQuery = payload;
    },
    scanSearchStarted(state, { payload }: PayloadAction<{ scanId: string }>) {
      state.searchQuery = '';
      state.searchedScanId = payload.scanId;
    },
    scanSearchEnded(state) {
      state.searchedScanId = null;
    },
    scanLookupStarted(state, { payload }: PayloadAction<string>) {
      state.pendingBarcodes.push(payload);
    },
    scanLookupEnded(state, { payload }: PayloadAction<string>) {
      removeItem(state.pendingBarcodes, payload);
    },
    productChoiceOffered(state, { payload }: PayloadAction<ProductChoice>) {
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
    selectSearchQuery: state => state.searchQuery,
    selectSearchedScanId: state => state.searchedScanId,
    selectPendingBarcodes: state => state.pendingBarcodes,
    selectProductChoice: state => state.productChoices[0] ?? null,
    selectCartMessages: state => state.messages,
    selectReceiptFailure: state => state.receiptFailure,
    selectCartDialog: state => state.dialog,
  },
});

export const cartFeedbackReducer = cartFeedbackSlice.reducer;
export const {
  lineChanged,
  searchQueryChanged,
  scanSearchStarted,
  scanSearchEnded,
  scanLookupStarted,
  scanLookupEnded,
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
  selectSearchQuery,
  selectSearchedScanId,
  selectPendingBarcodes,
  selectProductChoice,
  selectCartMessages,
  selectReceiptFailure,
  selectCartDialog,
} = cartFeedbackSlice.selectors;
