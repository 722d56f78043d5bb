import { applyPriceKey } from './priceEntry';

test('a digit after a preset starts a price', () => {
  expect(applyPriceKey({ mode: 'preset', value: 20 }, '3')).toEqual({ mode: 'price', value: 3 });
});

test('deleting the last digit leaves no value, and so no free item', () => {
  expect(applyPriceKey({ mode: 'price', value: 3 }, 'backspace')).toEqual({
    mode: 'price',
    value: null,
  });
});

test('rejects a percentage above 100', () => {
  expect(applyPriceKey({ mode: 'percent', value: 10 }, '1')).toBeNull();
});

test('rejects a price above 999,999.99', () => {
  expect(applyPriceKey({ mode: 'price', value: 10_000_000 }, '0')).toBeNull();
});
