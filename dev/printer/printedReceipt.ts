import type { PrintedLine } from './escPosDecoder';

/** The paper between two cuts, without the blank lines at either end. */
export interface PrintedReceipt {
  lines: PrintedLine[];
  /** The lines as plain text. A barcode appears as "[barcode 1042]". */
  text: string;
}

function formatLine(line: PrintedLine): string {
  return line.kind === 'text' ? line.text.trimEnd() : `[barcode ${line.value}]`;
}

export function buildPrintedReceipt(paperLines: readonly PrintedLine[]): PrintedReceipt {
  const hasContent = paperLines.map(line => formatLine(line) !== '');
  const lines = paperLines.slice(hasContent.indexOf(true), hasContent.lastIndexOf(true) + 1);
  return { lines, text: lines.map(formatLine).join('\n') };
}
