import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { centeredColumn, spacing } from '../../theme';
import { ToastAnchor } from './ToastAnchor';

interface FooterProps {
  /** `bar` is white with a top border. `plain` shows the background behind it. */
  variant?: 'bar' | 'plain';
  isFullWidth?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The bottom of a screen or pane, with the main action last. It clears the home bar. On a phone in
 * landscape it is hidden while the soft keyboard is open, which leaves room for one field only.
 */
export function Footer({
  variant = 'bar',
  isFullWidth = false,
  children,
  style,
}: FooterProps): ReactElement | null {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { isPhoneLandscape } = useLayout();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const paddingTop = isPhoneLandscape ? spacing.sm : spacing.md;
  if (isPhoneLandscape && isSoftKeyboardOpen) {
    return null;
  }
  return (
    <ToastAnchor style={[variant === 'bar' && styles.bar, { paddingTop, paddingBottom }, style]}>
      <View style={[styles.content, !isFullWidth && centeredColumn]}>{children}</View>
    </ToastAnchor>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { gap: 10, paddingHorizontal: spacing.lg },
}));
