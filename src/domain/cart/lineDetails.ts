import type { Cents } from '../money/money';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** How a line's `unitPrice` was decided. A line with details never merges and is never repriced. */
export interface LineDetails {
  weight?: { thousandths: number; unit: WeightUnit; pricePerUnit: Cents } | null;
  /** The scanned code of a scale label. */
  labelCode?: string | null;
  /** A typed price. `barcode` is the unknown code that it was entered for. */
  openPrice?: { description?: string | null; barcode?: string | null } | null;
  priceChange?: { listPrice: Cents; reason: string; approvalId?: string | null } | null;
  /** Makes this the deposit of that line. */
  depositForLineId?: string | null;
}

/** What a weight, a scale label or a typed price decides about a line. */
export interface LineEntry {
  unitPrice: Cents;
  details: LineDetails;
}
