import { useContext, useRef, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { HardwareScannerContext } from '../../hooks/scanning/useHardwareScan';
import { useReportInput } from '../../hooks/ui/useReportInput';
import { getTap } from './doubleTap';
import { useTapFilter } from './TapFilterProvider';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /**
   * Identifies an action that quick taps may repeat, including its subject: `add ${productId}`.
   * The second tap of a double tap counts only if both taps have the same `repeatKey`.
   */
  repeatKey?: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/**
 * The base of every control. It drops the second tap of a double tap, whichever control took the
 * first. It never keeps keyboard focus, because the Enter that ends a hardware scan would press it.
 */
export function Touchable({
  onPress,
  repeatKey,
  style,
  pressedStyle = styles.pressed,
  accessibilityActions = [],
  onAccessibilityAction,
  ...pressableProps
}: TouchableProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scanner = useContext(HardwareScannerContext);
  const acceptTap = useTapFilter();
  const reportInput = useReportInput();

  function handlePress(event?: GestureResponderEvent): void {
    reportInput();
    viewRef.current?.blur();
    scanner?.restoreFocus();
    const tap = getTap(event, repeatKey);
    if (tap === null || acceptTap(tap)) {
      onPress();
    }
  }

  // On Android, `focusable={false}` also removes the click action that assistive services use.
  const needsActivateAction = Platform.OS === 'android' && !pressableProps.disabled;

  return (
    <Pressable
      ref={viewRef}
      role="button"
      focusable={false}
      onPress={handlePress}
      accessibilityActions={
        needsActivateAction ? [...ACTIVATE_ACTIONS, ...accessibilityActions] : accessibilityActions
      }
      onAccessibilityAction={event =>
        event.nativeEvent.actionName === 'activate' ? handlePress() : onAccessibilityAction?.(event)
      }
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
