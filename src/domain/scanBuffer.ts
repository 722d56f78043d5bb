/**
 * Separates the scans that a hardware scanner types into one text input. React Native silently
 * ignores `clear()` during fast input, so earlier scans may remain as a prefix of the text.
 */
export interface ScanBuffer {
  /** Call with the text of every change event. */
  noteChange(text: string): void;
  /** Call with the text of a submit event. Returns the part that has not been consumed yet. */
  consumeScan(text: string): string;
}

export function createScanBuffer(): ScanBuffer {
  let consumedText = '';
  return {
    noteChange(text) {
      const isExtension = text.length > consumedText.length && text.startsWith(consumedText);
      if (!isExtension) {
        consumedText = '';
      }
    },
    consumeScan(text) {
      const scan = text.startsWith(consumedText) ? text.slice(consumedText.length) : text;
      consumedText = text;
      return scan.trim();
    },
  };
}
