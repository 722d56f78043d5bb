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
  const [isStopped, setIsStopped] = useState(true);

  useEffect(() => {
    if (isNeeded) {
      setIsStopped(false);
      return undefined;
    }
    const timer = setTimeout(() => setIsStopped(true), cameraStopTimeoutMs);
    return () => clearTimeout(timer);
  }, [isNeeded, cameraStopTimeoutMs]);

  return { isMounted: isNeeded || !isStopped, handleStopped: () => setIsStopped(!isNeeded) };
}
