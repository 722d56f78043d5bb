import { applyCountKey, EMPTY_CASH_COUNT, getCountedTotal, getDenominations } from './cashCount';

const COUNTING_QUARTERS = { ...EMPTY_CASH_COUNT, selectedDenomination: 25 };

test.each([[undefined], [null], [[]]])('uses US denominations for %j', storeDenominations => {
  expect(getDenominations(storeDenominations)).toEqual([
    10_000, 5_000, 2_000, 1_000, 500, 200, 100, 50, 25, 10, 5, 1,
  ]);
});

test("lists the store's denominations once each, largest first", () => {
  expect(getDenominations([20, 500, 100, 20])).toEqual([500, 100, 20]);
});

test('totals the notes and coins while a denomination is selected', () => {
  const count = { ...COUNTING_QUARTERS, typedTotal: 999, quantities: { 2000: 3, 25: 7 } };

  expect(getCountedTotal(count)).toBe(6_175);
});

test('ignores the notes and coins while a total is typed', () => {
  const count = { ...EMPTY_CASH_COUNT, typedTotal: 999, quantities: { 2000: 3 } };

  expect(getCountedTotal(count)).toBe(999);
});

test('appends a digit to the selected quantity only', () => {
  const count = { ...COUNTING_QUARTERS, quantities: { 2000: 3, 25: 7 } };

  expect(applyCountKey(count, '2').quantities).toEqual({ 2000: 3, 25: 72 });
});

test('replaces a newly selected quantity with the first digit', () => {
  const count = { ...COUNTING_QUARTERS, quantities: { 25: 7 }, shouldReplaceValue: true };

  expect(applyCountKey(count, '2').quantities).toEqual({ 25: 2 });
});

test('removes one digit of a newly selected quantity with Backspace', () => {
  const count = { ...COUNTING_QUARTERS, quantities: { 25: 72 }, shouldReplaceValue: true };

  expect(applyCountKey(count, 'backspace').quantities).toEqual({ 25: 7 });
});

test('ignores a digit that would exceed a quantity of 9,999', () => {
  const count = { ...COUNTING_QUARTERS, quantities: { 25: 1_000 } };

  expect(applyCountKey(count, '0').quantities).toEqual({ 25: 1_000 });
});
