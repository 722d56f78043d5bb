import { fillEmptyHours, padHours } from './shiftBreakdown';

function listFilledTotals(secondStart: string): number[] {
  const hours = [
    { startsAt: '2027-01-04T09:00:00Z', total: 100 },
    { startsAt: secondStart, total: 200 },
  ];
  return fillEmptyHours(hours).map(({ total }) => total);
}

test('inserts the hours without sales', () => {
  expect(listFilledTotals('2027-01-04T12:00:00Z')).toEqual([100, 0, 0, 200]);
});

test('leaves out a night without sales', () => {
  expect(listFilledTotals('2027-01-05T08:00:00Z')).toEqual([100, 200]);
});

test('pads a short shift with the hours that follow it', () => {
  expect(padHours([{ startsAt: '2027-01-04T09:00:00Z', total: 100 }], 2)).toEqual([
    { startsAt: '2027-01-04T09:00:00Z', total: 100 },
    { startsAt: '2027-01-04T10:00:00.000Z', total: 0 },
  ]);
});

test('does not pad a shift without sales', () => {
  expect(padHours([], 2)).toEqual([]);
});
