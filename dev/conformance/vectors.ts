import { z } from 'zod';
import totalsVectors from '../../docs/vectors/totals.json';
import { pricingRuleSchema } from '../../src/api/schemas/catalog';
import { lineSchema, totalsSchema } from '../../src/api/schemas/pricing';

const totalsVectorSchema = z.object({
  name: z.string(),
  input: z.object({
    lines: z.array(lineSchema),
    rules: z.array(pricingRuleSchema),
    pricesIncludeTax: z.boolean(),
  }),
  expected: totalsSchema,
});

export type TotalsVector = z.infer<typeof totalsVectorSchema>;

export const TOTALS_VECTORS = totalsVectorSchema.array().parse(totalsVectors);
