import type { Cents } from '../money/money';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** A price that a cashier set in place of `listPrice`. */
export interface PriceChange {
  listPrice: Cents;
  reason: string;
  approvalId?: string | null;
  /** The quantity that `approvalId` was granted for. The line's `qty` must not exceed it. */
  approvedQty?: number | null;
}

export const MAX_DESCRIPTION_LENGTH = 60;

export interface Weight {
  thousandths: number;
  unit: WeightUnit;
  pricePerUnit: Cents;
}

/** How a line's `unitPrice` was decided. A line with details never merges and is never repriced. */
export interface LineDetails {
  weight?: Weight | null;
  /** The scanned code of a scale label. */
  labelCode?: string | null;
  /** A typed price. `barcode` is the unknown code that it was entered for. */
  openPrice?: { description?: string | null; barcode?: string | null } | null;
  priceChange?: PriceChange | null;
  /** Makes this the deposit of that line. */
  depositForLineId?: string | null;
}

/** What a weight, a scale label or a typed price decides about a line. */
export interface LineEntry {
  unitPrice: Cents;
  details: LineDetails;
}
