import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_SALE_QUERY_LENGTH } from '../api/schemas/sales';
import { SaleList } from '../components/sales/SaleList';
import { SaleDetailPane } from '../components/sales/SaleDetailPane';
import { useReceiptLookup } from '../components/sales/useReceiptLookup';
import { StatusBadges } from '../components/status/StatusBadges';
import { StatusBanner } from '../components/status/StatusBanner';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { useLayout } from '../hooks/useLayout';
import { useSaleList } from '../hooks/useSaleList';
import type { ScreenProps } from '../navigation/types';
import { colors, sizes, spacing } from '../theme';

export function RecentSalesScreen({ navigation }: ScreenProps<'RecentSales'>): ReactElement {
  const { isTwoPane } = useLayout();
  const [searchText, setSearchText] = useState('');
  const [selectedSaleId, setSelectedSaleId] = useState<string | null>(null);
  const list = useSaleList(searchText);

  const openSale = useCallback(
    (saleId: string) => {
      Keyboard.dismiss();
      setSelectedSaleId(saleId);
      if (!isTwoPane) {
        navigation.navigate('SaleDetail', { saleId });
      }
    },
    [isTwoPane, navigation],
  );
  const submitSearch = useReceiptLookup(saleId => {
    setSearchText('');
    openSale(saleId);
  });

  return (
    <Screen
      layout="full"
      header={
        <Header title="Recent sales" onBack={navigation.goBack} trailing={<StatusBadges />} />
      }
      banner={<StatusBanner />}
      contentStyle={styles.panes}
    >
      <View style={styles.listPane}>
        <SearchField
          placeholder="Search or scan a receipt number"
          value={searchText}
          maxLength={MAX_SALE_QUERY_LENGTH}
          onChangeText={setSearchText}
          onClear={() => setSearchText('')}
          onSubmitEditing={event => submitSearch(event.nativeEvent.text)}
          containerStyle={styles.search}
        />
        <SaleList
          list={list}
          selectedSaleId={isTwoPane ? selectedSaleId : null}
          onOpen={openSale}
          onClearSearch={() => setSearchText('')}
        />
      </View>
      {isTwoPane && (
        <View style={styles.receiptPane}>
          {selectedSaleId !== null && <SaleDetailPane saleId={selectedSaleId} />}
          {selectedSaleId === null && Boolean(list.sales?.length) && (
            <EmptyState
              icon={ReceiptText}
              title="Choose a sale"
              message="Its receipt appears here, ready to print."
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', justifyContent: 'center' },
  listPane: { flex: 1, maxWidth: sizes.contentMaxWidth + 2 * spacing.lg },
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  receiptPane: { flex: 1, backgroundColor: colors.neutralSurface },
});
