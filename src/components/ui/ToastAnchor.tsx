import { useEffect, useId, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useOverlayHost, type ToastSlot } from './overlayContexts';

interface ToastAnchorProps extends Omit<ViewProps, 'onLayout'> {
  /** Must keep its identity between renders. */
  toastSlot?: ToastSlot;
}

/**
 * A view at the bottom edge of a screen. While its screen is focused, toasts appear in its
 * `toastSlot`, or else above it.
 */
export function ToastAnchor({ toastSlot, ...viewProps }: ToastAnchorProps): ReactElement {
  const id = useId();
  const [height, setHeight] = useState(0);
  const { setFooterArea } = useOverlayHost();
  const isScreenFocused = useIsScreenFocused();

  useEffect(
    () => (isScreenFocused && height > 0 ? setFooterArea(id, { height, toastSlot }) : undefined),
    [height, id, isScreenFocused, setFooterArea, toastSlot],
  );

  return <View {...viewProps} onLayout={event => setHeight(event.nativeEvent.layout.height)} />;
}
