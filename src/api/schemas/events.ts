import { z } from 'zod';
import { customerSchema } from './customers';
import { idSchema, revisionSchema } from './primitives';

const stockChangeSchema = z.object({
  productId: idSchema,
  stockQty: z.int(),
  revision: revisionSchema,
});

export type StockChange = z.infer<typeof stockChangeSchema>;

/** A server-sent event: `event` is its event field and `data` its parsed JSON data field. */
export const serverEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('stock'), data: stockChangeSchema }),
  z.object({ event: z.literal('customer'), data: customerSchema }),
  z.object({ event: z.enum(['catalog', 'held-carts', 'heartbeat']), data: z.object({}) }),
]);

export type ServerEvent = z.infer<typeof serverEventSchema>;
