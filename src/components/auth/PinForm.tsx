import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { usePinEntry } from '../../hooks/usePinEntry';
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

  return (
    <>
      <View style={styles.status}>
        {notice}
        {!isLockedOut && (
          <View style={!isPhoneLandscape && styles.prompt}>
            {!isPhoneLandscape && (
              <Text variant="subheading" weight="regular" align="center" style={styles.title}>
                Enter your PIN
              </Text>
            )}
            <PinDots length={entry.digitCount} rejectionCount={entry.rejectionCount} />
            <View style={!isPhoneLandscape && styles.message}>
              <ErrorText message={rejection?.message} align="center" />
            </View>
          </View>
        )}
      </View>
      <Keypad variant="pin" disabled={isLockedOut || entry.isBusy} onKeyPress={entry.pressKey} />
    </>
  );
}

// The minimum heights keep the keys in place when a message appears.
const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, minHeight: 32 },
  prompt: { gap: spacing.sm },
  title: { marginBottom: spacing.sm },
  message: { minHeight: typography.caption.lineHeight },
});
