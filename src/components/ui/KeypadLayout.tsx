import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeypadKey } from '../../domain/money/amountEntry';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { Footer } from './Footer';
import { Keypad } from './Keypad';
import { ScrollArea } from './ScrollArea';
import { Scroller } from './Scroller';

interface KeypadLayoutProps {
  /** The summary and any controls. A child with `flexGrow: 1` takes the free height. */
  children: ReactNode;
  /** Shows a money keypad. */
  onKeyPress?: (key: KeypadKey) => void;
  isKeypadDisabled?: boolean;
  /** On a phone in landscape, shown in the keypad's column, above the keypad if there is one. */
  sideContent?: ReactNode;
  /** The main action, which is always visible. */
  footer: ReactNode;
}

/** The content of a `full` Screen: a summary above a keypad, or beside it on a phone in landscape. */
export function KeypadLayout({
  children,
  onKeyPress,
  isKeypadDisabled,
  sideContent,
  footer,
}: KeypadLayoutProps): ReactElement {
  const { isPhoneLandscape, isTwoPane } = useLayout();
  const paddingBottom = useBottomInset();
  const keypad = onKeyPress && (
    <Keypad
      variant="money"
      sizing={isPhoneLandscape ? 'fill' : 'flexible'}
      disabled={isKeypadDisabled}
      onKeyPress={onKeyPress}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ScrollArea contentStyle={isPhoneLandscape && styles.landscapeContent}>
          {children}
          {!isPhoneLandscape && keypad}
        </ScrollArea>
        <Footer variant={isPhoneLandscape || isTwoPane ? 'plain' : 'bar'}>{footer}</Footer>
      </View>
      {isPhoneLandscape && (keypad || sideContent) ? (
        <View style={styles.side}>
          <Scroller contentContainerStyle={[styles.sideContent, { paddingBottom }]}>
            {sideContent}
            {keypad}
          </Scroller>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  landscapeContent: { paddingBottom: spacing.xs },
  side: { width: '42%' },
  sideContent: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md, paddingRight: spacing.lg },
});
