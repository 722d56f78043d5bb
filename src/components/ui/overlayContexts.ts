import { createContext, useContext, type ReactNode } from 'react';
import type { SetEntry } from '../../hooks/ui/useKeyedEntries';

interface OverlayHost {
  setDialog: SetEntry<ReactNode>;
  setFooterHeight: SetEntry<number>;
}

export const OverlayHostContext = createContext<OverlayHost | null>(null);

export const IsDialogOpenContext = createContext(false);

export function useOverlayHost(): OverlayHost {
  const overlayHost = useContext(OverlayHostContext);
  if (overlayHost === null) {
    throw new Error('useOverlayHost must be called inside an OverlayProvider');
  }
  return overlayHost;
}

export function useIsDialogOpen(): boolean {
  return useContext(IsDialogOpenContext);
}
