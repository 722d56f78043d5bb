import dayjs from 'dayjs';
import { formatDayHeading, formatInlineDayAndTime } from './formatTime';
import { DEFAULT_LOCALE } from './locale';

test.each([
  ['Today', dayjs().toISOString()],
  ['Yesterday', dayjs().subtract(1, 'day').toISOString()],
  ['Monday, Jan 6, 2020', '2020-01-06T12:00:00'],
])('formats a day heading as %s', (expected, timestamp) => {
  expect(formatDayHeading(timestamp, DEFAULT_LOCALE)).toBe(expected);
});

test.each([
  ['yesterday, 5:52 PM', dayjs().subtract(1, 'day').hour(17).minute(52).toISOString()],
  ['Jan 6, 12:00 PM', '2020-01-06T12:00:00'],
])('formats a time inside a sentence as %s', (expected, timestamp) => {
  expect(formatInlineDayAndTime(timestamp, DEFAULT_LOCALE)).toBe(expected);
});
