import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useIsScreenFocused } from '../app/useIsScreenFocused';

export type ScanHandler = (scan: string) => void;

export interface HardwareScanner {
  /** Sends scans to `handler` until the returned function is called. The last one added wins. */
  addHandler(handler: ScanHandler): () => void;
  /** False until the register is open. */
  hasHandler(): boolean;
  submitScan: ScanHandler;
  isKnownCode(text: string): boolean;
  /** The hidden input leaves the focus alone while any visible field reports that it has it. */
  setFieldFocus(fieldId: string, isFocused: boolean): void;
  /** Focuses the hidden input at once, unless a visible field has the focus. */
  restoreFocus(): void;
}

export const HardwareScannerContext = createContext<HardwareScanner | null>(null);

/** Receives hardware scans while the screen is focused, whichever input they are typed into. */
export function useHardwareScan(onScan: ScanHandler): void {
  const scanner = useContext(HardwareScannerContext);
  const isScreenFocused = useIsScreenFocused();
  const handleScan = useEffectEvent(onScan);
  useEffect(
    () => (isScreenFocused ? scanner?.addHandler(scan => handleScan(scan)) : undefined),
    [isScreenFocused, scanner],
  );
}
