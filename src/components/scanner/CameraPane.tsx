import type { ReactElement } from 'react';
import { useCamera } from '../../hooks/scanning/useCamera';
import type { ScanHandler } from '../../hooks/scanning/useHardwareScan';
import { CameraUnavailable } from './CameraUnavailable';
import { Viewfinder } from './Viewfinder';

interface CameraPaneProps {
  title: string;
  onScan: ScanHandler;
  onClose: () => void;
}

/** The viewfinder, or why the camera is unavailable. */
export function CameraPane({ onScan, ...props }: CameraPaneProps): ReactElement {
  const camera = useCamera(onScan);
  return camera.isMounted || camera.status === 'starting' || camera.status === 'ready' ? (
    <Viewfinder camera={camera} {...props} />
  ) : (
    <CameraUnavailable reason={camera.status} camera={camera} {...props} />
  );
}
