import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { durationsMs, radii, spacing, type Tone } from '../../theme';
import { Backdrop } from './Backdrop';
import { CenteredHeading } from './CenteredHeading';
import { IconTile } from './IconTile';
import { Scroller } from './Scroller';

export interface DialogPanelProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Called by Android's Back button. */
  onDismiss: () => void;
  /** Lets a tap outside call `onDismiss`. Suits menus, where no input can be lost. */
  dismissOnBackdropPress?: boolean;
  children?: ReactNode;
  /** Stays in view under `children`, or beside them in a low landscape window. */
  keypad?: ReactNode;
  /** Buttons, which stay visible while the rest scrolls. */
  actions?: ReactNode;
}

export function DialogPanel({
  title,
  message,
  icon,
  tone,
  onDismiss,
  dismissOnBackdropPress = false,
  children,
  keypad,
  actions,
}: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const { isPhoneLandscape, isShort, isShortLandscape } = useLayout();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0.5);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.short })), [opacity]);
  useHardwareBack(onDismiss);
  useAnnouncement(title);

  const hasSideKeypad = isShortLandscape && Boolean(keypad);
  const hasRoomForIcon = !isPhoneLandscape && !(isShort && (keypad || isSoftKeyboardOpen));
  const safeMargins = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <Animated.View style={[styles.scrim, fadeStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        {dismissOnBackdropPress && <Backdrop onPress={onDismiss} />}
        <View style={[styles.safeArea, safeMargins]}>
          <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={[
              styles.panel,
              isShort && styles.compactPanel,
              isPhoneLandscape && styles.landscapePanel,
              hasSideKeypad && styles.widePanel,
            ]}
          >
            <View style={styles.main}>
              <Scroller
                bounces={false}
                style={styles.scroll}
                contentContainerStyle={styles.content}
              >
                <View style={styles.heading}>
                  {icon && hasRoomForIcon && (
                    <View style={styles.icon}>
                      <IconTile icon={icon} tone={tone} size="small" />
                    </View>
                  )}
                  <CenteredHeading title={title} message={message} />
                </View>
                {children}
              </Scroller>
              {!hasSideKeypad && !isSoftKeyboardOpen && keypad}
              {actions ? <View style={styles.actions}>{actions}</View> : null}
            </View>
            {hasSideKeypad && <View style={styles.sideKeypad}>{keypad}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1 },
  safeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  panel: {
    flexDirection: 'row',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    padding: spacing.xl,
    borderRadius: radii.card,
    // In the dark appearance the scrim alone leaves no visible edge.
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.surface,
  },
  compactPanel: { padding: spacing.lg },
  landscapePanel: { maxWidth: 500 },
  widePanel: { maxWidth: 640 },
  main: { flex: 1, justifyContent: 'space-between', gap: spacing.lg },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  icon: { alignItems: 'center', marginBottom: 6 },
  actions: { gap: spacing.sm },
  sideKeypad: { flex: 1, justifyContent: 'center' },
}));
