import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CartPane } from '../components/cart/CartPane';
import { SellFooter } from '../components/cart/SellFooter';
import { Catalog } from '../components/catalog/Catalog';
import { ProductSearchBar } from '../components/catalog/ProductSearchBar';
import { SellHeader } from '../components/menu/SellHeader';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { StatusBanner } from '../components/status/StatusBanner';
import { Screen } from '../components/ui/Screen';
import { useUnfinishedWorkRedirects } from '../hooks/app/useUnfinishedWorkRedirects';
import { useLayout } from '../hooks/ui/useLayout';
import { spacing } from '../theme';

/** Memoized, because the hooks of `SellScreen` render whenever another screen opens or closes. */
const SellLayout = memo((): ReactElement => {
  const { hasTallCartPane, isTwoPane, isPhoneLandscape } = useLayout();
  const insets = useSafeAreaInsets();

  const searchBar = (
    <ProductSearchBar style={isPhoneLandscape ? styles.headerSearch : styles.search} />
  );

  return (
    <Screen
      layout="full"
      header={<SellHeader searchBar={isPhoneLandscape ? searchBar : undefined} />}
      contentStyle={isTwoPane && styles.panes}
    >
      <View style={styles.catalog}>
        {!isPhoneLandscape && searchBar}
        <Catalog />
        {isTwoPane && !hasTallCartPane && (
          <View style={{ paddingBottom: insets.bottom }}>
            <StatusBanner />
          </View>
        )}
      </View>
      {isTwoPane ? <CartPane /> : <SellFooter />}
    </Screen>
  );
});

export function SellScreen(): ReactElement {
  useScanToCart({ canOpenReceipt: true });
  useUnfinishedWorkRedirects();
  return <SellLayout />;
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  catalog: { flex: 1 },
  search: { paddingTop: spacing.md, paddingBottom: 6, paddingHorizontal: spacing.lg },
  headerSearch: { flex: 1, paddingVertical: spacing.xs },
});
