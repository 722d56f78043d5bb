/** The server under test, and the credentials that the suite uses on it. */
export interface Target {
  /** The origin, without the API prefix. */
  url: string;
  pairingCode: string;
  /** For the second device. It equals `pairingCode` where codes are reusable. */
  secondPairingCode: string;
  /** Of a cashier who is not a manager. */
  cashierPin: string;
  managerPin: string;
  /** Of any cashier. Without them, the sign-in by password is skipped. */
  credentials?: { username: string; password: string };
}
