import type { SaleSummary } from '../sale/sale';

/** What a screen is waiting for, other than a product. */
export type ExpectedScan = 'customer' | 'receipt';

/** How a scan ended. One that opens a dialog is also listed in Not added until that is answered. */
export type ScanOutcome =
  | { type: 'line'; productName: string }
  | { type: 'product_choice' }
  | { type: 'line_entry' }
  | { type: 'customer'; customerName: string }
  | { type: 'receipt'; sale: SaleSummary }
  | { type: 'not_added'; message: string };
