import { useCallback, useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { createRepeatFilter } from '../../domain/scanning/repeatFilter';
import { selectIsForeground } from '../../store/slices/appSlice';
import { errorLogged } from '../../store/slices/errorLogSlice';
import { scanBarcode } from '../../store/thunks/scanThunks';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useConfig } from '../app/useConfig';
import { useIsScreenFocused } from '../app/useIsScreenFocused';

type CameraStatus = 'starting' | 'ready' | 'denied' | 'no_camera' | 'failed';

export interface CameraControls {
  status: CameraStatus;
  isActive: boolean;
  hasTorch: boolean;
  startCamera(): void;
  openSettings(): void;
  handleCodes(codes: string[]): void;
  handleError(error: unknown): void;
}

/** Asks for the camera, and adds the codes that it detects to the cart. */
export function useCamera(): CameraControls {
  const dispatch = useAppDispatch();
  const { camera } = useAdapters();
  const { cameraRepeatIntervalMs } = useConfig();
  const isForeground = useAppSelector(selectIsForeground);
  const isScreenFocused = useIsScreenFocused();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [filterRepeats] = useState(() => createRepeatFilter(cameraRepeatIntervalMs));
  // Android's permission prompt also backgrounds the app, so asking on every return would loop.
  const shouldRequestRef = useRef(true);

  const handleError = useCallback(
    (error: unknown) => {
      dispatch(errorLogged('Camera', error));
      setStatus('failed');
    },
    [dispatch],
  );

  const startCamera = useCallback(async () => {
    setStatus('starting');
    try {
      const permission = await camera.requestPermission();
      if (camera.getCapabilities() === null) {
        setStatus('no_camera');
      } else {
        setStatus(permission === 'granted' ? 'ready' : 'denied');
      }
    } catch (error) {
      handleError(error);
    }
  }, [camera, handleError]);

  useEffect(() => {
    if (isForeground && shouldRequestRef.current) {
      shouldRequestRef.current = false;
      startCamera();
    }
  }, [isForeground, startCamera]);

  return {
    status,
    isActive: isForeground && isScreenFocused,
    hasTorch: status === 'ready' && camera.getCapabilities()?.hasTorch === true,
    startCamera,
    openSettings() {
      shouldRequestRef.current = true;
      Linking.openSettings();
    },
    handleCodes(codes) {
      filterRepeats(codes, Date.now()).forEach(code => dispatch(scanBarcode(code)));
    },
    handleError,
  };
}
