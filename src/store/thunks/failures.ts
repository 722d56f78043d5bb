import { formatMaxAmount } from '../../domain/money/money';
import type { Locale } from '../../utils/locale';
import { createFailure, type Failure, type Result } from '../../utils/result';

export const OFFLINE = createFailure(
  'offline',
  'This needs the store server. Try again once the register is online.',
);

export const NOT_STORED: Failure = {
  code: 'storage_failed',
  message: 'This device could not save. Free up some storage space, then try again.',
};

export const STORAGE_FAILED: Result<never> = { ok: false, error: NOT_STORED };

export const CART_LOCKED = createFailure('cart_locked', 'Finish the current payment first.');

export const REGISTER_NOT_OPEN = createFailure(
  'register_closed',
  'Sign in and open the register first.',
);

export function createTotalTooLargeFailure(locale: Locale): Result<never> {
  return createFailure('total_too_large', `A sale can total at most ${formatMaxAmount(locale)}.`);
}

export const CARD_EXCEEDS_REMAINING = createFailure(
  'card_exceeds_remaining',
  'A card cannot pay more than what remains.',
);

export const PAYOUT_DECLINED = createFailure('cancelled', 'No cash was paid out.');
