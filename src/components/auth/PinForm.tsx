import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { usePinEntry } from '../../hooks/auth/usePinEntry';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing, typography } from '../../theme';
import { ErrorText } from '../ui/ErrorText';
import { PinDots } from '../ui/PinDots';
import { Text } from '../ui/Text';

interface PinFormProps {
  entry: ReturnType<typeof usePinEntry>;
  notice: ReactNode;
  /** Shown directly above the prompt. */
  badge?: ReactNode;
}

/** The prompt and the typed digits. The layout around it shows the keypad. */
export function PinForm({ entry, notice, badge }: PinFormProps): ReactElement {
  const { isShort } = useLayout();
  const isLockedOut = entry.lockoutSeconds > 0;
  const rejection = entry.failure?.code === 'invalid_credentials' ? entry.failure : null;

  return (
    <View style={styles.status}>
      {notice}
      {!isLockedOut && (
        <View style={styles.prompt}>
          {badge}
          <Text
            variant="subheading"
            weight="regular"
            align="center"
            style={!isShort && styles.title}
          >
            Enter your PIN
          </Text>
          <PinDots length={entry.digitCount} rejectionCount={entry.rejectionCount} />
          <View style={styles.message}>
            <ErrorText message={rejection?.message} align="center" />
          </View>
        </View>
      )}
    </View>
  );
}

// The minimum height keeps the keys in place when a message appears.
const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  prompt: { gap: spacing.sm },

  title: { marginBottom: spacing.sm },
  message: { minHeight: typography.caption.lineHeight },
});
