import type { Customer } from '../../domain/customer/customer';

/** Formats "(555) 010-4477 · Card 20041", leaving out the absent parts. The card never wraps. */
export function formatPhoneAndCard({ phone, cardNumber }: Customer): string {
  return [phone, cardNumber && `Card\u00A0${cardNumber}`].filter(Boolean).join(' · ');
}
