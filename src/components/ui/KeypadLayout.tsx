import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import type { KeypadKey } from '../../domain/money/amountEntry';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { centeredColumn, spacing } from '../../theme';
import { Footer } from './Footer';
import { Keypad } from './Keypad';
import { ScrollArea } from './ScrollArea';
import { Scroller } from './Scroller';

interface KeypadLayoutProps {
  /** The summary and any controls. A child with `flexGrow: 1` takes the free height. */
  children: ReactNode;
  /** Shows a keypad. */
  onKeyPress?: (key: KeypadKey) => void;
  /** `pin` suits a white surface, and `money` the grey one. */
  variant?: 'pin' | 'money';
  isKeypadDisabled?: boolean;
  /** Whether `children` end in the typed value, which each key press then scrolls into view. */
  isEntryLast?: boolean;
  hasTextField?: boolean;
  /** Shown in the keypad's column of a low landscape window, when there is no keypad. */
  sideContent?: ReactNode;
  /** The main action. */
  footer: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/**
 * A summary above a keypad, or beside it in a low landscape window. Only the summary scrolls, so
 * every key stays in view. The soft keyboard replaces the keypad.
 */
export function KeypadLayout({
  children,
  onKeyPress,
  variant = 'money',
  isKeypadDisabled,
  isEntryLast = false,
  hasTextField,
  sideContent,
  footer,
  contentStyle,
}: KeypadLayoutProps): ReactElement {
  const { isShort, isShortLandscape: isSideBySide, isTwoPane } = useLayout();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const paddingBottom = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);
  const handleKeyPress = useCallback(
    (key: KeypadKey) => {
      onKeyPress?.(key);
      if (isEntryLast) {
        scrollRef.current?.scrollToEnd();
      }
    },
    [isEntryLast, onKeyPress],
  );

  const keypad = onKeyPress && !isSoftKeyboardOpen && (
    <Keypad
      variant={variant}
      sizing={isSideBySide ? 'fill' : 'flexible'}
      disabled={isKeypadDisabled}
      onKeyPress={handleKeyPress}
    />
  );

  const hasKeypadBelow = Boolean(keypad) && !isSideBySide;
  const hasFooterBar = variant === 'money' && !isSideBySide && !isTwoPane && !(isShort && keypad);

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <View style={[styles.column, hasKeypadBelow && hasFooterBar && styles.columnAboveBar]}>
          <ScrollArea
            scrollRef={scrollRef}
            hasTextField={hasTextField}
            style={[styles.summary, hasKeypadBelow && styles.summaryAboveKeypad]}
            contentStyle={[
              // The same outer padding with and without a keypad, so that showing it moves no control.
              isTwoPane && styles.twoPaneContent,
              isShort && !isSideBySide && styles.shortTop,
              hasKeypadBelow && (isShort ? styles.shortContent : styles.content),
              isSideBySide && styles.landscapeContent,
              contentStyle,
            ]}
          >
            {children}
          </ScrollArea>
          {hasKeypadBelow && keypad}
        </View>
        <Footer variant={hasFooterBar ? 'bar' : 'plain'}>{footer}</Footer>
      </View>
      {isSideBySide && (keypad || sideContent) ? (
        <View style={[styles.side, { paddingBottom }]}>
          {keypad || <Scroller contentContainerStyle={styles.sideContent}>{sideContent}</Scroller>}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  column: { ...centeredColumn, flex: 1, paddingHorizontal: spacing.lg },
  columnAboveBar: { paddingBottom: spacing.lg },
  // Sized by its content, so that the keys shrink to their minimum before the summary scrolls.
  summary: { flexGrow: 1, flexShrink: 1, marginHorizontal: -spacing.lg },
  summaryAboveKeypad: { marginBottom: spacing.sm },
  content: { paddingBottom: spacing.xs },
  twoPaneContent: { paddingBottom: 0 },
  shortTop: { paddingTop: spacing.sm },
  shortContent: { gap: spacing.sm, paddingBottom: 0 },
  landscapeContent: { gap: spacing.sm, paddingBottom: 0 },
  side: {
    width: '42%',

    paddingTop: spacing.md,
    paddingRight: spacing.lg,
  },
  sideContent: { flexGrow: 1, gap: spacing.sm },
});
