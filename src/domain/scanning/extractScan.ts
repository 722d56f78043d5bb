/** The length of EAN-8. A shorter code can end typed text by chance. */
const MIN_DISTINCTIVE_LENGTH = 8;
const MIN_BURST_LENGTH = 3;
/** Has a digit or a symbol and no space, unlike words that were typed during a slow render. */
const CODE_PATTERN = /^(?=.*[!-@])\S+$/;

/** The text of an input when Enter arrives. */
export interface SubmittedText {
  text: string;
  /** The text from before the last pause. It equals `text` if Enter followed a pause. */
  previousText: string;
  /** From the first key after that pause until Enter. */
  burstDurationMs: number;
}

export interface ScanCriteria {
  isKnownCode(text: string): boolean;
  /** Which text counts as a scan even if it was typed, for an input that takes codes. */
  isTypedCode?(text: string): boolean;
  /** The longest average time between the keys of a scanner. */
  keyIntervalMs: number;
}

export interface ExtractedScan {
  scan: string;
  /** What the input holds without the scan. */
  typedText: string;
}

/** The range of `text` that is not in `previousText`. Keys go in at the caret, which may be anywhere. */
function findInsertion(text: string, previousText: string): { start: number; end: number } {
  let start = 0;
  while (start < previousText.length && text[start] === previousText[start]) {
    start += 1;
  }
  const tail = previousText.slice(start);
  return { start, end: text.length - (text.slice(start).endsWith(tail) ? tail.length : 0) };
}

/**
 * Returns where the longest code at the end of `text` starts. Digits are divided only at a pause,
 * because the end of one barcode can be another product's.
 */
function findTrailingCodeIndex(
  text: string,
  pauseIndex: number,
  isCode: (text: string) => boolean,
): number | undefined {
  return [0, pauseIndex, text.replace(/\d+$/, '').length]
    .sort((first, second) => first - second)
    .find(index => {
      const suffix = text.slice(index);
      return suffix.length >= MIN_DISTINCTIVE_LENGTH && CODE_PATTERN.test(suffix) && isCode(suffix);
    });
}

/**
 * Tells a scan from typing. A scan is a code that arrived at a scanner's speed. A slow device
 * distorts that speed, so a catalog barcode that Enter follows without a pause is one as well.
 */
export function extractScan(
  { text, previousText, burstDurationMs }: SubmittedText,
  { isKnownCode, isTypedCode, keyIntervalMs }: ScanCriteria,
): ExtractedScan | null {
  const { start, end } = findInsertion(text, previousText);
  const head = text.slice(0, end).trimEnd();
  const burst = head.slice(start).trim();
  const isFast =
    burst.length >= MIN_BURST_LENGTH && burstDurationMs <= burst.length * keyIntervalMs;

  let index = burst === '' ? undefined : findTrailingCodeIndex(head, start, isKnownCode);
  if (isFast && (CODE_PATTERN.test(burst) || isKnownCode(burst))) {
    index ??= start;
  }
  if (isTypedCode) {
    index ??= isTypedCode(head.trim()) ? 0 : findTrailingCodeIndex(head, start, isTypedCode);
  }
  return index === undefined
    ? null
    : { scan: head.slice(index).trim(), typedText: text.slice(0, index) + text.slice(end) };
}
