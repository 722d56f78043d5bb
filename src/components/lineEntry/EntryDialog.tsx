import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import type { DialogPanelProps } from '../ui/DialogPanel';
import { ErrorText } from '../ui/ErrorText';
import { Keypad } from '../ui/Keypad';
import { Text } from '../ui/Text';

interface EntryDialogProps extends Pick<DialogPanelProps, 'title' | 'message' | 'icon'> {
  keypad: Omit<ComponentProps<typeof Keypad>, 'sizing'>;
  error: string | null;
  /** Shown while there is no error. */
  note?: string;
  confirmLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Takes the position of Cancel. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The frame of the dialogs that take a weight, a price or a code. */
export function EntryDialog({
  keypad,
  error,
  note,
  confirmLabel = 'Add',
  onConfirm,
  onCancel,
  secondaryAction,
  children,
  ...headingProps
}: EntryDialogProps): ReactElement {
  // The soft keyboard of a search would hide the keypad.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog
      {...headingProps}
      onDismiss={onCancel}
      keypad={<Keypad {...keypad} sizing="fixed" />}
      actions={
        <ButtonRow>
          {secondaryAction ?? <Button variant="outline" label="Cancel" onPress={onCancel} />}
          <Button label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        {children}
        <View style={styles.status}>
          <ErrorText message={error} align="center" />
          {error === null && note !== undefined && (
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, marginTop: -spacing.xs },
  // Keeps the keys in position when a message appears.
  status: { minHeight: typography.caption.lineHeight },
});
