import type { ErrorResponse } from '../../src/api/schemas/error';
import type { ServerErrorCode } from '../../src/utils/errorCodes';

/** The HTTP status and default message of each error code. */
export const ERRORS = {
  invalid_request: [400, 'The store server could not read this request.'],
  device_revoked: [401, 'This register is no longer paired with the store server.'],
  session_expired: [401, 'Your sign-in has expired. Sign in again.'],
  invalid_credentials: [403, 'Wrong PIN.'],
  invalid_pairing_code: [403, 'That pairing code is not right. Check it and try again.'],
  pairing_code_expired: [403, 'Code expired. Get a new one from the store server.'],
  approval_required: [403, 'This needs a manager’s approval.'],
  not_found: [404, 'The store server could not find that.'],
  revision_conflict: [409, 'This order was changed, recalled or deleted on another register.'],
  cart_already_sold: [409, 'This order was already paid.'],
  register_closed: [409, 'This register is closed. Open it to continue.'],
  attempt_cancelled: [409, 'This payment was cancelled. No sale was recorded.'],
  insufficient_points: [409, 'The customer no longer has enough points for this reward.'],
  rule_unavailable: [409, 'A discount or fee on this order is no longer available.'],
  reward_unavailable: [409, 'This reward is no longer available.'],
  refund_conflict: [409, 'Another register refunded from this sale in the meantime.'],
  cursor_expired: [410, 'The product list has to be downloaded again.'],
  totals_mismatch: [422, 'The total does not match the store’s. Check the discounts and fees.'],
  invalid_tenders: [422, 'The payments do not add up to the total.'],
  invalid_amount: [422, 'Cash in and cash out need an amount. Open drawer takes none.'],
  unknown_cashier: [422, 'The store server does not know this cashier.'],
  unknown_customer: [422, 'The store server does not know this customer.'],
  attempt_reused: [422, 'This payment belongs to another order.'],
  not_refundable: [422, 'That is more than is left to refund on this sale.'],
  too_many_attempts: [429, 'Too many tries. Wait a minute and try again.'],
  internal_error: [500, 'The store server had a problem. Try again.'],
  events_unavailable: [503, 'Live updates are not available.'],
} as const satisfies Record<ServerErrorCode, readonly [number, string]>;

type ErrorDetails = Partial<Omit<ErrorResponse, 'code'>>;

/** An error that the error handler sends as `body`, with `statusCode`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly body: ErrorResponse;

  constructor(statusCode: number, body: ErrorResponse) {
    super(body.code);
    this.statusCode = statusCode;
    this.body = body;
  }
}

/** One of the contract's errors. */
export class ApiError extends HttpError {
  constructor(code: ServerErrorCode, details: ErrorDetails = {}) {
    const [statusCode, message] = ERRORS[code];
    super(statusCode, { code, message, ...details });
  }
}

/** Returns `row`, or throws the error `code` when it is undefined. */
export function requireRow<Row>(row: Row | undefined, code: ServerErrorCode = 'not_found'): Row {
  if (row === undefined) {
    throw new ApiError(code);
  }
  return row;
}
