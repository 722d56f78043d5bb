import vectors from '../../../docs/vectors/labels.json';
import { buildProduct } from '../../../tests/support/builders';
import { createLabelEntry, createOpenPriceEntry, createWeightEntry } from './lineEntries';

function createPoundEntry(thousandths: number, pricePerUnit = 69) {
  return createWeightEntry({ thousandths, unit: 'lb', pricePerUnit });
}

test.each([
  [2_340, 69, 161],
  [500, 1, 1],
  [499, 1, 0],
  [1_005, 100, 101],
  [999_999, 69, 69_000],
])('%i thousandths at %i cents cost %i', (thousandths, pricePerUnit, unitPrice) => {
  expect(createPoundEntry(thousandths, pricePerUnit)).toMatchObject({ value: { unitPrice } });
});

test.each([
  [0, 'The weight must be above 0.'],
  [1_000_000, 'The weight must be below 1000.'],
])('rejects a weight of %i thousandths', (thousandths, message) => {
  expect(createPoundEntry(thousandths)).toMatchObject({ error: { message } });
});

test('rejects a weight whose price is above the limit', () => {
  expect(createPoundEntry(2_000, 99_999_999)).toMatchObject({
    error: { message: 'That price is above the limit.' },
  });
});

test.each([
  [0, 'The price must be above 0.'],
  [100_000_000, 'That price is above the limit.'],
])('rejects an open price of %i', (price, message) => {
  expect(createOpenPriceEntry(price)).toMatchObject({ error: { message } });
});

test('an open price has no blank description', () => {
  expect(createOpenPriceEntry(250, { description: '  ' })).toEqual({
    ok: true,
    value: { unitPrice: 250, details: { openPrice: {} } },
  });
});

test.each(vectors.labels)(
  'label $scan costs $unitPrice',
  ({ scan, unitPrice, pricePerUnit = 9_999, ...label }) => {
    const product = buildProduct({ unit: 'kg', price: pricePerUnit });

    expect(createLabelEntry({ ...label, code: scan }, product)).toMatchObject({
      value: { unitPrice, details: { labelCode: scan } },
    });
  },
);

test.each([
  [{ price: 0 }, 'The label of Tea has no price or weight'],
  [{ thousandths: 0 }, 'The label of Tea has no price or weight'],
  [{ thousandths: 500 }, 'Tea is not sold by weight, but its label has one'],
])('rejects a label with %j for a counted product', (fields, message) => {
  expect(createLabelEntry({ code: '', plu: '1', ...fields }, buildProduct())).toMatchObject({
    error: { message },
  });
});
