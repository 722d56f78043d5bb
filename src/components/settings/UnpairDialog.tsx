import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectRecalledOrders } from '../../store/selectors/heldOrderSelectors';
import { selectPendingClaims } from '../../store/slices/cartsSlice';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { selectRegisterSession } from '../../store/slices/registerSlice';
import { unpairDevice } from '../../store/thunks/app/pairingThunks';
import type { RootState } from '../../store/types';
import { UnsyncedDataList } from '../pairing/UnsyncedDataList';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { useToastAction } from '../ui/useToastAction';

/** Says what stays on the store server. */
function selectMessage(state: RootState): string {
  const hasRecalledOrder =
    selectRecalledOrders(state).length + selectPendingClaims(state).length > 0;
  const recalledOrderText = selectIsOffline(state)
    ? 'A recalled order stays hidden from other registers until this device is removed on the admin server.'
    : 'A recalled order goes back to Held Orders.';
  return [
    'Its catalog and printer settings are removed. Selling again takes a new pairing code.',
    selectRegisterSession(state) !== null &&
      'The register stays open until you pair again and close it.',
    hasRecalledOrder && recalledOrderText,
  ]
    .filter(Boolean)
    .join(' ');
}

export function UnpairDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectMessage);
  const unpairing = useToastAction(() => dispatch(unpairDevice()));

  return (
    <ConfirmDialog
      icon={Unlink}
      tone="error"
      title="Unpair this device?"
      message={message}
      confirmLabel="Unpair"
      busy={unpairing.isBusy}
      onConfirm={unpairing.runAction}
      onCancel={onCancel}
    >
      <UnsyncedDataList />
    </ConfirmDialog>
  );
}
