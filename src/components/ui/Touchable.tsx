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
import { useDoubleTapFilter } from '../../hooks/ui/useDoubleTapFilter';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/**
 * The base of every control. It never keeps keyboard focus, because the Enter that ends a
 * hardware scan would press it.
 */
export function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scanner = useContext(HardwareScannerContext);
  const isSecondTap = useDoubleTapFilter();

  function handlePress(event?: GestureResponderEvent): void {
    viewRef.current?.blur();
    scanner?.restoreFocus();
    if (!isSecondTap(event)) {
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
      {...(needsActivateAction && {
        accessibilityActions: ACTIVATE_ACTIONS,
        onAccessibilityAction: () => handlePress(),
      })}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
