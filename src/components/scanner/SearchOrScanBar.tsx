import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExpectedScan } from '../../domain/scanning/scanOutcome';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

interface SearchOrScanBarProps extends ComponentProps<typeof SearchField> {
  /** What the camera looks for, other than products. */
  expected?: ExpectedScan;
  /** Shown before the camera button. */
  extraButton?: ReactElement;
}

/** A search field and the camera button. */
export function SearchOrScanBar({
  expected,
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
        onPress={() => navigation.navigate('Scanner', expected && { expected })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
