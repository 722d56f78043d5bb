export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
/** The limit of a username and of a password. */
export const MAX_CREDENTIAL_LENGTH = 200;

export interface Cashier {
  id: string;
  name: string;
  isManager: boolean;
}

export function isPin(text: string): boolean {
  return /^\d+$/.test(text) && text.length >= MIN_PIN_LENGTH && text.length <= MAX_PIN_LENGTH;
}
