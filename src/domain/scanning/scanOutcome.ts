import type { SaleSummary } from '../sale/sale';

/** What a screen is waiting for, other than a product. */
export type ExpectedScan = 'customer' | 'receipt';

/** How a scan ended. `product_choice` is also listed in Not added until the cashier has chosen. */
export type ScanOutcome =
  | { type: 'line'; productName: string }
  | { type: 'product_choice' }
  | { type: 'customer'; customerName: string }
  | { type: 'receipt'; sale: SaleSummary }
  | { type: 'not_added'; message: string };
