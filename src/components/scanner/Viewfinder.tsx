import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { CameraControls } from '../../hooks/scanning/useCamera';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { sizes, spacing } from '../../theme';
import { CartNotices } from '../cart/CartNotices';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ScanFrame } from './ScanFrame';

interface ViewfinderProps {
  camera: CameraControls;
  title: string;
  onClose: () => void;
}

/** The camera image with its controls, frame and notices. */
export function Viewfinder({ camera, title, onClose }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { CameraView } = useAdapters().camera;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={styles.container}>
      {camera.isActive && <StatusBar barStyle="light-content" />}
      {camera.isMounted && (
        <CameraView
          isActive={camera.isActive}
          isTorchOn={isTorchOn && camera.isActive}
          onCodesDetected={camera.handleCodes}
          onStarted={camera.handleStarted}
          onStopped={camera.handleStopped}
          onError={camera.handleError}
        />
      )}
      <View style={[styles.scrim, sidePadding, { paddingTop: insets.top }]}>
        <View style={styles.bar}>
          <IconButton variant="camera" icon={X} label="Close scanner" onPress={onClose} />
          <Text role="heading" variant="heading" color="onFill">
            {title}
          </Text>
          <View style={styles.torch}>
            {camera.hasTorch && (
              <IconButton
                variant="camera"
                icon={isTorchOn ? FlashlightOff : Flashlight}
                color={isTorchOn ? 'loyalty' : 'onFill'}
                label={isTorchOn ? 'Turn light off' : 'Turn light on'}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
        </View>
      </View>
      <View style={[styles.content, sidePadding]}>
        <ScanFrame
          hint={
            camera.isBusy ? 'Another app is using the camera' : 'Hold a barcode inside the frame'
          }
        />
        <CartNotices />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { flex: 1, backgroundColor: colors.cameraBackground },
  scrim: { backgroundColor: colors.cameraScrim },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  torch: { width: sizes.control },
  content: { flex: 1 },
}));
