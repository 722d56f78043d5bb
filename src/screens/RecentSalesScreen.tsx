import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { MAX_SALE_QUERY_LENGTH } from '../api/schemas/sales';
import { ReceiptSkeleton } from '../components/receipt/ReceiptSkeleton';
import { SaleDetailPane } from '../components/sales/SaleDetailPane';
import { SaleList } from '../components/sales/SaleList';
import { useReceiptLookup } from '../components/sales/useReceiptLookup';
import { SearchOrScanBar } from '../components/scanner/SearchOrScanBar';
import { StatusScreen } from '../components/status/StatusScreen';
import { Text } from '../components/ui/Text';
import { useSaleList } from '../hooks/sales/useSaleList';
import { useLayout } from '../hooks/ui/useLayout';
import { createStyleHook } from '../hooks/ui/useTheme';
import type { ScreenProps } from '../navigation/types';
import { sizes, spacing } from '../theme';

interface ReceiptPreviewProps {
  saleId: string | null;
  isLoading: boolean;
}

function ReceiptPreview({ saleId, isLoading }: ReceiptPreviewProps): ReactElement {
  const styles = useStyles();
  if (saleId !== null) {
    return <SaleDetailPane saleId={saleId} />;
  }
  return isLoading ? (
    <ReceiptSkeleton />
  ) : (
    <View style={styles.placeholder}>
      <Text color="textSecondary">The receipt of the selected sale appears here.</Text>
    </View>
  );
}

export function RecentSalesScreen({ navigation }: ScreenProps<'RecentSales'>): ReactElement {
  const styles = useStyles();
  const { isTwoPane } = useLayout();
  const [searchText, setSearchText] = useState('');
  const [selectedSaleId, setSelectedSaleId] = useState<string | null>(null);
  const list = useSaleList(searchText);

  // Selected once for each search, so that neither a new sale nor an earlier result takes its place.
  const firstSaleId = list.isStale ? undefined : list.sales?.[0]?.id;
  if (selectedSaleId === null && firstSaleId !== undefined) {
    setSelectedSaleId(firstSaleId);
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setSelectedSaleId(null);
  }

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
    <StatusScreen layout="full" title="Recent sales" contentStyle={styles.panes}>
      <View style={styles.listPane}>
        <SearchOrScanBar
          scannerParams={{ expected: 'receipt' }}
          placeholder="Search or scan a receipt number"
          value={searchText}
          maxLength={MAX_SALE_QUERY_LENGTH}
          onChangeText={changeSearchText}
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
          <ReceiptPreview saleId={selectedSaleId} isLoading={list.isStale} />
        </View>
      )}
    </StatusScreen>
  );
}

const useStyles = createStyleHook(colors => ({
  panes: { flexDirection: 'row', justifyContent: 'center' },
  listPane: { flex: 1, maxWidth: sizes.contentMaxWidth + 2 * spacing.lg },
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  receiptPane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.inputBorder },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
