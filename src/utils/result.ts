import type { ErrorCode } from './errorCodes';

/** An expected failure. `code` is for the program and `message` for the cashier. */
export interface Failure {
  code: ErrorCode;
  message: string;
}

export type Result<Value = void, Error extends Failure = Failure> =
  { ok: true; value: Value } | { ok: false; error: Error };

export const SUCCESS: Result<void, never> = { ok: true, value: undefined };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure(code: ErrorCode, message: string): Result<never> {
  return { ok: false, error: { code, message } };
}
