import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Extends the background of a bar in a Screen's content under the side insets. */
export function useEdgeToEdgeStyle(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return { marginLeft: -left, marginRight: -right, paddingLeft: left, paddingRight: right };
}

/** Extends the background of a Screen's right pane under the right inset. */
export function useRightEdgeStyle(): ViewStyle {
  const { right } = useSafeAreaInsets();
  return { boxSizing: 'content-box', marginRight: -right, paddingRight: right };
}
