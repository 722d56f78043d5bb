import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useLayout } from '../../hooks/ui/useLayout';
import { sizes, spacing } from '../../theme';
import { Scroller } from './Scroller';

/** Keeps a focused field clear of a footer that sits on the keyboard. */
const FOOTER_OFFSET = 110;

interface ScrollAreaProps {
  children: ReactNode;
  /** Scrolls the focused field clear of the soft keyboard. A change remounts the children. */
  hasTextField?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Replaces the default, which fills the parent. */
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A padded, centered column that fills its parent, and scrolls when its content is taller. */
export function ScrollArea({
  children,
  hasTextField = false,
  scrollRef,
  style = styles.scroll,
  contentStyle,
}: ScrollAreaProps): ReactElement {
  const { isPhoneLandscape, isShort } = useLayout();
  const scrollProps = {
    style,
    contentContainerStyle: styles.container,
    children: (
      <View style={[styles.column, isShort && styles.compactColumn, contentStyle]}>{children}</View>
    ),
  };

  if (!hasTextField) {
    return <Scroller ref={scrollRef} {...scrollProps} />;
  }
  return (
    <KeyboardAwareScrollView
      ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
      // Otherwise a tap blurs the scanner input and is swallowed.
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      // On a phone in landscape, Footer is hidden while the keyboard is open.
      bottomOffset={isPhoneLandscape ? spacing.xl : FOOTER_OFFSET}
      {...scrollProps}
    />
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
