import { z } from 'zod';
import { MAX_AMOUNT, taxRateSchema } from '../money/money';
import { idSchema } from '../primitives';

export const pricingRuleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: z.enum(['discount', 'delivery_fee', 'service_fee']),
    mode: z.enum(['percent', 'fixed']),
    value: z.number().min(0).max(MAX_AMOUNT).describe('Percent (10 is 10%), or integer cents.'),
    scope: z.enum(['order', 'line']),
    managerOnly: z.boolean(),
    active: z.boolean(),
    taxRate: taxRateSchema.nullish().describe('Makes a fee taxable.'),
  })
  .refine(rule => rule.mode === 'percent' || Number.isInteger(rule.value), {
    error: 'value must be integer cents when mode is "fixed"',
  });

export type PricingRule = z.infer<typeof pricingRuleSchema>;
