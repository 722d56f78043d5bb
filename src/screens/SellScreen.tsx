import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartPane } from '../components/cart/CartPane';
import { SellFooter } from '../components/cart/SellFooter';
import { Catalog } from '../components/catalog/Catalog';
import { ProductSearchBar } from '../components/catalog/ProductSearchBar';
import { SellHeader } from '../components/menu/SellHeader';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { Screen } from '../components/ui/Screen';
import { useUnfinishedWorkRedirects } from '../hooks/app/useUnfinishedWorkRedirects';
import { useSearchQuery } from '../hooks/catalog/useSearchQuery';
import { useLayout } from '../hooks/ui/useLayout';
import { spacing } from '../theme';

export function SellScreen(): ReactElement {
  const { isTwoPane, isPhoneLandscape } = useLayout();
  const { query, clearQuery } = useSearchQuery();

  useScanToCart({ canOpenReceipt: true });
  useUnfinishedWorkRedirects();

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
        <Catalog query={query} onClearQuery={clearQuery} />
      </View>
      {isTwoPane ? <CartPane /> : <SellFooter />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  catalog: { flex: 1 },
  search: { paddingTop: spacing.md, paddingBottom: 6, paddingHorizontal: spacing.lg },
  headerSearch: { flex: 1, paddingVertical: spacing.xs },
});
