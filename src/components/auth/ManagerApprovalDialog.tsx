import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePinEntry } from '../../hooks/auth/usePinEntry';
import { spacing } from '../../theme';
import type { Result } from '../../utils/result';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { Keypad } from '../ui/Keypad';
import { PinDots } from '../ui/PinDots';
import { LockoutNotice } from './LockoutNotice';

interface ManagerApprovalDialogProps<Value> {
  /** Completes "Enter a manager PIN for …". */
  subject: string;
  wrongPinMessage?: string;
  /** Sends the request that needs the approval. A failure is shown in the dialog. */
  onSubmit: (pin: string) => Promise<Result<Value>>;
  onApproved: (value: Value) => void;
  onCancel: () => void;
}

export function ManagerApprovalDialog<Value>({
  subject,
  wrongPinMessage = 'Wrong PIN. Try again.',
  onSubmit,
  onApproved,
  onCancel,
}: ManagerApprovalDialogProps<Value>): ReactElement {
  const entry = usePinEntry(onSubmit, onApproved);
  const isLockedOut = entry.lockoutSeconds > 0;
  const failureMessage =
    entry.failure?.code === 'invalid_credentials' ? wrongPinMessage : entry.failure?.message;

  return (
    <Dialog
      icon={ShieldCheck}
      title="Manager approval"
      message={`Enter a manager PIN for ${subject}.`}
      onDismiss={() => !entry.isBusy && onCancel()}
      keypad={
        <Keypad
          variant="pin"
          sizing="fixed"
          disabled={isLockedOut || entry.isBusy}
          onKeyPress={entry.pressKey}
        />
      }
      actions={
        <ButtonRow>
          <Button variant="outline" label="Cancel" disabled={entry.isBusy} onPress={onCancel} />
          <Button
            label="Approve"
            disabled={!entry.canSubmit}
            busy={entry.isBusy}
            onPress={entry.submit}
          />
        </ButtonRow>
      }
    >
      {isLockedOut ? (
        <LockoutNotice seconds={entry.lockoutSeconds} />
      ) : (
        <View style={styles.status}>
          <PinDots length={entry.digitCount} rejectionCount={entry.rejectionCount} />
          <ErrorText message={failureMessage ?? null} align="center" />
        </View>
      )}
    </Dialog>
  );
}

// The minimum height keeps the keys in place when the message appears.
const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, minHeight: 42 },
});
