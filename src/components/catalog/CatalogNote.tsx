import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectCatalogSyncedAt, selectLocale } from '../../store/slices/catalogSlice';
import { selectCatalogFailureMessage } from '../../store/slices/catalogSyncSlice';
import { selectConnectionValue, selectIsOffline } from '../../store/slices/connectionSlice';
import type { RootState } from '../../store/types';
import { spacing } from '../../theme';
import { formatInlineDayAndTime } from '../../utils/formatTime';
import { WarningText } from '../ui/WarningText';

function selectNote(state: RootState): string | null {
  switch (selectConnectionValue(state)) {
    case 'online':
      return selectCatalogFailureMessage(state);
    case 'reconnecting':
      return null;
    case 'offline': {
      const locale = selectLocale(state);
      const syncedAt = selectCatalogSyncedAt(state);
      return `Prices ${syncedAt ? `from ${formatInlineDayAndTime(syncedAt, locale)} ` : ''}may be out of date`;
    }
  }
}

/** Says why the products on screen may differ from the server's. */
export function CatalogNote(): ReactElement | null {
  const { isShortPhone } = useLayout();
  const note = useAppSelector(selectNote);
  // There `StatusBanner` says it, which saves a row.
  const isInBanner = useAppSelector(selectIsOffline) && isShortPhone;
  return note === null || isInBanner ? null : (
    <WarningText icon={History} message={note} style={styles.note} />
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.lg, paddingVertical: 6 } });
