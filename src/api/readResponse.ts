import { z } from 'zod';
import type { LogError } from '../domain/diagnostics/errorLog';
import { readingRules } from './schemas/readingRules';

/** `problems` names each field that was unreadable, as "carts[].total: invalid_type". It has no values. */
export type Reading<Value> = ({ ok: true; value: Value } | { ok: false }) & { problems: string[] };

type Schema = z.core.$ZodType;

interface Context {
  path: string;
  problems: string[];
  canSkipItems: boolean;
}

const UNREADABLE = Symbol('unreadable');

function reportProblem({ path, problems }: Context, code = 'invalid_type'): typeof UNREADABLE {
  problems.push(`${path || 'body'}: ${code}`);
  return UNREADABLE;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isAbsent(value: unknown): boolean {
  return value === null || value === undefined;
}

function readStrictly(schema: Schema, value: unknown, context: Context): unknown {
  const parsed = z.safeParse(schema, value);
  return parsed.success ? parsed.data : reportProblem(context, parsed.error.issues[0]?.code);
}

/** Applies the refinements and length limits of `schema` to a value whose parts are already read. */
function applyChecks(schema: Schema, value: unknown, context: Context): unknown {
  const checks = (schema._zod.def.checks ?? []) as z.core.$ZodCheck<unknown>[];
  return checks.length > 0 ? readStrictly(z.unknown().check(...checks), value, context) : value;
}

function isEssential(schema: Schema): boolean {
  return schema instanceof z.ZodOptional || schema instanceof z.ZodNullable
    ? isEssential(schema.unwrap())
    : (readingRules.get(schema)?.isEssential ?? false);
}

function readOptional(schema: z.ZodOptional, value: unknown, context: Context): unknown {
  const result = value === null ? undefined : readValue(schema.unwrap(), value, context);
  return result === UNREADABLE && !isEssential(schema) ? undefined : result;
}

function readList(schema: z.ZodArray, value: unknown, context: Context): unknown {
  const list = value ?? [];
  if (!Array.isArray(list)) {
    return reportProblem(context);
  }
  const itemContext = { ...context, path: `${context.path}[]` };
  const items = list
    .map(item => readValue(schema.element, item, itemContext))
    .filter(item => item !== UNREADABLE);
  const canSkipItems = readingRules.get(schema)?.canSkipItems ?? context.canSkipItems;
  return canSkipItems || items.length === list.length
    ? applyChecks(schema, items, context)
    : UNREADABLE;
}

/** Whether `value` has fields, and none of them is in `shape`. Absent lists must not read as empty. */
function isOtherObject(shape: z.ZodRawShape, value: object): boolean {
  const keys = Object.keys(value);
  return keys.length > 0 && !keys.some(key => key in shape);
}

/** Required text that the contract allows to be empty, such as a name, is empty when unreadable. */
function readField(schema: Schema, value: unknown, context: Context): unknown {
  const field = readValue(schema, value, context);
  return field === UNREADABLE && z.safeParse(schema, '').success ? '' : field;
}

function readObject(schema: z.ZodObject, value: unknown, context: Context): unknown {
  if (!isRecord(value) || isOtherObject(schema.shape, value)) {
    return reportProblem(context);
  }
  const rule = readingRules.get(schema);
  const fallbacks = rule?.getFallbacks?.(value) ?? {};
  // An object with an id is a record. Without one of its lines, it would be another record.
  const canSkipItems = rule?.canSkipItems ?? !('id' in schema.shape);
  const { problems } = context;
  const fields: Record<string, unknown> = {};
  for (const [key, fieldSchema] of Object.entries<Schema>(schema.shape)) {
    const path = context.path ? `${context.path}.${key}` : key;
    const problemCount = problems.length;
    const field = readField(fieldSchema, value[key], { path, problems, canSkipItems });
    const isMissing = problems.length > problemCount || isAbsent(value[key]);
    fields[key] = isMissing && key in fallbacks ? fallbacks[key] : field;
  }
  const entries = Object.entries(fields).filter(([, field]) => field !== undefined);
  return entries.some(([, field]) => field === UNREADABLE)
    ? UNREADABLE
    : applyChecks(schema, Object.fromEntries(entries), context);
}

/** Reads `value` as the option of `schema` that leaves the fewest problems, a readable one first. */
function readUnion(schema: z.ZodUnion, value: unknown, context: Context): unknown {
  const attempts = schema.options
    .map(option => {
      const problems: string[] = [];
      return { problems, result: readValue(option, value, { ...context, problems }) };
    })
    .sort((a, b) => a.problems.length - b.problems.length);
  const best = attempts.find(({ result }) => result !== UNREADABLE) ?? attempts[0];
  context.problems.push(...(best?.problems ?? []));
  return best?.result;
}

function readRejectedValue(schema: Schema, value: unknown, context: Context): unknown {
  if (schema instanceof z.ZodOptional) {
    return readOptional(schema, value, context);
  }
  if (schema instanceof z.ZodNullable) {
    // A required null is a statement, such as "no sale", so an unreadable value never becomes one.
    return value === undefined ? null : readValue(schema.unwrap(), value, context);
  }
  if (schema instanceof z.ZodObject) {
    return readObject(schema, value, context);
  }
  if (schema instanceof z.ZodArray) {
    return readList(schema, value, context);
  }
  if (schema instanceof z.ZodUnion) {
    return readUnion(schema, value, context);
  }
  // JSON.parse has already rounded a larger number, which would name another id.
  const isNumericText = schema instanceof z.ZodString && Number.isSafeInteger(value);
  return readStrictly(schema, isNumericText ? String(value) : value, context);
}

function readValue(schema: Schema, value: unknown, context: Context): unknown {
  const parsed = z.safeParse(schema, value);
  if (parsed.success) {
    return parsed.data;
  }
  const { normalize, fallback } = readingRules.get(schema) ?? {};
  const result = readRejectedValue(schema, normalize ? normalize(value) : value, context);
  return result === UNREADABLE && fallback !== undefined ? fallback : result;
}

/**
 * Reads what a server sent for `schema`, at `path` of its response. A value that meets the contract
 * costs one strict parse. Any other is read part by part, as docs/admin-api.md describes.
 */
export function readResponse<Value>(
  schema: z.ZodType<Value>,
  body: unknown,
  path = '',
): Reading<Value> {
  const problems: string[] = [];
  const value = readValue(schema, body, { path, problems, canSkipItems: true });
  return value === UNREADABLE
    ? { ok: false, problems }
    : { ok: true, value: value as Value, problems };
}

/** Logs each distinct problem once, however many rows have it. */
export function logProblems(logError: LogError, route: string, problems: string[]): void {
  new Set(problems).forEach(problem => logError(route, problem));
}
