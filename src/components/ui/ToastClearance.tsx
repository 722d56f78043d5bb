import { useEffect, useId, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useOverlayRegistry } from './overlayContexts';

/** A view at the bottom edge of a screen. Toasts appear above it while its screen is focused. */
export function ToastClearance(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const id = useId();
  const [height, setHeight] = useState(0);
  const { registerFooterHeight } = useOverlayRegistry();
  const isScreenFocused = useIsScreenFocused();

  useEffect(
    () => (isScreenFocused && height > 0 ? registerFooterHeight(id, height) : undefined),
    [height, id, isScreenFocused, registerFooterHeight],
  );

  return <View {...viewProps} onLayout={event => setHeight(event.nativeEvent.layout.height)} />;
}
