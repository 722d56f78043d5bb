import { z } from 'zod';
import { MAX_AMOUNT } from '../../domain/money/money';
import { MAX_PORT } from '../../domain/setup/networkAddress';
import { withFallback, withReadingRule } from './readingRules';

export const idSchema = z.string().min(1).max(200);

const OTHER_TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/;

/** Converts "+0000" and "+00" offsets and a space before the time. A time without a zone is UTC. */
function normalizeTimestamp(value: unknown): unknown {
  const [, date, time, hours, minutes = '00'] = OTHER_TIMESTAMP.exec(String(value)) ?? [];
  return date ? `${date}T${time}${hours ? `${hours}:${minutes}` : 'Z'}` : value;
}

/** ISO 8601, in UTC or with an offset. */
export const timestampSchema = withReadingRule(z.iso.datetime({ offset: true }), {
  normalize: normalizeTimestamp,
});

export const portSchema = z.int().min(1).max(MAX_PORT);

/** A counter that only increases. */
export const revisionSchema = z.int().min(0);

/** A single price, tender or total. */
export const amountSchema = withReadingRule(z.int().min(0).max(MAX_AMOUNT), { isEssential: true });

/** A sum of amounts, which can exceed `MAX_AMOUNT`. */
export const centsSchema = z.int().min(0);

export const taxRateSchema = withReadingRule(z.number().min(0).max(1), { isEssential: true });

/** The kinds of something that is only displayed. A kind that the app does not know reads as `other`. */
export function createOpenEnumSchema<const Kind extends string>(
  kinds: readonly Kind[],
): z.ZodType<Kind | 'other', Kind | 'other'> {
  return withFallback(z.enum([...kinds, 'other']), 'other');
}
