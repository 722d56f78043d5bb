import { z } from 'zod';

export const idSchema = z.string().min(1).max(200);

/** ISO 8601, in UTC or with an offset. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const portSchema = z.int().min(1).max(65_535);

/** A counter that only increases. */
export const revisionSchema = z.int().min(0);
