import { createContext, useContext, type ReactNode } from 'react';
import type { Register } from '../../hooks/useRegistry';

interface OverlayRegistry {
  registerDialog: Register<ReactNode>;
  registerFooterHeight: Register<number>;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

export const IsDialogOpenContext = createContext(false);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = useContext(OverlayRegistryContext);
  if (registry === null) {
    throw new Error('useOverlayRegistry must be called inside an OverlayProvider');
  }
  return registry;
}

export function useIsDialogOpen(): boolean {
  return useContext(IsDialogOpenContext);
}
