import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { FailedDelivery } from '../../domain/receipt/delivery';
import type { FailedScan } from '../../domain/scanning/failedScan';
import { removeItem } from '../../utils/removeItem';
import { storeDataCleared } from '../actions';
import { cartHeld, cartReplaced } from './cartsSlice';

/** A scan that matched several products. */
export interface ProductChoice {
  barcode: string;
  productIds: string[];
}

/** The entry of Not added that a line resolves. */
export type ResolvedScan = Pick<FailedScan, 'barcode' | 'kind'>;

/** A product that waits for its weight or its price. */
export interface LineEntryRequest {
  id: string;
  productId: string;
  scan?: ResolvedScan;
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
  | { type: 'note' }
  | { type: 'code' }
  | { type: 'weight'; lineId: string }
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
  /** The first is shown. Scans go on meanwhile, and do not close it. */
  lineEntryRequests: LineEntryRequest[];
  /** The age whose dialog was closed without an answer, which Pay then asks for. */
  postponedAge: number | null;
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
  lineEntryRequests: [],
  postponedAge: null,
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
    lineEntryRequested(state, { payload }: PayloadAction<LineEntryRequest>) {
      state.lineEntryRequests.push(payload);
    },
    lineEntryClosed(state, { payload: id }: PayloadAction<string>) {
      state.lineEntryRequests = state.lineEntryRequests.filter(request => request.id !== id);
    },
    ageCheckPostponed(state, { payload }: PayloadAction<number>) {
      state.postponedAge = payload;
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
    selectLineEntryRequest: state => state.lineEntryRequests[0] ?? null,
    selectPostponedAge: state => state.postponedAge,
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
  lineEntryRequested,
  lineEntryClosed,
  ageCheckPostponed,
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
  selectLineEntryRequest,
  selectPostponedAge,
  selectCartMessages,
  selectReceiptFailure,
  selectCartDialog,
} = cartFeedbackSlice.selectors;
