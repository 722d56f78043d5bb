import dayjs from 'dayjs';

/** Formats `timestamp` as "2:41 PM". */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('h:mm A');
}

/** Formats like `formatTime`, with the day first unless it is today: "Yesterday, 5:52 PM". */
export function formatDayAndTime(timestamp: string): string {
  const time = dayjs(timestamp);
  if (time.isSame(dayjs(), 'day')) {
    return formatTime(timestamp);
  }
  const isYesterday = time.isSame(dayjs().subtract(1, 'day'), 'day');
  return `${isYesterday ? 'Yesterday' : time.format('MMM D')}, ${formatTime(timestamp)}`;
}

/** Formats `timestamp` as "Today", "Yesterday" or "Monday, Jan 4, 2027". */
export function formatDayHeading(timestamp: string): string {
  const time = dayjs(timestamp);
  if (time.isSame(dayjs(), 'day')) {
    return 'Today';
  }
  const isYesterday = time.isSame(dayjs().subtract(1, 'day'), 'day');
  return isYesterday ? 'Yesterday' : time.format('dddd, MMM D, YYYY');
}
