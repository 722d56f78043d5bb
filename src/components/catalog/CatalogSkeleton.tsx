import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { selectReceivedProductCount } from '../../store/slices/catalogSyncSlice';
import { radii, sizes } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { GRID_PADDING, TILE_MARGIN, useTileLayout } from './useTileLayout';

const ROW_COUNT = 5;

export function CatalogSkeleton(): ReactElement {
  const locale = useLocale();
  const { columnCount, tileHeight } = useTileLayout();
  const receivedCount = useAppSelector(selectReceivedProductCount);
  const label =
    receivedCount > 0
      ? `Loading the catalog · ${formatCount(receivedCount, 'product', locale)} so far`
      : 'Loading the catalog';

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <View style={styles.label}>
        <Text weight="medium" color="textSecondary">
          {label}
        </Text>
      </View>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.tile}>
              <Skeleton height={tileHeight} radius={radii.tile} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: GRID_PADDING, overflow: 'hidden' },
  // As high as the chips, so that the tiles appear where their blocks were.
  label: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: 6,
    marginHorizontal: TILE_MARGIN,
  },
  row: { flexDirection: 'row' },
  tile: { flex: 1, margin: TILE_MARGIN },
});
