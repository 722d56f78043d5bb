import type { Cents } from '../money/money';
import type { TaxByRate, Totals } from '../pricing/totals';
import type { CashMovement } from './cashMovement';
import type { RegisterSummary } from './registerSession';
import type { ShiftBreakdown } from './shiftBreakdown';

export interface ShiftReport extends RegisterSummary, Totals, ShiftBreakdown {
  deviceName: string;
  generatedAt: string;
  taxes: TaxByRate[];
  /** The tax in `refundTotal`. `taxTotal` and `taxes` are those of the sales alone. */
  refundTaxTotal?: Cents | null;
  refundTaxes?: TaxByRate[] | null;
  movements: CashMovement[];
}
