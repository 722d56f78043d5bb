import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCatalogSyncedAt } from '../../store/slices/catalogSlice';
import { selectCatalogFailureMessage } from '../../store/slices/catalogSyncSlice';
import { selectConnectionValue } from '../../store/slices/connectionSlice';
import type { RootState } from '../../store/types';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatTime';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function selectNote(state: RootState): string | null {
  switch (selectConnectionValue(state)) {
    case 'online':
      return selectCatalogFailureMessage(state);
    case 'reconnecting':
      return null;
    case 'offline': {
      const syncedAt = selectCatalogSyncedAt(state);
      return `Prices ${syncedAt ? `from ${formatDayAndTime(syncedAt)} ` : ''}may be out of date`;
    }
  }
}

/** Says why the products on screen may differ from the server's. */
export function CatalogNote(): ReactElement | null {
  const note = useAppSelector(selectNote);
  if (note === null) {
    return null;
  }
  return (
    <View style={styles.note}>
      <Icon icon={History} size={16} color="warning" />
      <Text variant="caption" weight="medium" color="warning" style={styles.text}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
