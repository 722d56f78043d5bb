import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { CameraControls } from '../../hooks/scanning/useCamera';
import { CartNotices } from '../cart/CartNotices';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';

const TEXTS = {
  denied: {
    title: 'Camera access is off',
    message: 'Allow Tillway to use the camera in this device’s settings to scan barcodes.',
  },
  no_camera: {
    title: 'No camera found',
    message: 'If this device has one, restart Tillway. Search and handheld scanners still work.',
  },
  failed: {
    title: 'The camera stopped',
    message: 'Close any other app that uses the camera, then try again.',
  },
};

interface CameraUnavailableProps {
  reason: keyof typeof TEXTS;
  camera: CameraControls;
  title: string;
  onClose: () => void;
}

export function CameraUnavailable({
  reason,
  camera,
  title,
  onClose,
}: CameraUnavailableProps): ReactElement {
  useAnnouncement(TEXTS[reason].title);
  const actions = {
    denied: { label: 'Open settings', onPress: camera.openSettings },
    no_camera: { label: 'Search instead', onPress: onClose },
    failed: { label: 'Try again', onPress: camera.startCamera },
  };
  return (
    <Screen layout="full" header={<Header title={title} onBack={onClose} />}>
      <ScrollArea>
        <EmptyState icon={CameraOff} tone="warning" {...TEXTS[reason]} action={actions[reason]} />
      </ScrollArea>
      <CartNotices />
    </Screen>
  );
}
