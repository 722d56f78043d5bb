import { createContext, useContext, type ReactNode } from 'react';
import type { SetEntry } from '../../hooks/ui/useKeyedEntries';

/** An area without controls, at the top of a footer. */
export interface ToastSlot {
  height: number;
  /** The part of the window's width that it takes. Defaults to all of it. */
  pane?: { side: 'left' | 'right'; width: number };
}

export interface FooterArea {
  height: number;
  toastSlot?: ToastSlot;
}

interface OverlayHost {
  setDialog: SetEntry<ReactNode>;
  setFooterArea: SetEntry<FooterArea>;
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
