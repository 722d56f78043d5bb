import { z } from 'zod';
import { idSchema } from '../../domain/primitives';
import { saleSchema, saleSummarySchema } from '../../domain/sale/sale';

export const MAX_SALE_QUERY_LENGTH = 64;

export const cancelAttemptResponseSchema = z.object({
  attemptId: idSchema,
  sale: saleSchema.nullable().describe('null when the attempt is stored as rejected.'),
});

export type CancelAttemptResponse = z.infer<typeof cancelAttemptResponseSchema>;

export const saleListQuerySchema = z.object({
  query: z.string().max(MAX_SALE_QUERY_LENGTH).optional().describe('Part of a sale number.'),
  cursor: z.string().optional().describe('From the previous page.'),
});

/** The store's sales, newest first. */
export const salePageSchema = z.object({
  sales: z.array(saleSummarySchema),
  cursor: z.string().nullish().describe('Absent on the last page.'),
});

export type SalePage = z.infer<typeof salePageSchema>;
