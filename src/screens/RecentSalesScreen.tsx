import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { MAX_SALE_QUERY_LENGTH } from '../api/schemas/sales';
import { ReceiptSkeleton } from '../components/receipt/ReceiptSkeleton';
import { RecordList } from '../components/sales/RecordList';
import { RefundDetailPane } from '../components/sales/RefundDetailPane';
import { SaleDetailPane } from '../components/sales/SaleDetailPane';
import { useReceiptLookup } from '../components/sales/useReceiptLookup';
import { SearchOrScanBar } from '../components/scanner/SearchOrScanBar';
import { StatusScreen } from '../components/status/StatusScreen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Text } from '../components/ui/Text';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useRecordList, type RecordKind } from '../hooks/sales/useRecordList';
import { useSelectedRecord } from '../hooks/sales/useSelectedRecord';
import { useLayout } from '../hooks/ui/useLayout';
import { createStyleHook } from '../hooks/ui/useTheme';
import type { ScreenProps } from '../navigation/types';
import { selectHasFeature } from '../store/slices/catalogSlice';
import { sizes, spacing } from '../theme';

const KIND_OPTIONS = [
  { value: 'sale', label: 'Sales' },
  { value: 'refund', label: 'Refunds' },
] as const;

interface RecordPreviewProps {
  kind: RecordKind;
  id: string | null;
  isLoading: boolean;
}

function RecordPreview({ kind, id, isLoading }: RecordPreviewProps): ReactElement {
  const styles = useStyles();
  if (id !== null) {
    return kind === 'sale' ? <SaleDetailPane saleId={id} /> : <RefundDetailPane refundId={id} />;
  }
  return isLoading ? (
    <ReceiptSkeleton />
  ) : (
    <View style={styles.placeholder}>
      <Text color="textSecondary">The receipt of the selected {kind} appears here.</Text>
    </View>
  );
}

export function RecentSalesScreen({ navigation }: ScreenProps<'RecentSales'>): ReactElement {
  const styles = useStyles();
  const { isPhoneLandscape, isTwoPane } = useLayout();
  const [searchText, setSearchText] = useState('');

  const [kind, setKind] = useState<RecordKind>('sale');
  const hasRefunds = useAppSelector(state => selectHasFeature(state, 'refunds'));
  const list = useRecordList(kind, searchText);

  const [selectedId, setSelectedId] = useSelectedRecord(list);

  function changeSearchText(text: string): void {
    setSearchText(text);
    setSelectedId(null);
  }

  function changeKind(nextKind: RecordKind): void {
    setKind(nextKind);
    setSelectedId(null);
  }

  const openRecord = useCallback(
    (recordKind: RecordKind, id: string) => {
      Keyboard.dismiss();
      setKind(recordKind);
      setSelectedId(id);
      if (isTwoPane) {
        return;
      }
      if (recordKind === 'sale') {
        navigation.navigate('SaleDetail', { saleId: id });
      } else {
        navigation.navigate('RefundDetail', { refundId: id });
      }
    },
    [isTwoPane, navigation, setSelectedId],
  );
  const openRow = useCallback((id: string) => openRecord(kind, id), [kind, openRecord]);
  const submitSearch = useReceiptLookup(saleId => {
    setSearchText('');
    openRecord('sale', saleId);
  });

  return (
    <StatusScreen layout="full" title="Recent sales" contentStyle={styles.panes}>
      <View style={styles.listPane}>
        <View style={[styles.filters, isPhoneLandscape && styles.filterRow]}>
          <SearchOrScanBar
            scannerParams={{ expected: 'receipt' }}
            placeholder={hasRefunds ? 'Number, name or amount' : 'Search or scan a receipt number'}
            value={searchText}
            maxLength={MAX_SALE_QUERY_LENGTH}
            onChangeText={changeSearchText}
            onClear={() => setSearchText('')}
            onSubmitEditing={event => submitSearch(event.nativeEvent.text)}
            containerStyle={isPhoneLandscape && styles.searchInRow}
          />
          {hasRefunds && (
            <View style={isPhoneLandscape && styles.kindsInRow}>
              <SegmentedControl
                label="Show"
                options={KIND_OPTIONS}
                value={kind}
                onChange={changeKind}
              />
            </View>
          )}
        </View>
        <RecordList
          list={list}
          selectedId={isTwoPane ? selectedId : null}
          onOpen={openRow}
          onClearSearch={() => setSearchText('')}
        />
      </View>
      {isTwoPane && (
        <View style={styles.receiptPane}>
          <RecordPreview kind={kind} id={selectedId} isLoading={list.isStale} />
        </View>
      )}
    </StatusScreen>
  );
}

const useStyles = createStyleHook(colors => ({
  panes: { flexDirection: 'row', justifyContent: 'center' },
  listPane: { flex: 1, maxWidth: sizes.contentMaxWidth + 2 * spacing.lg },
  filters: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  filterRow: { flexDirection: 'row', alignItems: 'center' },
  searchInRow: { flex: 1 },
  kindsInRow: { width: 200 },
  receiptPane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.inputBorder },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
