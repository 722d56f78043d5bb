import { createAction } from '@reduxjs/toolkit';
import type { Cashier } from '../domain/auth/cashier';
import type { HeldCart } from '../domain/cart/cart';
import type { Cents } from '../domain/money/money';
import type { Sale } from '../domain/sale/sale';

/** Removes everything that belongs to the paired store: on Unpair, or on pairing with another. */
export const storeDataCleared = createAction('storeDataCleared');

/** The server no longer accepts the device token. */
export const deviceRevoked = createAction('deviceRevoked');

/* These change no state. They report what a cashier did, for the audit trail. */

export const heldOrderDeleted = createAction<{
  cart: HeldCart;
  cashier: Cashier | null;
  status: 'sending' | 'unknown' | 'accepted';
}>('heldOrderDeleted');
export const receiptCopySent = createAction<Pick<Sale, 'number' | 'total'>>('receiptCopySent');
export const cashCounted = createAction<Cents>('cashCounted');
export const countDrawerOpened = createAction('countDrawerOpened');
