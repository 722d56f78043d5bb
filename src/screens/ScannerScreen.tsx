import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraUnavailable } from '../components/scanner/CameraUnavailable';
import { ScannerFooter } from '../components/scanner/ScannerFooter';
import { Viewfinder } from '../components/scanner/Viewfinder';
import { useCamera } from '../hooks/scanning/useCamera';
import { useScanToCart } from '../hooks/scanning/useScanToCart';
import type { ScreenProps } from '../navigation/types';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const camera = useCamera();
  useScanToCart();

  return (
    <View style={styles.screen}>
      {camera.isMounted || camera.status === 'starting' || camera.status === 'ready' ? (
        <Viewfinder camera={camera} onClose={navigation.goBack} />
      ) : (
        <CameraUnavailable reason={camera.status} camera={camera} onClose={navigation.goBack} />
      )}
      <ScannerFooter onDone={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
