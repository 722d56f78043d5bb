import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useIsScreenFocused } from '../app/useIsScreenFocused';

export type ScanHandler = (scan: string) => void;

export interface HardwareScanner {
  /** Sends scans to `handler` until the returned function is called. The last one added wins. */
  addHandler(handler: ScanHandler): () => void;
  /** Stops the hidden input from taking the focus until the returned function is called. */
  releaseFocus(): () => void;
  /** Focuses the hidden input at once, unless the focus is released. */
  restoreFocus(): void;
}

export const HardwareScannerContext = createContext<HardwareScanner | null>(null);

/** Receives hardware scans while the screen is focused. Without a handler, a scan is rejected. */
export function useHardwareScan(onScan: ScanHandler): void {
  const scanner = useContext(HardwareScannerContext);
  const isScreenFocused = useIsScreenFocused();
  const handleScan = useEffectEvent(onScan);
  useEffect(
    () => (isScreenFocused ? scanner?.addHandler(scan => handleScan(scan)) : undefined),
    [isScreenFocused, scanner],
  );
}

/** Leaves the keyboard focus to a visible text field while `isFieldFocused`. */
export function useScannerFocusRelease(isFieldFocused: boolean): void {
  const scanner = useContext(HardwareScannerContext);
  const isScreenFocused = useIsScreenFocused();
  useEffect(
    () => (isFieldFocused && isScreenFocused ? scanner?.releaseFocus() : undefined),
    [isFieldFocused, isScreenFocused, scanner],
  );
}
