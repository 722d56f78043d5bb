import { useContext, useState } from 'react';
import {
  extractScan,
  type ExtractedScan,
  type ScanCriteria,
} from '../../domain/scanning/extractScan';
import { createScanBuffer } from '../../domain/scanning/scanBuffer';
import { useConfig } from '../app/useConfig';
import { useRestartableTimer } from '../ui/useRestartableTimer';
import { HardwareScannerContext } from './useHardwareScan';

interface ScanReader {
  /** Call for each change event. Returns the input's text without earlier scans. */
  readChange(inputText: string, previousText: string): string;
  /** Call for each submit event. Returns null if the text was typed. */
  readScan(inputText: string, isTypedCode?: ScanCriteria['isTypedCode']): ExtractedScan | null;
  /** Reads `inputText` as `keptText` from now on, in case the input refuses to change. */
  consumeText(inputText: string, keptText: string): void;
}

/** Tells scans from typing in one text input. `onPause` is called when its keys stop. */
export function useScanReader(onPause?: () => void): ScanReader {
  const scanner = useContext(HardwareScannerContext);
  const { scanPauseMs, scanKeyIntervalMs } = useConfig();
  const [buffer] = useState(createScanBuffer);
  // A timer waits behind the keys that a busy device has queued; a clock would read that as a pause.
  const restartPauseTimer = useRestartableTimer(() => {
    buffer.endBurst();
    onPause?.();
  }, scanPauseMs);

  return {
    readChange(inputText, previousText) {
      buffer.noteChange(inputText, previousText, Date.now());
      restartPauseTimer();
      return buffer.getText(inputText);
    },
    readScan(inputText, isTypedCode) {
      const text = buffer.getText(inputText);
      if (!scanner || text.trim() === '') {
        return null;
      }
      const { previousText = text, startedAtMs = 0 } = buffer.getBurst() ?? {};
      return extractScan(
        { text, previousText, burstDurationMs: Date.now() - startedAtMs },
        { isKnownCode: scanner.isKnownCode, isTypedCode, keyIntervalMs: scanKeyIntervalMs },
      );
    },
    consumeText: buffer.consumeText,
  };
}
