import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CartRevision } from '../../domain/cart/cart';
import { listKeptPrices, restoreKeptPrices, type KeptPrice } from '../../domain/cart/keptPrices';
import {
  createEmptyCart,
  type ActiveCart,
  type CartChanges,
  type LocalCart,
  type LocalHold,
} from '../../domain/cart/localCart';
import type { Delivery } from '../../domain/receipt/delivery';
import {
  addFailedScan,
  transferFailedScans,
  type FailedScan,
} from '../../domain/scanning/failedScan';
import { createId } from '../../utils/createId';
import { deviceRevoked, storeDataCleared } from '../actions';

/** Bounds the stored size on a register that has no printer. */
export const MAX_UNPRINTED_SALE_COUNT = 200;
/** Bounds the entries of orders that were recalled or deleted on another register. */
const MAX_KEPT_PRICE_COUNT = 500;

interface ReceiptDelivery {
  saleId: string;
  delivery: Delivery;
}

/** One slice, so that a hold, a recall or a completed sale is stored whole or not at all. */
interface CartsState {
  current: LocalCart;
  holds: LocalHold[];
  /** Recalled orders that were cleared here and are still to be deleted on the server. */
  pendingDeletions: CartRevision[];
  /** Claims without a known outcome. The server may be hiding these orders from other registers. */
  pendingClaims: CartRevision[];
  /** This device's most recent sales of which no receipt is confirmed as printed. */
  receiptDeliveries: ReceiptDelivery[];
  /** The Keep answers of the orders that were held here. */
  keptPrices: KeptPrice[];
  /** Not added, of the current cart and of the orders that were held here. */
  failedScans: FailedScan[];
}

export function createNewCart(): ActiveCart {
  return createEmptyCart(createId(), new Date().toISOString());
}

function createInitialState(): CartsState {
  return {
    current: createNewCart(),
    holds: [],
    pendingDeletions: [],
    pendingClaims: [],
    receiptDeliveries: [],
    keptPrices: [],
    failedScans: [],
  };
}

function isSameRevision(a: CartRevision, b: CartRevision): boolean {
  return a.id === b.id && a.revision === b.revision;
}

function findReceiptDelivery(state: CartsState, saleId: string): Delivery {
  return state.receiptDeliveries.find(entry => entry.saleId === saleId)?.delivery ?? 'confirmed';
}

function removeFailedScans(state: CartsState, { payload: ids }: PayloadAction<string[]>): void {
  state.failedScans = state.failedScans.filter(({ id }) => !ids.includes(id));
}

/** Without its `claimSessionId`, a recalled order's next upload is looked up on the server. */
function clearClaimSessions(state: CartsState): void {
  for (const cart of [state.current, ...state.holds.map(hold => hold.cart)]) {
    delete cart.claimSessionId;
  }
}

