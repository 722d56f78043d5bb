import { useId, useLayoutEffect, type ReactElement } from 'react';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useOverlayRegistry } from './overlayContexts';

/** Has OverlayProvider draw `children` over the app while mounted on the focused screen. */
export function Overlay({ children }: { children: ReactElement }): null {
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
      registerDialog(id, children);
    }
  }, [children, id, isScreenFocused, registerDialog]);

  return null;
}
