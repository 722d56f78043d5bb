import { useLayoutEffect } from 'react';
import type { CameraAdapter, CameraViewProps } from '../../src/adapters/types';

export interface FakeCamera extends CameraAdapter {
  /** What `requestPermission` resolves to. */
  permission: 'granted' | 'denied';
  hasCamera: boolean;
  hasTorch: boolean;
  /** Whether a `CameraView` is mounted with `isActive`. */
  isActive(): boolean;
  isTorchOn(): boolean;
  /** Delivers one frame containing `codes`. Throws unless a `CameraView` is active. */
  showCodes(codes: string[]): void;
  /** Reports a camera failure. Throws unless a `CameraView` is active. */
  emitError(): void;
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
    useLayoutEffect(() => {
      if (!props.isActive) {
        return undefined;
      }
      activeViewProps = props;
      return () => {
        activeViewProps = null;
      };
    }, [props]);
    return null;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    hasCamera: true,
    hasTorch: true,
    CameraView,
    requestPermission: async () => camera.permission,
    getCapabilities: () => (camera.hasCamera ? { hasTorch: camera.hasTorch } : null),
    isActive: () => activeViewProps !== null,
    isTorchOn: () => activeViewProps?.isTorchOn ?? false,
    showCodes: codes => getActiveViewProps().onCodesDetected(codes),
    emitError: () => getActiveViewProps().onError(new Error('Injected camera failure')),
  };
  return camera;
}
