import type { Receipt, ReceiptRow } from '../domain/receipt/receipt';
import type { ReceiptTextStyle } from '../domain/receipt/receiptRows';
import type { PrinterSettings } from '../domain/setup/printerSettings';
import { getCharacterSet, type CharacterSet } from './codePages';
import {
  ALIGN_CENTER,
  encodeBarcode,
  encodeTextStyle,
  FEED_AND_CUT,
  INITIALIZE,
  LINE_FEED,
} from './escPosCommands';
import { toPrintableText } from './printableText';
import { layOutColumns, wrapText } from './textLayout';

const DETAIL_INDENT = '  ';

/** Encodes `line`, which comes from `toPrintableText`, selecting code pages as it needs them. */
function encodeLine(line: string, characterSet: CharacterSet): number[] {
  const bytes: number[] = [];
  let pageCommand: readonly number[] | undefined;
  for (const character of line) {
    const extended = characterSet.get(character);
    if (extended && extended.pageCommand !== pageCommand) {
      pageCommand = extended.pageCommand;
      bytes.push(...pageCommand);
    }
    bytes.push(extended?.byte ?? character.charCodeAt(0));
  }
  bytes.push(LINE_FEED);
  return bytes;
}

function applyStyle(bytes: number[], style: ReceiptTextStyle, widthScale: 1 | 2 = 1): number[] {
  if (style === 'normal') {
    return bytes;
  }
  const heightScale = style === 'large' ? 2 : 1;
  return encodeTextStyle(true, widthScale, heightScale).concat(bytes, encodeTextStyle(false, 1, 1));
}

function encodeRow(row: ReceiptRow, columnCount: number, characterSet: CharacterSet): number[] {
  const toPrintable = (text: string) => toPrintableText(text, characterSet);
  const encodeLines = (lines: string[]) => lines.flatMap(line => encodeLine(line, characterSet));
  const encodeLeftAligned = (lines: string[]) =>
    encodeLines(lines.map(line => line.padEnd(columnCount)));

  switch (row.kind) {
    case 'text': {
      const text = toPrintable(row.text);
      const isDoubleWidth = row.style === 'large' && wrapText(text, columnCount / 2).length === 1;
      return applyStyle(encodeLines(wrapText(text, columnCount)), row.style, isDoubleWidth ? 2 : 1);
    }
    case 'value': {
      const lines = layOutColumns(toPrintable(row.label), toPrintable(row.value), columnCount);
      return applyStyle(encodeLeftAligned(lines), row.style);
    }
    case 'detail': {
      const lines = wrapText(toPrintable(row.text), columnCount - DETAIL_INDENT.length);
      return encodeLeftAligned(lines.map(line => DETAIL_INDENT + line));
    }
    case 'divider':
      return encodeLines(['-'.repeat(columnCount)]);
    case 'spacer':
      return [LINE_FEED];
    case 'barcode':
      return encodeBarcode(row.value);
  }
}

/**
 * Returns the ESC/POS commands that print `receipt` and cut the paper. The printer centers every
 * line, so the text stays in line with the barcode on paper that is wider than `columnCount`.
 */
export function encodeReceipt(
  receipt: Receipt,
  { make, columnCount }: Pick<PrinterSettings, 'make' | 'columnCount'>,
): number[] {
  const characterSet = getCharacterSet(make);
  const rowBytes = receipt.rows.flatMap(row => encodeRow(row, columnCount, characterSet));
  return INITIALIZE.concat(ALIGN_CENTER, rowBytes, FEED_AND_CUT);
}
