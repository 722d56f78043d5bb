import { createSelector } from '@reduxjs/toolkit';
import { shortenMessage, type FailedScan } from '../../domain/scanning/failedScan';
import { selectPendingBarcodes } from '../slices/cartFeedbackSlice';
import { selectAllFailedScans, selectCart } from '../slices/cartsSlice';
import type { RootState } from '../types';

/** The current cart's entries of Not added, the oldest first. */
export const selectFailedScans = createSelector(
  [selectAllFailedScans, (state: RootState) => selectCart(state).id],
  (scans, cartId) => scans.filter(scan => scan.cartId === cartId),
);

export function selectFailedScanTitle(state: RootState, { barcode, message }: FailedScan): string {
  return shortenMessage(
    selectPendingBarcodes(state).includes(barcode) ? `Looking up ${barcode}…` : message,
  );
}
