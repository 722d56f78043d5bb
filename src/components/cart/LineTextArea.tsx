import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { Touchable } from '../ui/Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];

interface LineTextAreaProps {
  onPress?: () => void;
  /** A screen reader's replacement for the swipe. */
  onRemove: () => void;
  children: ReactNode;
}

/** The name and the price of a cart row, as one accessible element. */
export function LineTextArea({ onPress, onRemove, children }: LineTextAreaProps): ReactElement {
  const props = {
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: onRemove,
    style: styles.area,
    children,
  };
  return onPress ? (
    <Touchable accessibilityHint="Changes the price" onPress={onPress} {...props} />
  ) : (
    <View accessible {...props} />
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
