import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraUnavailable } from '../components/scanner/CameraUnavailable';
import { ScannerFooter } from '../components/scanner/ScannerFooter';
import { Viewfinder } from '../components/scanner/Viewfinder';
import { useCamera } from '../hooks/scanning/useCamera';
import { useScanToCart } from '../components/scanner/useScanToCart';
import type { ScreenProps } from '../navigation/types';

const TITLES = { customer: 'Scan a card', receipt: 'Scan a receipt' };

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const expected = route.params?.expected;
  const handleScan = useScanToCart({
    expected,
    onCustomer: expected === 'customer' ? navigation.goBack : undefined,
    onReceipt:
      expected === 'receipt' ? saleId => navigation.replace('SaleDetail', { saleId }) : undefined,
  });
  const camera = useCamera(handleScan);
  const props = {
    camera,
    title: expected ? TITLES[expected] : 'Scan items',
    onClose: navigation.goBack,
  };

  return (
    <View style={styles.screen}>
      {camera.isMounted || camera.status === 'starting' || camera.status === 'ready' ? (
        <Viewfinder {...props} />
      ) : (
        <CameraUnavailable reason={camera.status} {...props} />
      )}
      <ScannerFooter onDone={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
