import type { TaxByRate, Totals } from '../pricing/totals';
import type { CashMovement } from './cashMovement';
import type { RegisterSummary } from './registerSession';

export interface ShiftReport extends RegisterSummary, Totals {
  deviceName: string;
  generatedAt: string;
  taxes: TaxByRate[];
  movements: CashMovement[];
}
