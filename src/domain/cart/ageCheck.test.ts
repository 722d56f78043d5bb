import { getLatestBirthDate } from './ageCheck';

test.each([
  ['2027-01-10T12:00:00', '2006-01-10'],
  ['2028-02-29T12:00:00', '2007-02-28'],
  ['2029-02-28T12:00:00', '2008-02-28'],
])('on %s, someone of 21 was born by %s', (now, expectedDate) => {
  expect(getLatestBirthDate(21, now)).toBe(expectedDate);
});
