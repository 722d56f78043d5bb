import { useCallback, useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { CameraErrorKind } from '../../adapters/types';
import type { DetectedCode } from '../../domain/scanning/cameraFilter';
import { selectIsForeground } from '../../store/slices/appSlice';
import { errorLogged } from '../../store/slices/errorLogSlice';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useIsScreenFocused } from '../app/useIsScreenFocused';
import { useCameraFilter } from './useCameraFilter';
import type { ScanHandler } from './useHardwareScan';
import { useScannerExit } from './useScannerExit';

type CameraStatus = 'starting' | 'ready' | 'denied' | 'no_camera' | 'failed';

export interface CameraControls {
  status: CameraStatus;
  /** Stays true after `status` leaves ready, until the camera has stopped. */
  isMounted: boolean;
  isActive: boolean;
  /** True while another app holds the camera. */
  isBusy: boolean;
  hasTorch: boolean;
  startCamera(): void;
  openSettings(): void;
  handleCodes(codes: DetectedCode[]): void;
  handleStarted(): void;
  handleStopped(): void;
  handleError(error: unknown, kind: CameraErrorKind): void;
}

/** Asks for the camera, and passes the codes that it detects to `onScan`. */
export function useCamera(onScan: ScanHandler): CameraControls {
  const dispatch = useAppDispatch();
  const { camera } = useAdapters();

  const isForeground = useAppSelector(selectIsForeground);
  const isScreenFocused = useIsScreenFocused();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isBusy, setIsBusy] = useState(false);
  const { isRunning, isMounted, handleStopped } = useScannerExit(status === 'ready');
  const filterCodes = useCameraFilter();
  const isActive = isRunning && isForeground && isScreenFocused;
  // A transient error can recur in every frame, which would displace the rest of the log.
  const lastErrorKindRef = useRef<CameraErrorKind | null>(null);
  // Android's permission prompt also backgrounds the app, so asking on every return would loop.
  const shouldRequestRef = useRef(true);

  const handleError = useCallback(
    (error: unknown, kind: CameraErrorKind) => {
      if (kind === 'fatal' || kind !== lastErrorKindRef.current) {
        dispatch(errorLogged('Camera', error));
      }
      lastErrorKindRef.current = kind;
      setIsBusy(kind === 'busy');
      if (kind === 'fatal') {
        setStatus('failed');
      }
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
      handleError(error, 'fatal');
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
    isMounted,
    isActive,
    isBusy,
    hasTorch: status === 'ready' && camera.getCapabilities()?.hasTorch === true,
    startCamera,
    openSettings() {
      shouldRequestRef.current = true;
      Linking.openSettings();
    },
    handleCodes(codes) {
      // Frames still arrive while the camera stops.
      const scan = isActive ? filterCodes(codes, Date.now()) : null;
      if (scan !== null) {
        onScan(scan);
      }
    },
    handleStarted: () => setIsBusy(false),
    handleStopped,
    handleError,
  };
}
