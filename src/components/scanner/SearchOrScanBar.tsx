import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { RootStackParamList } from '../../navigation/types';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

interface SearchOrScanBarProps extends ComponentProps<typeof SearchField> {
  /** Without them, the camera adds products to the cart. */
  scannerParams?: RootStackParamList['Scanner'];
  /** Shown before the camera button. */
  extraButton?: ReactElement;
}

/** A search field and the camera button. */
export function SearchOrScanBar({
  scannerParams,
  extraButton,
  containerStyle,
  ...fieldProps
}: SearchOrScanBarProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={[styles.bar, containerStyle]}>
      <SearchField {...fieldProps} containerStyle={styles.field} />
      {extraButton}
      <IconButton
        variant="solid"
        icon={ScanBarcode}
        label="Scan with camera"
        onPress={() => navigation.navigate('Scanner', scannerParams)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
