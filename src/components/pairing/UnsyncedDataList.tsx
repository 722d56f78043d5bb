import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectUnsyncedData } from '../../store/selectors/unsyncedDataSelectors';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** What clearing the store's data from this device would lose. */
export function UnsyncedDataList(): ReactElement {
  const styles = useStyles();
  const descriptions = useAppSelector(selectUnsyncedData);
  if (descriptions.length === 0) {
    return <Notice tone="success" title="No orders or payments will be lost" />;
  }
  return (
    <View style={styles.list}>
      <Text weight="semibold" color="warning">
        This device will lose
      </Text>
      {descriptions.map(description => (
        <View key={description} style={styles.row}>
          <Icon icon={TriangleAlert} size={16} color="warning" />
          <Text color="warning" style={styles.description}>
            {description}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  list: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.warningSurface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
}));
