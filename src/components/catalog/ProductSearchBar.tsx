import type { ReactElement } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useSearchQuery } from '../../hooks/catalog/useSearchQuery';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { scanSearchEnded, selectSearchedScanId } from '../../store/slices/cartFeedbackSlice';
import {
  findProductsByBarcode,
  findProductsByPlu,
  searchProducts,
} from '../../store/thunks/catalog/catalogThunks';
import { CodeKeypadButton } from '../lineEntry/CodeKeypadButton';
import { SearchOrScanBar } from '../scanner/SearchOrScanBar';
import { useSellProduct } from './useSellProduct';

const SEARCH_LABEL = 'Search name, SKU or barcode';
const NUMERIC_CODE = /^\d{3,}$/;

/** The search field and the camera button. Enter adds a typed code or PLU, and keeps typed words. */
export function ProductSearchBar({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();

  const { isTablet } = useLayout();
  const isKeyboardOpen = useIsSoftKeyboardOpen();
  const isScreenFocused = useIsScreenFocused();
  const { query, setQuery, clearQuery } = useSearchQuery();
  const sellProduct = useSellProduct(true);
  const searchedScanId = useAppSelector(state =>
    isScreenFocused ? selectSearchedScanId(state) : null,
  );

  /** A search for an entry of Not added that is given up must not resolve it later. */
  function endSearch(): void {
    clearQuery();
    dispatch(scanSearchEnded());
  }

  function isTypedCode(text: string): boolean {
    return (
      dispatch(findProductsByBarcode(text)).length > 0 ||
      (NUMERIC_CODE.test(text) && dispatch(searchProducts({ query: text, limit: 1 })).length === 0)
    );
  }

  function submitQuery(): void {
    const [product, ...otherProducts] = dispatch(findProductsByPlu(query));
    if (product && otherProducts.length === 0) {
      sellProduct(product.id);
      clearQuery();
    }
    if (isKeyboardOpen && query !== '') {
      Keyboard.dismiss();
    }
  }

  return (
    <SearchOrScanBar
      // A phone ignores focus() during a screen transition, so Not added's Search remounts the field.
      key={searchedScanId}
      autoFocus={searchedScanId !== null}
      aria-label={SEARCH_LABEL}
      placeholder={isTablet ? SEARCH_LABEL : 'Search or scan'}
      value={query}
      submitBehavior="submit"
      isTypedCode={isTypedCode}
      onChangeText={setQuery}
      onSubmitEditing={submitQuery}
      onScan={endSearch}
      onBlur={query === '' ? endSearch : undefined}
      onClear={clearQuery}
      extraButton={<CodeKeypadButton />}
      containerStyle={style}
    />
  );
}
