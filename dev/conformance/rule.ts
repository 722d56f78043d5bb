import type { Feature } from '../../src/domain/setup/storeProfile';
import type { HttpClient } from './client/httpClient';
import type { Register } from './client/register';

interface RuleContext {
  /** Sends no token. */
  anonymousClient: HttpClient;
  register: Register;
  /** Another device, with the same cashier. */
  otherRegister: Register;
}

export interface ConformanceRule {
  name: string;
  /** The text of docs/admin-api.md that the rule checks, verbatim. */
  quote: string;
  /** The rule is skipped unless the server lists all of these. */
  features?: Feature[];
  /** Throws when the server breaks the rule. */
  check(context: RuleContext): Promise<void>;
}

export interface RuleGroup {
  name: string;
  /** Every rule of the group is skipped unless the server lists this. */
  feature?: Feature;
  rules: ConformanceRule[];
}

/** The server lacks the feature or the data that a rule needs, which is not a failure. */
export class PreconditionError extends Error {}

/** Returns `value`, or skips the rule for the lack of `description`. */
export function requirePrecondition<Value>(value: Value, description: string): NonNullable<Value> {
  if (!value) {
    throw new PreconditionError(`Needs ${description}`);
  }
  return value;
}
