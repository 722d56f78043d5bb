import { useId, useLayoutEffect, type ReactElement } from 'react';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useOverlayHost } from './overlayContexts';

/** Has OverlayProvider draw `children` over the app while mounted on the focused screen. */
export function Overlay({ children }: { children: ReactElement }): null {
  const id = useId();
  const { setDialog } = useOverlayHost();
  const isScreenFocused = useIsScreenFocused();

  // Updating an entry keeps its position among the open dialogs, so only closing removes it.
  useLayoutEffect(
    () => (isScreenFocused ? setDialog(id, null) : undefined),
    [id, isScreenFocused, setDialog],
  );
  useLayoutEffect(() => {
    if (isScreenFocused) {
      setDialog(id, children);
    }
  }, [children, id, isScreenFocused, setDialog]);

  return null;
}
