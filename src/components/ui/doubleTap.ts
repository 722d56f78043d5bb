import type { GestureResponderEvent } from 'react-native';

/** Two taps are a double tap up to this time and this distance apart. */
export const DOUBLE_TAP_INTERVAL_MS = 600;
const DOUBLE_TAP_RADIUS = 24;

export interface Tap {
  x: number;
  y: number;
  /** When the finger was lifted. A busy device handles the event much later. */
  timestampMs: number;
  repeatKey?: string;
}

/** Returns null for a press without a position, such as a screen reader's. */
export function getTap(event: GestureResponderEvent | undefined, repeatKey?: string): Tap | null {
  if (event?.nativeEvent.pageX === undefined) {
    return null;
  }
  // A touch has the system's `timestamp`. A pointer's click has only `timeStamp`.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, timestampMs: timestamp, repeatKey };
}

/** Whether `tap` completes a double tap and would do anything but repeat a repeatable action. */
export function isAccidentalTap(tap: Tap, previousTap: Tap): boolean {
  const isDoubleTap =
    tap.timestampMs - previousTap.timestampMs <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= DOUBLE_TAP_RADIUS;
  const isRepeat = tap.repeatKey !== undefined && tap.repeatKey === previousTap.repeatKey;
  return isDoubleTap && !isRepeat;
}
