import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PrinterConfig } from '../domain/setup/printerConfig';
import type { Receipt, ReceiptRow } from '../domain/receipt/receipt';
import type { ReceiptTextStyle } from '../domain/receipt/receiptRows';
import { encodePrintableText } from './printableText';
import { layOutColumns, wrapText } from './textLayout';

type PaperWidthMm = PrinterConfig['paperWidthMm'];

/** Most 80 mm printers have 48 columns, but 180 dpi models have 42. */
const COLUMN_COUNTS: Record<PaperWidthMm, number> = { 58: 32, 80: 42 };

/** The distance from the print head to the cutter. */
const FEED_BEFORE_CUT_LINE_COUNT = 4;

/** ESC t 16. The encoder sends it only before text that it encodes itself. */
const SELECT_WINDOWS_1252 = [0x1b, 0x74, 16];

const DETAIL_INDENT = '  ';

/**
 * Writes an unstyled, left-aligned line. The encoder clones and scans its code page table for each
 * line of text, which takes seconds on a long receipt, so these lines are passed as bytes.
 */
function writePlainLine(encoder: ReceiptPrinterEncoder, line: string): void {
  encoder.raw(encodePrintableText(line)).newline();
}

function writeStyledLines(
  encoder: ReceiptPrinterEncoder,
  lines: readonly string[],
  style: ReceiptTextStyle,
  widthScale = 1,
): void {
  encoder.bold(style !== 'normal').size(widthScale, style === 'large' ? 2 : 1);
  lines.forEach(line => encoder.line(line));
  encoder.bold(false).size(1, 1);
}

function writeCenteredText(
  encoder: ReceiptPrinterEncoder,
  text: string,
  style: ReceiptTextStyle,
): void {
  const isDoubleWidth = style === 'large' && wrapText(text, encoder.columns / 2).length === 1;
  encoder.align('center');
  writeStyledLines(encoder, wrapText(text, encoder.columns), style, isDoubleWidth ? 2 : 1);
  encoder.align('left');
}

function writeRow(encoder: ReceiptPrinterEncoder, row: ReceiptRow): void {
  switch (row.kind) {
    case 'text':
      writeCenteredText(encoder, row.text, row.style);
      break;
    case 'value': {
      const lines = layOutColumns(row.label, row.value, encoder.columns);
      if (row.style === 'normal') {
        lines.forEach(line => writePlainLine(encoder, line));
      } else {
        writeStyledLines(encoder, lines, row.style);
      }
      break;
    }
    case 'detail':
      for (const line of wrapText(row.text, encoder.columns - DETAIL_INDENT.length)) {
        writePlainLine(encoder, DETAIL_INDENT + line);
      }
      break;
    case 'divider':
      // `rule()` would switch to a code page that has box-drawing characters.
      encoder.line('-'.repeat(encoder.columns));
      break;
    case 'spacer':
      encoder.newline();
      break;
    case 'barcode':
      // At width 2, nine characters already overflow 58 mm paper.
      encoder
        .align('center')
        .barcode(row.value, 'code128', { width: 1, height: 60, text: 'below' })
        .align('left');
      break;
  }
}

/** Returns the ESC/POS commands that print `receipt` and cut the paper. */
export function encodeReceipt(receipt: Receipt, paperWidthMm: PaperWidthMm): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMN_COUNTS[paperWidthMm],
    feedBeforeCut: FEED_BEFORE_CUT_LINE_COUNT,
  });
  // The default code page maps characters such as "←" to control bytes; this one maps none.
  encoder.initialize().codepage('windows1252').raw(SELECT_WINDOWS_1252);
  receipt.rows.forEach(row => writeRow(encoder, row));
  return encoder.cut('partial').encode();
}

export function encodeDrawerPulse(): Uint8Array {
  return new ReceiptPrinterEncoder({ language: 'esc-pos' }).pulse().encode();
}
