import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance, useColors } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { Footer } from './Footer';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  header?: ReactNode;
  /** A strip under the header that spans the window, such as the offline banner. */
  banner?: ReactNode;
  /**
   * `scroll` is a padded, centered column that scrolls. `full` has no padding or bottom inset,
   * for panes that end in their own Footer.
   */
  layout?: 'scroll' | 'full';
  /** Whether the `scroll` layout keeps a focused field clear of the soft keyboard. */
  hasTextField?: boolean;
  /** Pinned above the home bar and the soft keyboard. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  layout = 'scroll',
  hasTextField,
  footer,
  background = 'background',
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const isDark = useAppearance() === 'dark';
  const insets = useSafeAreaInsets();
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  const verticalPadding = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: footer || layout === 'full' ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the bottom inset may slide behind it.
      keyboardVerticalOffset={Math.min(0, spacing.md - insets.bottom)}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {header}
      <View style={sidePadding}>{banner}</View>
      <View style={[styles.fill, sidePadding, verticalPadding]}>
        {layout === 'scroll' ? (
          <ScrollArea hasTextField={hasTextField} contentStyle={contentStyle}>
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
      </View>
      {footer ? (
        <Footer isFullWidth={layout === 'full'} style={sidePadding}>
          {footer}
        </Footer>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
