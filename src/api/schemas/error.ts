import { z } from 'zod';
import { idSchema } from './primitives';
import { withFallback } from './readingRules';

export const errorResponseSchema = z.object({
  code: z.string().min(1),
  message: withFallback(z.string().min(1), 'The store server declined the request.').describe(
    'Shown to the cashier.',
  ),
  attemptId: idSchema
    .nullish()
    .describe('Present when the error is the outcome of a sale attempt.'),
  saleNumber: z.string().nullish().describe('Present with cart_already_sold.'),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
