import type { LocalCart } from '../cart/localCart';
import { MAX_SCAN_LENGTH } from './barcode';

/** Bounds the entries of orders that were recalled or deleted on another register. */
const MAX_FAILED_SCAN_COUNT = 200;
/** A QR code or a product name can run to hundreds of characters. */
const MAX_TITLE_LENGTH = 90;

export const SCAN_TOO_LONG_MESSAGE = `That code is longer than ${MAX_SCAN_LENGTH} characters`;

export interface ScanFailure {
  /** `unknown` matched nothing, `refused` cannot be sold, and `deferred` may succeed later. */
  kind: 'unknown' | 'refused' | 'deferred';
  /** It is stored, so it says what happened and not what is still the case. */
  message: string;
}

/** An entry of Not added. It stays until the cashier resolves or skips it. */
export interface FailedScan extends ScanFailure {
  id: string;
  cartId: string;
  /** The scanned text, without any scanner prefix. */
  barcode: string;
  /** The item that was added before this scan, which helps to find this one in the bag. */
  previousItemName: string | null;
  scanCount: number;
}

/** Repeats of a code share one entry. A deferred scan has its own, because each adds one unit. */
export function addFailedScan(scans: readonly FailedScan[], scan: FailedScan): FailedScan[] {
  const repeated = scans.find(
    ({ cartId, barcode, kind }) =>
      kind !== 'deferred' &&
      kind === scan.kind &&
      cartId === scan.cartId &&
      barcode === scan.barcode,
  );
  const entry = repeated ? { ...repeated, scanCount: repeated.scanCount + 1 } : scan;
  return [...scans.filter(other => other !== repeated), entry].slice(-MAX_FAILED_SCAN_COUNT);
}

/** Clearing a cart's items drops its entries. Otherwise they pass on, since their items are unpaid. */
export function transferFailedScans(
  scans: readonly FailedScan[],
  replacedCart: LocalCart,
  nextCartId: string,
): FailedScan[] {
  const isCleared = replacedCart.status === 'active' && replacedCart.lines.length > 0;
  return isCleared
    ? scans.filter(scan => scan.cartId !== replacedCart.id)
    : scans.map(scan => (scan.cartId === replacedCart.id ? { ...scan, cartId: nextCartId } : scan));
}

/** Shortens a long message in the middle, because its end says what went wrong. */
export function shortenMessage(message: string): string {
  const characters = Array.from(message);
  const halfLength = MAX_TITLE_LENGTH / 2;
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, halfLength).join('')}…${characters.slice(-halfLength).join('')}`
    : message;
}
