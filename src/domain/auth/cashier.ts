export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
/** The limit of a username and of a password. */
export const MAX_CREDENTIAL_LENGTH = 200;

export interface Cashier {
  id: string;
  name: string;
  isManager: boolean;
}
