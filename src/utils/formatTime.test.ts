import dayjs from 'dayjs';
import { formatDayHeading } from './formatTime';
import { DEFAULT_LOCALE } from './locale';

test.each([
  ['Today', dayjs().toISOString()],
  ['Yesterday', dayjs().subtract(1, 'day').toISOString()],
  ['Monday, Jan 6, 2020', '2020-01-06T12:00:00'],
])('formats a day heading as %s', (expected, timestamp) => {
  expect(formatDayHeading(timestamp, DEFAULT_LOCALE)).toBe(expected);
});
