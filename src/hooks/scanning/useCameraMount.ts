import { useEffect, useState } from 'react';
import { useConfig } from '../app/useConfig';

export interface CameraMount {
  isMounted: boolean;
  handleStopped(): void;
}

/**
 * Keeps the camera view mounted after `isNeeded` turns false, until the camera has stopped. A camera
 * that was not running reports no stop, hence the timeout.
 */
export function useCameraMount(isNeeded: boolean): CameraMount {
  const { cameraStopTimeoutMs } = useConfig();
  const [isMounted, setIsMounted] = useState(isNeeded);
  if (isNeeded && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isNeeded) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), cameraStopTimeoutMs);
    return () => clearTimeout(timer);
  }, [isNeeded, cameraStopTimeoutMs]);

  return { isMounted, handleStopped: () => setIsMounted(isNeeded) };
}
