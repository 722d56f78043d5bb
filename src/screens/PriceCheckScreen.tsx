import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PriceCheckContent } from '../components/priceCheck/PriceCheckContent';
import { SearchOrScanBar } from '../components/scanner/SearchOrScanBar';
import { StatusScreen } from '../components/status/StatusScreen';
import { ActionPair } from '../components/ui/ActionPair';
import { Button } from '../components/ui/Button';
import { showFailure } from '../components/ui/showFailure';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { usePriceCheck } from '../hooks/catalog/usePriceCheck';
import { useIsSoftKeyboardOpen } from '../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { selectProductById } from '../store/slices/productsSlice';
import { sellPriceMatch, type PriceMatch } from '../store/thunks/catalog/priceCheckThunks';
import { centeredColumn, sizes, spacing } from '../theme';

export function PriceCheckScreen({ navigation }: ScreenProps<'PriceCheck'>): ReactElement {
  const dispatch = useAppDispatch();
  const { isPhoneLandscape } = useLayout();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const { query, view, setQuery, selectProduct, isProductCode } = usePriceCheck();
  const match = view.type === 'product' ? view.match : null;
  const isForSale = useAppSelector(state =>
    Boolean(match && selectProductById(state, match.productId)?.active),
  );

  function addToCart(addedMatch: PriceMatch): void {
    const result = dispatch(sellPriceMatch(addedMatch));
    showFailure(result);
    if (result.ok) {
      navigation.goBack();
    }
  }

  const actions = (
    <View style={[styles.actions, !isPhoneLandscape && styles.centered]}>
      <ActionPair
        secondaryAction={
          <Button
            variant="outline"
            label="Add to cart"
            disabled={!isForSale}
            onPress={() => match && addToCart(match)}
          />
        }
        mainAction={<Button label="Done" onPress={navigation.goBack} />}
      />
    </View>
  );

  return (
    <StatusScreen
      layout="full"
      title="Price check"
      offlineMessage="Prices may be out of date."
      footer={!isSoftKeyboardOpen && actions}
    >
      <View style={[styles.content, !isPhoneLandscape && centeredColumn]}>
        <SearchOrScanBar
          scannerParams={{ returnTo: 'PriceCheck' }}
          placeholder="Search or scan"
          value={query}
          isTypedCode={isProductCode}
          onChangeText={setQuery}
          onClear={() => setQuery('')}
          containerStyle={[styles.search, isPhoneLandscape && styles.compactSearch]}
        />
        <PriceCheckContent view={view} onSelect={selectProduct} />
      </View>
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  actions: { gap: 10 },
  centered: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
  search: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  compactSearch: { paddingTop: spacing.sm, paddingBottom: 0 },
});
