import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ActionPair } from '../components/ui/ActionPair';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorText } from '../components/ui/ErrorText';
import { Screen } from '../components/ui/Screen';
import { SummaryRow } from '../components/ui/SummaryRow';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useAsyncAction } from '../hooks/app/useAsyncAction';
import type { LoadFailure } from '../store/persistence/persistence';
import { selectLoadFailures } from '../store/slices/appSlice';
import { discardUnreadableData } from '../store/thunks/app/lifecycleThunks';

const DATA_LABELS: Record<LoadFailure['name'], string> = {
  auth: 'Sign-in',
  carts: 'Cart and unsent orders',
  catalog: 'Discounts and rewards',
  displaySettings: 'Appearance',
  pairing: 'Server pairing',
  printerSettings: 'Printer settings',
  refund: 'Unfinished refund',
  register: 'Register session',
  tokens: 'Pairing key',
};

const REASON_LABELS: Record<LoadFailure['reason'], string> = {
  unreadable: 'Cannot be read',
  corrupt: 'Damaged',
  newer_version: 'Newer version',
};

const NEWER_VERSION_TEXT = {
  title: 'Update Tillway',
  message:
    'A newer version of the app saved this data. Nothing was changed. Install that version to carry on.',
};

const UNREADABLE_TEXT = {
  title: 'Saved data did not open',
  message:
    'Nothing was changed. Try again, or restart this device. Finished sales are safe on the store server.',
};

/** Without the register session, nothing on the device has the deviceId of a lost pairing. */
function describeDiscard(failures: readonly LoadFailure[]): string {
  const names = failures.map(({ name }) => name);
  const isPairingLost = names.includes('pairing');
  return [
    'The register starts without the data listed.',
    (isPairingLost || names.includes('tokens')) && 'You will need a new pairing code.',
    isPairingLost &&
      names.includes('register') &&
      'If the register is open, a manager must close it on the admin server.',
    'If a payment was in progress, check the admin server before taking it again.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function StorageErrorScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const failures = useAppSelector(selectLoadFailures);
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(
    () => dispatch(discardUnreadableData()),
    () => {
      setIsConfirming(false);
      onRestart();
    },
  );
  const isNewerVersion = failures.some(({ reason }) => reason === 'newer_version');

  return (
    <Screen
      footer={
        <ActionPair
          secondaryAction={
            !isNewerVersion && (
              <Button
                variant="destructive"
                label="Continue without it"
                onPress={() => setIsConfirming(true)}
              />
            )
          }
          mainAction={<Button label="Try again" onPress={onRestart} />}
        />
      }
    >
      <EmptyState
        icon={HardDrive}
        tone="warning"
        titleVariant="title"
        {...(isNewerVersion ? NEWER_VERSION_TEXT : UNREADABLE_TEXT)}
      />
      <Card>
        {failures.map(({ name, reason }) => (
          <SummaryRow key={name} label={DATA_LABELS[name]} value={REASON_LABELS[reason]} />
        ))}
      </Card>
      {isConfirming && (
        <ConfirmDialog
          icon={Trash2}
          tone="error"
          title="Continue without this data?"
          message={describeDiscard(failures)}
          confirmLabel="Remove and continue"
          busy={discard.isBusy}
          onConfirm={discard.runAction}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorText message={discard.failure?.message} align="center" />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
