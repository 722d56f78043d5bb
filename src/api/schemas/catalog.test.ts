import { buildProduct } from '../../../tests/support/builders';
import { readResponse } from '../readResponse';
import { productSchema } from './catalog';

test('a product with an unknown unit is unreadable', () => {
  expect(readResponse(productSchema, { ...buildProduct(), unit: 'oz' }).ok).toBe(false);
});

test('a product with the unit "Each" is counted, not weighed', () => {
  expect(readResponse(productSchema, { ...buildProduct(), unit: 'Each' })).toMatchObject({
    value: expect.not.objectContaining({ unit: 'Each' }),
  });
});
