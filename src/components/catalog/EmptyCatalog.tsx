import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import {
  selectCatalogFailureMessage,
  selectCatalogSyncStatus,
} from '../../store/slices/catalogSyncSlice';
import { syncCatalog } from '../../store/thunks/catalog/catalogThunks';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';

/** Shown when the device has no product to sell, because the store has none or the sync failed. */
export function EmptyCatalog(): ReactElement {
  const dispatch = useAppDispatch();
  const failureMessage = useAppSelector(selectCatalogFailureMessage);
  const isSyncing = useAppSelector(state => selectCatalogSyncStatus(state) === 'syncing');
  const syncAction = { busy: isSyncing, onPress: () => dispatch(syncCatalog()) };

  return (
    <ScrollArea>
      {failureMessage === null ? (
        <EmptyState
          icon={PackageOpen}
          title="No products yet"
          message="Products that a manager adds on the admin server appear here."
          action={{ label: 'Check again', ...syncAction }}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title="The catalog did not load"
          message={failureMessage}
          action={{ label: 'Try again', ...syncAction }}
        />
      )}
    </ScrollArea>
  );
}
