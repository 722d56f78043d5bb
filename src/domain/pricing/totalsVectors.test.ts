import vectors from '../../../docs/vectors/totals.json';
import { calculateTotals, type PricingInput } from './pricing';

test.each(vectors)('$name', ({ input, expected }) => {
  expect(calculateTotals(input as PricingInput)).toMatchObject(expected);
});
