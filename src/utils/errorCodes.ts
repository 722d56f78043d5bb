/** The codes of the admin API. A server may send others, which the app reads as `unrecognized`. */
export const SERVER_ERROR_CODES = [
  'invalid_request',
  'device_revoked',
  'session_expired',
  'invalid_credentials',
  'invalid_pairing_code',
  'pairing_code_expired',
  'approval_required',
  'not_found',
  'revision_conflict',
  'cart_already_sold',
  'register_closed',
  'attempt_cancelled',
  'insufficient_points',
  'rule_unavailable',
  'reward_unavailable',
  'cursor_expired',
  'totals_mismatch',
  'invalid_tenders',
  'invalid_amount',
  'unknown_cashier',
  'unknown_customer',
  'attempt_reused',
  'refund_conflict',
  'not_refundable',
  'too_many_attempts',
  'internal_error',
  'events_unavailable',
] as const;

export type ServerErrorCode = (typeof SERVER_ERROR_CODES)[number];

type RequestErrorCode =
  'unrecognized' | 'no_response' | 'invalid_response' | 'offline' | 'sync_stalled';

type DeviceErrorCode = 'storage_failed' | 'cancelled';

type PairingErrorCode =
  'invalid_address' | 'invalid_port' | 'not_on_wifi' | 'server_not_found' | 'different_server';

type LookupErrorCode =
  'scan_too_long' | 'unknown_card' | 'invalid_sale_number' | 'unknown_sale_number';

type CartErrorCode =
  | 'empty_cart'
  | 'cart_changed'
  | 'cart_locked'
  | 'line_not_found'
  | 'not_for_sale'
  | 'invalid_qty'
  | 'invalid_weight'
  | 'invalid_price'
  | 'invalid_label'
  | 'repeated_product'
  | 'age_check_required'
  | 'too_many_lines'
  | 'too_many_holds'
  | 'total_too_large';

type PaymentErrorCode =
  | 'total_changed'
  | 'amount_remaining'
  | 'invalid_tender'
  | 'card_exceeds_remaining'
  | 'has_tenders'
  | 'has_payment';

type RegisterErrorCode =
  | 'unfinished_payment'
  | 'set_aside_payment'
  | 'unconfirmed_movement'
  | 'no_pending_movement'
  | 'unconfirmed_close';

type RefundErrorCode = 'unfinished_refund' | 'no_pending_refund';

export type ErrorCode =
  | ServerErrorCode
  | RequestErrorCode
  | DeviceErrorCode
  | PairingErrorCode
  | LookupErrorCode
  | CartErrorCode
  | PaymentErrorCode
  | RefundErrorCode
  | RegisterErrorCode;
