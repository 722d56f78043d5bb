import type { ErrorResponse } from '../../../src/api/schemas/error';
import type { WireHeldCart } from '../../../src/api/schemas/heldCarts';
import type { RefundRequest } from '../../../src/api/schemas/refunds';
import type { SaleRequest } from '../../../src/api/schemas/sales';
import type { TaxByRate, Totals } from '../../../src/domain/pricing/totals';
import type { Refund } from '../../../src/domain/refund/refund';
import type { RegisterSummary } from '../../../src/domain/register/registerSession';
import type { ShiftReport } from '../../../src/domain/register/shiftReport';
import type { Sale } from '../../../src/domain/sale/sale';

export interface Device {
  id: string;
  name: string;
  /** null after revocation. */
  token: string | null;
}

export interface AuthSession {
  cashierId: string;
  deviceId: string;
  expiresAtMs: number;
}

export interface Approval {
  /** What was approved, as formatted by `formatSubject`. */
  subject: string;
  /** The largest subtotal that a rule's approval covers, if its request stated one. */
  maxSubtotal?: number;
  managerName: string;
}

export interface HeldCartRecord {
  cart: WireHeldCart;
  /** The id of the device that recalled the cart. */
  claimedBy: string | null;
}

/** A register session with running sums, so that no request reads all of its sales. */
export interface RegisterRecord
  extends RegisterSummary, Totals, Pick<ShiftReport, 'refundTaxTotal' | 'refundTaxes'> {
  cashInTotal: number;
  cashOutTotal: number;
  taxes: TaxByRate[];
}

export interface SaleRecord {
  sale: Sale;
  /** The request as it was received. */
  request: SaleRequest;
  deviceId: string;
  deviceName: string;
}

/** `cartId` is null for an attempt that was cancelled before it arrived. */
export type AttemptOutcome =
  | { status: 'sold'; cartId: string; saleId: string }
  | { status: 'rejected'; cartId: string | null; statusCode: number; error: ErrorResponse };

export interface RefundRecord {
  refund: Refund;
  /** The request as it was received, with the cashier who made it and the approval. */
  request: RefundRequest;
  deviceId: string;
}

export type RefundOutcome =
  | { status: 'refunded'; refundId: string }
  | { status: 'rejected'; statusCode: number; error: ErrorResponse };
