import { z } from 'zod';
import { amountSchema, taxRateSchema } from '../money/money';
import { idSchema, revisionSchema, timestampSchema } from '../primitives';

export const MAX_PRODUCT_COUNT = 200_000;

export const productSchema = z.object({
  id: idSchema,
  sku: z.string().max(200),
  barcode: z.array(z.string().max(512)).max(100),
  name: z.string().min(1).max(1_000),
  price: amountSchema,
  taxRate: taxRateSchema,
  stockQty: z.int(),
  trackStock: z.boolean(),
  active: z.boolean(),
  updatedAt: timestampSchema,
  category: z.string().max(200).nullish(),
  revision: revisionSchema.describe("The server's change counter at this product's last change."),
});

export type Product = z.infer<typeof productSchema>;
