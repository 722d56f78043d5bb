import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import type { usePinEntry } from '../../hooks/auth/usePinEntry';
import { spacing, typography } from '../../theme';
import { ErrorText } from '../ui/ErrorText';
import { Keypad } from '../ui/Keypad';
import { PinDots } from '../ui/PinDots';
import { Text } from '../ui/Text';

interface PinFormProps {
  entry: ReturnType<typeof usePinEntry>;
  notice: ReactNode;
}

export function PinForm({ entry, notice }: PinFormProps): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const isLockedOut = entry.lockoutSeconds > 0;
  const rejection = entry.failure?.code === 'invalid_credentials' ? entry.failure : null;
  const errorText = <ErrorText message={rejection?.message} align="center" />;

  return (
    <>
      <View style={styles.status}>
        {notice}
        {!isLockedOut && (
          <View style={isPhoneLandscape ? styles.promptRow : styles.prompt}>
            {!isPhoneLandscape && (
              <Text variant="subheading" weight="regular" align="center" style={styles.title}>
                Enter your PIN
              </Text>
            )}
            <PinDots length={entry.digitCount} rejectionCount={entry.rejectionCount} />
            {isPhoneLandscape ? errorText : <View style={styles.message}>{errorText}</View>}
          </View>
        )}
      </View>
      <Keypad variant="pin" disabled={isLockedOut || entry.isBusy} onKeyPress={entry.pressKey} />
    </>
  );
}

// The minimum heights keep the keys in place when a message appears.
const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md, minHeight: 32 },
  prompt: { gap: spacing.sm },
  promptRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  title: { marginBottom: spacing.sm },
  message: { minHeight: typography.caption.lineHeight },
});
