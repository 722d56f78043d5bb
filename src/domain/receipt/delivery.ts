/**
 * What is known about a document or a drawer pulse:
 * - `confirmed`: the printer reported that it had executed it.
 * - `assumed`: it was sent without an error, to a printer that cannot report that.
 * - `unconfirmed`: it was interrupted, so it may have been executed, or may still be.
 * - `not_sent`: none of it reached the printer.
 */
export const DELIVERIES = ['confirmed', 'assumed', 'unconfirmed', 'not_sent'] as const;

export type Delivery = (typeof DELIVERIES)[number];

export type FailedDelivery = Exclude<Delivery, 'confirmed' | 'assumed'>;

export function isDelivered(delivery: Delivery): delivery is 'confirmed' | 'assumed' {
  return delivery === 'confirmed' || delivery === 'assumed';
}
