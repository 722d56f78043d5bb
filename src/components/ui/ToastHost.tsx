import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { durationsMs, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { TONE_ICONS } from './Notice';
import { useIsDialogOpen, type FooterArea, type ToastSlot } from './overlayContexts';
import { hideToast, TOAST_TYPE, type ToastOptions } from './showToast';
import { Text } from './Text';

/** Room for a toast of two lines. */
const TOP_AREA_HEIGHT = 80;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  [TOAST_TYPE]: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

const FULL_WIDTH = { left: 0, right: 0 };
const RIGHT_PANE = { side: 'right', width: sizes.sidePaneWidth } as const;

/** Returns how high above the window's edge toasts start, and the pane of their slot, if any. */
function getToastPosition(areas: FooterArea[]): { bottom: number; pane?: ToastSlot['pane'] } {
  const area = areas.find(({ toastSlot }) => toastSlot);
  return area?.toastSlot
    ? { bottom: area.height - area.toastSlot.height, pane: area.toastSlot.pane }
    : { bottom: Math.max(0, ...areas.map(({ height }) => height)) };
}

interface ToastHostProps {
  footerAreas: ReadonlyMap<string, FooterArea>;
}

/** Shows toasts at the footer and above the soft keyboard, or at the top while a dialog is open. */
export const ToastHost = memo(({ footerAreas }: ToastHostProps): ReactElement => {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const duration = useReducedMotion() ? 0 : durationsMs.short;
  const insets = useSafeAreaInsets();
  const { isTwoPane } = useLayout();
  const { bottom, pane: slotPane } = getToastPosition([...footerAreas.values()]);
  // With two panes a toast stays over the right one, where the cart and the main action are.
  const pane = isTwoPane ? RIGHT_PANE : slotPane;
  const horizontalArea = pane
    ? { [pane.side]: insets[pane.side], width: pane.width - 2 * spacing.lg }
    : FULL_WIDTH;
  const area = useIsDialogOpen()
    ? { ...FULL_WIDTH, height: insets.top + TOP_AREA_HEIGHT }
    : { ...horizontalArea, bottom: Math.max(bottom, bottomInset) + keyboardHeight };

  return (
    <View style={[styles.host, area]}>
      <Toast
        config={TOAST_CONFIG}
        type={TOAST_TYPE}
        position="bottom"
        bottomOffset={spacing.sm}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
});

function ToastMessage({ message, tone = 'success', action }: ToastOptions): ReactElement | null {
  const styles = useStyles();
  const isDialogOpen = useIsDialogOpen();
  useAnnouncement(message);

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  if (action && isDialogOpen) {
    return null;
  }
  return (
    <View style={[styles.toast, !action && styles.passive]}>
      <Icon icon={TONE_ICONS[tone]} color="onFill" />
      <Text role="alert" color="onFill" numberOfLines={action ? 1 : 5} style={styles.message}>
        {message}
      </Text>
      {action && (
        <LinkButton
          label={action.label}
          color="loyalty"
          weight="semibold"
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  host: {
    position: 'absolute',
    top: 0,
    marginHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toastSurface,
    boxShadow: shadows.floating,
  },
  // A tap goes through to the control that the cashier was aiming at.
  passive: { pointerEvents: 'none' },
  message: { flex: 1, marginVertical: spacing.md },
}));
