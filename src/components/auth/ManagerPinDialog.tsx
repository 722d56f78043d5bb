import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePinEntry } from '../../hooks/auth/usePinEntry';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import type { Result } from '../../utils/result';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { Keypad } from '../ui/Keypad';
import { PinDots } from '../ui/PinDots';
import { Text } from '../ui/Text';
import { LockoutNotice } from './LockoutNotice';

interface ManagerPinDialogProps {
  message: string;
  /** What the manager must see before approving, such as an amount. */
  detail?: string;
  /** Shown while there is no failure. */
  warning?: string;
  wrongPinMessage?: string;
  verifyPin: (pin: string) => Promise<Result<unknown>>;
  onCancel: () => void;
}

/** Asks for a manager's PIN. Its parent closes it once `verifyPin` has succeeded. */
export function ManagerPinDialog({
  message,
  detail,
  warning,
  wrongPinMessage = 'Wrong PIN. Try again.',
  verifyPin,
  onCancel,
}: ManagerPinDialogProps): ReactElement {
  const styles = useStyles();
  const entry = usePinEntry(verifyPin);
  const isLockedOut = entry.lockoutSeconds > 0;
  const failureMessage =
    entry.failure?.code === 'invalid_credentials' ? wrongPinMessage : entry.failure?.message;

  return (
    <Dialog
      icon={ShieldCheck}
      title="Manager approval"
      message={message}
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
      {detail && !isLockedOut ? (
        <View style={styles.detail}>
          <Text weight="semibold" color="accentText" align="center" numberOfLines={3}>
            {detail}
          </Text>
        </View>
      ) : null}
      {isLockedOut ? (
        <LockoutNotice seconds={entry.lockoutSeconds} failure={entry.failure} />
      ) : (
        <View style={styles.status}>
          <PinDots length={entry.digitCount} rejectionCount={entry.rejectionCount} />
          <ErrorText message={failureMessage ?? warning} align="center" />
        </View>
      )}
    </Dialog>
  );
}

const useStyles = createStyleHook(colors => ({
  detail: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  // The minimum height keeps the keys in place when the message appears.
  status: { alignItems: 'center', gap: spacing.sm, minHeight: 42 },
}));
