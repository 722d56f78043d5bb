import { z } from 'zod';

/** How `readResponse` treats a value that its schema rejects. No rule changes the strict contract. */
interface ReadingRule {
  /** Converts another notation of the same value to that of the contract. */
  normalize?(value: unknown): unknown;
  /** Replaces an unreadable value. */
  fallback?: string | number | null;
  /** Replaces the unreadable fields of an object, given that object as it was received. */
  getFallbacks?(received: Record<string, unknown>): Record<string, unknown>;
  /** An unreadable value makes its object unreadable, even in an optional field. */
  isEssential?: boolean;
  /** The lists of this record skip their unreadable items. By default, a record's lists are whole. */
  canSkipItems?: boolean;
}

export const readingRules = z.registry<ReadingRule>();

/** Returns a copy of `schema` with `rule`, which its refinements and descriptions inherit. */
export function withReadingRule<Schema extends z.ZodType>(
  schema: Schema,
  rule: ReadingRule,
): Schema {
  const copy = schema.clone();
  readingRules.add<z.ZodType>(copy, rule);
  return copy;
}

/** For a field that is only displayed, or not used at all. Never for an amount that is charged. */
export function withFallback<Schema extends z.ZodType>(
  schema: Schema,
  fallback: ReadingRule['fallback'],
): Schema {
  return withReadingRule(schema, { fallback });
}
