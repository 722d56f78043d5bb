import { useLayoutEffect, useRef } from 'react';
import { useConfig } from '../app/useConfig';

/**
 * Returns `onPress`, ignored for `pressGuardMs` after mounting, after each accepted press and after
 * `guardKey` changes. It renders nothing, so the button never looks disabled.
 */
export function usePressGuard(onPress: () => void, guardKey = ''): () => void {
  const { pressGuardMs } = useConfig();
  const guardStartMsRef = useRef(0);

  useLayoutEffect(() => {
    guardStartMsRef.current = performance.now();
  }, [guardKey]);

  return () => {
    if (performance.now() - guardStartMsRef.current >= pressGuardMs) {
      guardStartMsRef.current = performance.now();
      onPress();
    }
  };
}
