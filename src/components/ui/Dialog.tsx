import { useId, useLayoutEffect } from 'react';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { useOverlayRegistry } from './overlayContexts';

/**
 * A dialog that is open while it is mounted and its screen is focused. OverlayProvider renders its
 * content, so the content has no navigation context and receives props one render late. Keep a
 * text field's state inside the content, as ControlledTextField does.
 */
export function Dialog(props: DialogPanelProps): null {
  const id = useId();
  const { registerDialog } = useOverlayRegistry();
  const isScreenFocused = useIsScreenFocused();

  // Updating an entry keeps its position among the open dialogs, so only closing removes it.
  useLayoutEffect(
    () => (isScreenFocused ? registerDialog(id, null) : undefined),
    [id, isScreenFocused, registerDialog],
  );
  useLayoutEffect(() => {
    if (isScreenFocused) {
      registerDialog(id, <DialogPanel {...props} />);
    }
  }, [id, isScreenFocused, props, registerDialog]);

  return null;
}
