import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { unpairDevice } from '../../store/thunks/pairingThunks';
import { UnsyncedDataList } from '../pairing/UnsyncedDataList';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { useToastAction } from '../ui/useToastAction';

export function UnpairDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const unpairing = useToastAction(() => dispatch(unpairDevice()));

  return (
    <ConfirmDialog
      icon={Unlink}
      tone="error"
      title="Unpair this device?"
      message="Its catalog and printer settings are removed. Selling again takes a new pairing code."
      confirmLabel="Unpair"
      busy={unpairing.isBusy}
      onConfirm={unpairing.runAction}
      onCancel={onCancel}
    >
      <UnsyncedDataList />
    </ConfirmDialog>
  );
}
