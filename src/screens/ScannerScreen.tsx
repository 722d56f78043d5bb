import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraPane } from '../components/scanner/CameraPane';
import { ScannerFooter } from '../components/scanner/ScannerFooter';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { Button } from '../components/ui/Button';
import { Footer } from '../components/ui/Footer';
import type { ExpectedScan } from '../domain/scanning/scanOutcome';
import { useAppNavigation } from '../hooks/app/useAppNavigation';
import { useHardwareScan } from '../hooks/scanning/useHardwareScan';
import type { CodeScanScreen, ScreenProps } from '../navigation/types';

const TITLES = { customer: 'Scan a card', receipt: 'Scan a receipt' };
const CODE_TITLES = { NewCustomer: TITLES.customer, PriceCheck: 'Scan an item' };

function CartScanner({ expected }: { expected?: ExpectedScan }): ReactElement {
  const navigation = useAppNavigation();
  const handleScan = useScanToCart({
    expected,
    onCustomer: expected === 'customer' ? navigation.goBack : undefined,
    onReceipt:
      expected === 'receipt' ? saleId => navigation.replace('SaleDetail', { saleId }) : undefined,
  });
  return (
    <View style={styles.screen}>
      <CameraPane
        title={expected ? TITLES[expected] : 'Scan items'}
        onScan={handleScan}
        onClose={navigation.goBack}
      />
      <ScannerFooter onDone={navigation.goBack} />
    </View>
  );
}

function CodeScanner({ returnTo }: { returnTo: CodeScanScreen }): ReactElement {
  const navigation = useAppNavigation();

  function returnScan(cameraScan: string): void {
    navigation.popTo(returnTo, { cameraScan }, { merge: true });
  }

  useHardwareScan(returnScan);
  return (
    <View style={styles.screen}>
      <CameraPane title={CODE_TITLES[returnTo]} onScan={returnScan} onClose={navigation.goBack} />
      <Footer>
        <Button variant="outline" label="Cancel" onPress={navigation.goBack} />
      </Footer>
    </View>
  );
}

export function ScannerScreen({ route: { params } }: ScreenProps<'Scanner'>): ReactElement {
  return params && 'returnTo' in params ? (
    <CodeScanner returnTo={params.returnTo} />
  ) : (
    <CartScanner expected={params?.expected} />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
