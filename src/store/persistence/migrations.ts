import type { PrinterConfig } from '../../domain/setup/printerConfig';
import { createPrinterSettings } from '../../domain/setup/printerSettings';
import type { StoredSliceName } from '../rootReducer';

/** Raise this with the first change to a stored schema after a release, and add its migrations. */
export const FORMAT_VERSION = 2;

/** Converts a slice from the previous format. It declares the fields of that format that it reads. */
type Migration = (state: never) => object;

interface CartFormat1 {
  lines: { productId: string }[];
  declinedPrices: { productId: string; price: number; taxRate: number }[];
}

/** Gives each line an id, and its own declined price. A stored `request` is left as it is. */
function migrateCartToFormat2({ lines, declinedPrices, ...cart }: CartFormat1): object {
  const declinedByProductId = new Map(
    declinedPrices.map(({ productId, price, taxRate }) => [
      productId,
      { unitPrice: price, taxRate },
    ]),
  );
  const migratedLines = lines.map((line, index) => ({
    ...line,
    id: `line-${index + 1}`,
    declinedPrice: declinedByProductId.get(line.productId),
  }));
  return { ...cart, lines: migratedLines };
}

interface CartsFormat1 {
  current: CartFormat1 & { isDrawerPulseSent?: boolean };
  holds: { cart: CartFormat1 }[];
  unprintedSaleIds: string[];
}

/** For each slice, its migrations by the format version that they produce. */
const MIGRATIONS: Partial<Record<StoredSliceName, Record<number, Migration>>> = {
  auth: { 2: (state: object) => ({ ...state, isLocked: false, failedAttemptTimesMs: [] }) },
  register: { 2: (state: object) => ({ ...state, closingReports: [] }) },
  printerSettings: {
    2: ({ config }: { config: PrinterConfig | null }) => ({
      config: config && createPrinterSettings(config),
    }),
  },
  carts: {
    2: (state: CartsFormat1) => ({
      ...state,
      keptPrices: [],
      pendingClaims: [],
      failedScans: [],
      current: {
        ...migrateCartToFormat2(state.current),
        drawerPulse: state.current.isDrawerPulseSent ? 'assumed' : 'not_sent',
      },
      receiptDeliveries: state.unprintedSaleIds.map(saleId => ({ saleId, delivery: 'not_sent' })),
      holds: state.holds.map(hold => ({ ...hold, cart: migrateCartToFormat2(hold.cart) })),
    }),
  },
};

/** Converts `state` from `storedVersion` to `FORMAT_VERSION`. It may throw on corrupt data. */
export function migrateSlice(
  name: StoredSliceName,
  state: unknown,
  storedVersion: number,
): unknown {
  let migratedState = state;
  for (let version = storedVersion + 1; version <= FORMAT_VERSION; version++) {
    migratedState = MIGRATIONS[name]?.[version]?.(migratedState as never) ?? migratedState;
  }
  return migratedState;
}
