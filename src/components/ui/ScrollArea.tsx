import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useLayout } from '../../hooks/ui/useLayout';
import { sizes, spacing } from '../../theme';

/** Keeps a focused field clear of a footer that sits on the keyboard. */
const FOCUSED_FIELD_OFFSET = 110;

interface ScrollAreaProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A padded, centered column that fills its parent, and scrolls when its content is taller. */
export function ScrollArea({ children, contentStyle }: ScrollAreaProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <KeyboardAwareScrollView
      // Otherwise a tap blurs the scanner input and is swallowed.
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      style={styles.scroll}
      contentContainerStyle={styles.container}
    >
      <View style={[styles.column, isShort && styles.compactColumn, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  container: { flexGrow: 1, alignItems: 'center' },
  column: {
    flexGrow: 1,
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.contentMaxWidth + 2 * spacing.lg,
    padding: spacing.lg,
  },
  compactColumn: { gap: 10, paddingVertical: spacing.md },
});
