import { useEffect, useRef, type RefObject } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useConfig } from '../app/useConfig';

/** How far apart the two touches of a double tap can land. */
const DOUBLE_TAP_RADIUS = 32;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
  isControlMountedRef: RefObject<boolean>;
}

/** Module-level, because the two taps land on different controls. */
let lastTap: Tap | null = null;

/**
 * Returns a function that tells whether a press is the second half of a double tap whose first
 * half closed a dialog or a screen. That tap was not meant for the control that came into view.
 */
export function useDoubleTapFilter(): (event?: GestureResponderEvent) => boolean {
  const { pressGuardMs } = useConfig();
  const isControlMountedRef = useRef(false);
  useEffect(() => {
    isControlMountedRef.current = true;
    return () => {
      isControlMountedRef.current = false;
    };
  }, []);

  return event => {
    // A press by a screen reader has no position.
    const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
    const timeMs = performance.now();
    const isSecondTap =
      lastTap !== null &&
      !lastTap.isControlMountedRef.current &&
      timeMs - lastTap.timeMs < pressGuardMs &&
      Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP_RADIUS;
    if (!isSecondTap) {
      lastTap = { x, y, timeMs, isControlMountedRef };
    }
    return isSecondTap;
  };
}
