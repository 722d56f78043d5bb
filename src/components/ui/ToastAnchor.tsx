import { useEffect, useId, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useOverlayHost } from './overlayContexts';

/** A view at the bottom edge of a screen. Toasts appear above it while its screen is focused. */
export function ToastAnchor(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const id = useId();
  const [height, setHeight] = useState(0);
  const { setFooterHeight } = useOverlayHost();
  const isScreenFocused = useIsScreenFocused();

  useEffect(
    () => (isScreenFocused && height > 0 ? setFooterHeight(id, height) : undefined),
    [height, id, isScreenFocused, setFooterHeight],
  );

  return <View {...viewProps} onLayout={event => setHeight(event.nativeEvent.layout.height)} />;
}
