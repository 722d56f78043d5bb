/** The keys since the last pause. */
interface KeyBurst {
  /** The text from before the first of these keys. */
  previousText: string;
  startedAtMs: number;
}

/**
 * Follows the text of one input. React Native silently ignores a new `value` or `clear()` during
 * fast input, so a consumed scan may remain at the start of the native text.
 */
export interface ScanBuffer {
  /** Returns `inputText`, from a change or submit event, without the consumed scans. */
  getText(inputText: string): string;
  /** Call for every change event. `previousText` is the input's value before it. */
  noteChange(inputText: string, previousText: string, nowMs: number): void;
  getBurst(): KeyBurst | null;
  endBurst(): void;
  /** From now on, reads `inputText` as `keptText`. */
  consumeText(inputText: string, keptText: string): void;
}

const NOTHING_CONSUMED = { inputText: '', keptText: '' };

export function createScanBuffer(): ScanBuffer {
  let consumed = NOTHING_CONSUMED;
  let burst: KeyBurst | null = null;

  return {
    getText: inputText =>
      inputText.startsWith(consumed.inputText)
        ? consumed.keptText + inputText.slice(consumed.inputText.length)
        : inputText,
    noteChange(inputText, previousText, nowMs) {
      const isExtension =
        inputText !== consumed.inputText && inputText.startsWith(consumed.inputText);
      if (!isExtension) {
        consumed = NOTHING_CONSUMED;
      }
      burst ??= { previousText, startedAtMs: nowMs };
    },
    getBurst: () => burst,
    endBurst() {
      burst = null;
    },
    consumeText(inputText, keptText) {
      consumed = { inputText, keptText };
      burst = null;
    },
  };
}
