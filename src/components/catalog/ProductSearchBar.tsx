import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { extractScan, type CatalogLookup } from '../../domain/scanning/extractScan';
import { createScanBuffer } from '../../domain/scanning/scanBuffer';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { findProductsByBarcode, searchProducts } from '../../store/thunks/catalogThunks';
import { scanBarcode } from '../../store/thunks/scanThunks';
import { spacing } from '../../theme';
import { KEEP_FOCUS_ON_SUBMIT } from '../scanner/keepFocusOnSubmit';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

interface ProductSearchBarProps {
  /** Read into the field only on mount: a controlled field would join fast scans. */
  query: string;
  onQueryChange: (query: string) => void;
  style: StyleProp<ViewStyle>;
}

/** The search field, which also receives hardware scans while focused, and the camera button. */
export const ProductSearchBar = memo(
  ({ query, onQueryChange, style }: ProductSearchBarProps): ReactElement => {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const isKeyboardOpen = useIsSoftKeyboardOpen();
    const inputRef = useRef<TextInput>(null);
    const [initialQuery] = useState(query);
    const [scanBuffer] = useState(createScanBuffer);

    const catalog: CatalogLookup = {
      isKnownCode: text => dispatch(findProductsByBarcode(text)).length > 0,
      hasSearchResults: text => dispatch(searchProducts({ query: text, limit: 1 })).length > 0,
    };

    function clearField(): void {
      inputRef.current?.clear();
      onQueryChange('');
    }

    function handleChangeText(text: string): void {
      scanBuffer.noteChange(text);
      onQueryChange(scanBuffer.getRemainder(text));
    }

    function handleSubmit(text: string): void {
      const remainder = scanBuffer.getRemainder(text).trim();
      const scan = remainder === '' ? null : extractScan(remainder, catalog);
      if (scan !== null) {
        scanBuffer.consumeScan(text);
        clearField();
        dispatch(scanBarcode(scan));
      } else if (isKeyboardOpen && remainder !== '') {
        inputRef.current?.blur();
      }
    }

    return (
      <View style={[styles.bar, style]}>
        <SearchField
          ref={inputRef}
          placeholder="Search name, SKU or barcode"
          defaultValue={initialQuery}
          hasText={query !== ''}
          {...KEEP_FOCUS_ON_SUBMIT}
          onChangeText={handleChangeText}
          onSubmitEditing={event => handleSubmit(event.nativeEvent.text)}
          onClear={clearField}
          containerStyle={styles.field}
        />
        <IconButton
          variant="solid"
          icon={ScanBarcode}
          label="Scan with camera"
          onPress={() => navigation.navigate('Scanner')}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
