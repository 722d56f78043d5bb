import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectReceivedProductCount } from '../../store/slices/catalogSyncSlice';
import { radii, sizes, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TILE_HEIGHT, TILE_MARGIN } from './ProductTile';
import { useColumnCount } from './useColumnCount';

const ROW_COUNT = 4;

export function CatalogSkeleton(): ReactElement {
  const columnCount = useColumnCount();
  const receivedCount = useAppSelector(selectReceivedProductCount);
  const label =
    receivedCount > 0
      ? `Loading the catalog · ${formatCount(receivedCount, 'product')} so far`
      : 'Loading the catalog';

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <Text weight="medium" color="textSecondary">
        {label}
      </Text>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Card key={columnIndex} style={styles.tile}>
              <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
              <Skeleton width="80%" height={14} />
              <Skeleton width="40%" height={18} />
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    paddingTop: TILE_MARGIN,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    height: TILE_HEIGHT,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
});
