/**
 * Separates the scans that a hardware scanner types into one text input. React Native silently
 * ignores `clear()` during fast input, so earlier scans may remain as a prefix of the text.
 */
export interface ScanBuffer {
  /** Call with the text of every change event. */
  noteChange(text: string): void;
  /** Returns the part of the input's `text` that has not been consumed yet. */
  getRemainder(text: string): string;
  /** Call with the text of a submit event. Returns its trimmed remainder, and consumes it. */
  consumeScan(text: string): string;
}

export function createScanBuffer(): ScanBuffer {
  let consumedText = '';

  function getRemainder(text: string): string {
    return text.startsWith(consumedText) ? text.slice(consumedText.length) : text;
  }

  return {
    noteChange(text) {
      const isExtension = text.length > consumedText.length && text.startsWith(consumedText);
      if (!isExtension) {
        consumedText = '';
      }
    },
    getRemainder,
    consumeScan(text) {
      const scan = getRemainder(text);
      consumedText = text;
      return scan.trim();
    },
  };
}
