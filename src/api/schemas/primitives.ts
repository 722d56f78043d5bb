import { z } from 'zod';
import { MAX_AMOUNT } from '../../domain/money/money';
import { MAX_PORT } from '../../domain/setup/networkAddress';

export const idSchema = z.string().min(1).max(200);

/** ISO 8601, in UTC or with an offset. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const portSchema = z.int().min(1).max(MAX_PORT);

/** A counter that only increases. */
export const revisionSchema = z.int().min(0);

/** A single price, tender or total. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);

/** A sum of amounts, which can exceed `MAX_AMOUNT`. */
export const centsSchema = z.int().min(0);

export const taxRateSchema = z.number().min(0).max(1);
