import dayjs from 'dayjs';
import type { Locale } from './locale';

const DAY_PATTERNS = { mdy: 'MMM D', dmy: 'D MMM', ymd: 'MMM D' };
const DATE_PATTERNS = { mdy: 'MMM D, YYYY', dmy: 'D MMM YYYY', ymd: 'YYYY-MM-DD' };

/** Formats `timestamp` as "2:41 PM" or "14:41", in the device's time zone. */
export function formatTime(timestamp: string, locale: Locale): string {
  return dayjs(timestamp).format(locale.uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** Formats the start of an hour as "2 PM" or "14:00". A server's hour may start at half past. */
export function formatHour(timestamp: string, locale: Locale): string {
  const time = dayjs(timestamp);
  return locale.uses24HourClock || time.minute() !== 0
    ? formatTime(timestamp, locale)
    : time.format('h A');
}

/** Formats `timestamp` as "Jan 4, 2027", "4 Jan 2027" or "2027-01-04". */
export function formatDate(timestamp: string, locale: Locale): string {
  return dayjs(timestamp).format(DATE_PATTERNS[locale.dateOrder]);
}

function getRelativeDay(timestamp: string): 'Today' | 'Yesterday' | null {
  if (dayjs().isSame(timestamp, 'day')) {
    return 'Today';
  }
  return dayjs().subtract(1, 'day').isSame(timestamp, 'day') ? 'Yesterday' : null;
}

/** Formats like `formatTime`, with the day first unless it is today: "Yesterday, 5:52 PM". */
export function formatDayAndTime(timestamp: string, locale: Locale): string {
  const day = getRelativeDay(timestamp) ?? dayjs(timestamp).format(DAY_PATTERNS[locale.dateOrder]);
  const time = formatTime(timestamp, locale);
  return day === 'Today' ? time : `${day}, ${time}`;
}

/** Formats like `formatDayAndTime`, for use inside a sentence: "yesterday, 5:52 PM". */
export function formatInlineDayAndTime(timestamp: string, locale: Locale): string {
  return formatDayAndTime(timestamp, locale).replace('Yesterday', 'yesterday');
}

/** Formats `timestamp` as "Today", "Yesterday" or "Monday, Jan 4, 2027". */
export function formatDayHeading(timestamp: string, locale: Locale): string {
  return (
    getRelativeDay(timestamp) ??
    `${dayjs(timestamp).format('dddd')}, ${formatDate(timestamp, locale)}`
  );
}