/** The reducers move carts. The thunks decide whether a move is allowed. */
const cartsSlice = createSlice({
  name: 'carts',
  initialState: createInitialState,
  reducers: {
    cartEdited(state, { payload }: PayloadAction<CartChanges & { updatedAt: string }>) {
      Object.assign(state.current, payload);
    },
    cartStatusChanged(state, { payload }: PayloadAction<LocalCart>) {
      state.current = payload;
      if (payload.status === 'completed') {
        state.receiptDeliveries.push({ saleId: payload.sale.id, delivery: 'not_sent' });
        state.receiptDeliveries = state.receiptDeliveries.slice(-MAX_UNPRINTED_SALE_COUNT);
      }
    },
    /** Discards the current cart in favor of a new or recalled one. */
    cartReplaced(state, { payload }: PayloadAction<LocalCart>) {
      const { id, status, claimedRevision } = state.current;
      if (status === 'active' && claimedRevision !== null) {
        state.pendingDeletions.push({ id, revision: claimedRevision });
      }
      state.holds = state.holds.filter(hold => hold.cart.id !== payload.id);
      state.failedScans = transferFailedScans(state.failedScans, state.current, payload.id);
      state.current = { ...payload, lines: restoreKeptPrices(payload, state.keptPrices) };
      state.keptPrices = state.keptPrices.filter(({ cartId }) => cartId !== payload.id);
    },
    cartHeld(state, { payload }: PayloadAction<{ hold: LocalHold; nextCart: ActiveCart }>) {
      state.holds.push(payload.hold);
      state.keptPrices = [...state.keptPrices, ...listKeptPrices(payload.hold.cart)].slice(
        -MAX_KEPT_PRICE_COUNT,
      );
      state.current = payload.nextCart;
    },
    scanFailed(state, { payload }: PayloadAction<FailedScan>) {
      state.failedScans = addFailedScan(state.failedScans, payload);
    },
    failedScansRemoved: removeFailedScans,
    /** The cashier left their items out of the cart. */
    failedScansSkipped: removeFailedScans,
    uploadStartedChanged(state, { payload }: PayloadAction<CartRevision & { isStarted: boolean }>) {
      const hold = state.holds.find(candidate => isSameRevision(candidate.cart, payload));
      if (hold) {
        hold.uploadStarted = payload.isStarted;
      }
    },
    holdRemoved(state, { payload }: PayloadAction<CartRevision>) {
      state.holds = state.holds.filter(hold => !isSameRevision(hold.cart, payload));
    },
    holdCopied(state, { payload }: PayloadAction<{ cartId: string; copy: LocalHold }>) {
      state.holds = state.holds.map(hold =>
        hold.cart.id === payload.cartId ? payload.copy : hold,
      );
    },
    claimStarted(state, { payload }: PayloadAction<CartRevision>) {
      state.pendingClaims.push(payload);
    },
    /** A granted claim has a `hold`, whose upload releases it unless it is recalled first. */
    claimEnded(state, { payload }: PayloadAction<CartRevision & { hold?: LocalHold }>) {
      state.pendingClaims = state.pendingClaims.filter(claim => !isSameRevision(claim, payload));
      const isOnDevice = [state.current, ...state.holds.map(hold => hold.cart)].some(
        ({ id }) => id === payload.id,
      );
      if (payload.hold && !isOnDevice) {
        state.holds.push(payload.hold);
      }
    },
    pendingDeletionCleared(state, { payload }: PayloadAction<CartRevision>) {
      state.pendingDeletions = state.pendingDeletions.filter(({ id }) => id !== payload.id);
    },
    claimsReleased: clearClaimSessions,
    drawerPulseChanged(state, { payload }: PayloadAction<{ saleId: string; delivery: Delivery }>) {
      if (state.current.status === 'completed' && state.current.sale.id === payload.saleId) {
        state.current.drawerPulse = payload.delivery;
      }
    },
    receiptDeliveryChanged(state, { payload }: PayloadAction<ReceiptDelivery>) {
      state.receiptDeliveries = state.receiptDeliveries
        .map(entry => (entry.saleId === payload.saleId ? payload : entry))
        .filter(entry => entry.delivery !== 'confirmed');
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, createInitialState);
    // Revoking a device releases its claims, although its register session stays open.
    builder.addCase(deviceRevoked, clearClaimSessions);
  },
  selectors: {
    selectCart: state => state.current,
    selectAllFailedScans: state => state.failedScans,
    selectLocalHolds: state => state.holds,
    selectLocalHold: (state, cartId: string) => state.holds.find(hold => hold.cart.id === cartId),
    selectPendingDeletions: state => state.pendingDeletions,
    selectPendingClaims: state => state.pendingClaims,
    selectIsClaimPending: (state, order: CartRevision) =>
      state.pendingClaims.some(claim => isSameRevision(claim, order)),
    selectReceiptDelivery: findReceiptDelivery,
    selectIsSaleUnprinted: (state, saleId: string) =>
      findReceiptDelivery(state, saleId) === 'not_sent',
  },
});

export const cartsReducer = cartsSlice.reducer;
export const {
  cartEdited,
  cartStatusChanged,
  cartReplaced,
  cartHeld,
  scanFailed,
  failedScansRemoved,
  failedScansSkipped,
  uploadStartedChanged,
  holdRemoved,
  holdCopied,
  claimStarted,
  claimEnded,
  claimsReleased,
  pendingDeletionCleared,
  drawerPulseChanged,
  receiptDeliveryChanged,
} = cartsSlice.actions;
export const {
  selectCart,
  selectAllFailedScans,
  selectLocalHolds,
  selectLocalHold,
  selectPendingDeletions,
  selectPendingClaims,
  selectIsClaimPending,
  selectReceiptDelivery,
  selectIsSaleUnprinted,
} = cartsSlice.selectors;
