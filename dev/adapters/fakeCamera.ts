import { useEffect, useEffectEvent } from 'react';
import type { CameraAdapter, CameraErrorKind, CameraViewProps } from '../../src/adapters/types';
import type { DetectedCode } from '../../src/domain/scanning/cameraFilter';

export interface FakeCamera extends CameraAdapter {
  /** What `requestPermission` resolves to. */
  permission: 'granted' | 'denied';
  hasCamera: boolean;
  hasTorch: boolean;
  /** Whether a `CameraView` is mounted with `isActive`. */
  isActive(): boolean;
  isTorchOn(): boolean;
  /** Whether a `CameraView` was ever unmounted with `isActive`, after which iOS never auto-locks. */
  wasUnmountedWhileActive: boolean;
  /** Delivers one frame. A string is a centered barcode. Throws unless a `CameraView` is active. */
  showCodes(codes: (string | DetectedCode)[]): void;
  /** Reports a camera error, by default a fatal one. Throws unless a `CameraView` is active. */
  emitError(kind?: CameraErrorKind): void;
  /** Reports that the camera started, as after an error from which it recovered. */
  emitStarted(): void;
}

export function createCenteredBarcode(value: string): DetectedCode {
  return { value, is2D: false, distanceFromCenter: 0 };
}

/** Reports each change of `isActive` as a start or a stop of the camera. */
export function useCameraEvents({ isActive, onStarted, onStopped }: CameraViewProps): void {
  const reportChange = useEffectEvent(() => (isActive ? onStarted() : onStopped()));
  useEffect(() => reportChange(), [isActive]);
}

export function createFakeCamera(): FakeCamera {
  let activeViewProps: CameraViewProps | null = null;

  function getActiveViewProps(): CameraViewProps {
    if (activeViewProps === null) {
      throw new Error('No CameraView is mounted with isActive set to true');
    }
    return activeViewProps;
  }

  function CameraView(props: CameraViewProps): null {
    useCameraEvents(props);
    useEffect(() => {
      activeViewProps = props.isActive ? props : null;
    }, [props]);
    useEffect(
      () => () => {
        camera.wasUnmountedWhileActive ||= activeViewProps !== null;
        activeViewProps = null;
      },
      [],
    );
    return null;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    hasCamera: true,
    hasTorch: true,
    wasUnmountedWhileActive: false,
    CameraView,
    requestPermission: async () => camera.permission,
    getCapabilities: () => (camera.hasCamera ? { hasTorch: camera.hasTorch } : null),
    isActive: () => activeViewProps !== null,
    isTorchOn: () => activeViewProps?.isTorchOn ?? false,
    showCodes: codes =>
      getActiveViewProps().onCodesDetected(
        codes.map(code => (typeof code === 'string' ? createCenteredBarcode(code) : code)),
      ),
    emitError: (kind = 'fatal') =>
      getActiveViewProps().onError(new Error('Injected camera failure'), kind),
    emitStarted: () => getActiveViewProps().onStarted(),
  };
  return camera;
}
