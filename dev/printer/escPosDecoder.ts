import CodepageEncoder from '@point-of-sale/codepage-encoder';
import type { PrinterMake } from '../../src/domain/setup/printerSettings';
import { CODE_PAGE_NUMBERS, STAR_CODE_PAGE_NUMBERS } from '../../src/printing/codePages';

type Alignment = 'left' | 'center' | 'right';

interface TextStyle {
  isBold: boolean;
  widthScale: number;
  heightScale: number;
}

/** A text line has the style of its last character. Its `text` includes any padding spaces. */
export type PrintedLine =
  | ({ kind: 'text'; text: string; align: Alignment; columnCount: number } & TextStyle)
  | { kind: 'barcode'; value: string; align: Alignment };

export type PrinterEvent =
  | { type: 'line'; line: PrintedLine }
  | { type: 'cut' }
  | { type: 'drawer_pulse' }
  | { type: 'real_time_drawer_pulse' }
  | { type: 'completion_query' }
  | { type: 'status_query'; statusType: number }
  | { type: 'unknown_command'; bytes: number[] };

export interface PrinterModel {
  make: PrinterMake;
  /** A longer line wraps at this column, even in the middle of a word. */
  columnCount: number;
}

export const DEFAULT_PRINTER_MODEL: PrinterModel = { make: 'epson', columnCount: 48 };

const LF = 0x0a;
const CR = 0x0d;
const PREFIX_NAMES: Record<number, string> = { 0x10: 'DLE', 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };
const ALIGNMENTS: Alignment[] = ['left', 'center', 'right'];
const DEFAULT_STYLE: TextStyle = { isBold: false, widthScale: 1, heightScale: 1 };

/** The supported commands. "GS k" is also followed by as many bytes as its last parameter says. */
const PARAMETER_COUNTS: Record<string, number> = {
  'DLE \x04': 1,
  'DLE \x14': 3,
  'ESC \x1d': 2,
  'ESC @': 0,
  'ESC E': 1,
  'ESC M': 1,
  'ESC a': 1,
  'ESC p': 3,
  'ESC t': 1,
  'FS .': 0,
  'GS !': 1,
  'GS H': 1,
  'GS V': 1,
  'GS h': 1,
  'GS k': 2,
  'GS r': 1,
  'GS w': 1,
};

/** Decodes one connection's ESC/POS stream. A command may span any number of chunks. */
export class EscPosDecoder {
  private commandBytes: number[] = [];
  /** The code point of each byte. Empty while the selected code page is unknown. */
  private codePoints: number[] = [];
  private align: Alignment = 'left';
  private style = DEFAULT_STYLE;
  private line = { text: '', columnCount: 0, ...DEFAULT_STYLE };

  constructor(
    private readonly onEvent: (event: PrinterEvent) => void,
    private readonly model = DEFAULT_PRINTER_MODEL,
  ) {}

  decodeChunk(chunk: Uint8Array): void {
    for (const byte of chunk) {
      if (this.commandBytes.length > 0 || byte in PREFIX_NAMES) {
        this.appendCommandByte(byte);
      } else if (byte === LF || byte === CR) {
        // Some printers feed on either, and so print LF CR double-spaced.
        this.printLine();
      } else if (byte >= 0x20 && byte !== 0x7f) {
        this.appendCharacter(byte);
      } else {
        this.onEvent({ type: 'unknown_command', bytes: [byte] });
      }
    }
  }

  private selectCodePage(
    codePageNumber: number | undefined,
    pages = CODE_PAGE_NUMBERS[this.model.make],
  ): void {
    const [codePage] = pages.find(([, number]) => number === codePageNumber) ?? [];
    this.codePoints = codePage ? CodepageEncoder.getCodepoints(codePage, true) : [];
  }

  private decodeCharacter(byte: number): string {
    return String.fromCodePoint(byte < 0x80 ? byte : (this.codePoints[byte] ?? 0xfffd));
  }

  private appendCharacter(byte: number): void {
    if (this.line.columnCount + this.style.widthScale > this.model.columnCount) {
      this.printLine();
    }
    this.line = {
      text: this.line.text + this.decodeCharacter(byte),
      columnCount: this.line.columnCount + this.style.widthScale,
      ...this.style,
    };
  }

  private printLine(): void {
    this.onEvent({ type: 'line', line: { kind: 'text', align: this.align, ...this.line } });
    this.line = { text: '', columnCount: 0, ...DEFAULT_STYLE };
  }

  private appendCommandByte(byte: number): void {
    this.commandBytes.push(byte);
    const [prefix = 0, code, ...parameters] = this.commandBytes;
    if (code === undefined) {
      return;
    }
    const name = `${PREFIX_NAMES[prefix]} ${String.fromCharCode(code)}`;
    const dataLength = name === 'GS k' ? (parameters[1] ?? 0) : 0;
    if (parameters.length < (PARAMETER_COUNTS[name] ?? 0) + dataLength) {
      return;
    }
    if (name in PARAMETER_COUNTS) {
      this.executeCommand(name, parameters);
    } else {
      this.onEvent({ type: 'unknown_command', bytes: this.commandBytes });
    }
    this.commandBytes = [];
  }

  /** Commands that do not affect the decoded output, such as the barcode height, are ignored. */
  private executeCommand(name: string, parameters: number[]): void {
    const [value = 0] = parameters;
    switch (name) {
      case 'DLE \x04':
        this.onEvent({ type: 'status_query', statusType: value });
        break;
      case 'DLE \x14':
        this.onEvent({ type: 'real_time_drawer_pulse' });
        break;
      case 'GS r':
        this.onEvent({ type: 'completion_query' });
        break;
      case 'ESC @':
        this.codePoints = [];
        this.align = 'left';
        this.style = DEFAULT_STYLE;
        break;
      case 'ESC E':
        this.style = { ...this.style, isBold: (value & 1) === 1 };
        break;
      case 'ESC a':
        this.align = ALIGNMENTS[value & 3] ?? 'left';
        break;
      case 'ESC p':
        this.onEvent({ type: 'drawer_pulse' });
        break;
      case 'ESC t':
        this.selectCodePage(value);
        break;
      // ESC GS t is the only ESC GS command that the app sends.
      case 'ESC \x1d':
        this.selectCodePage(
          parameters[1],
          this.model.make === 'star' ? STAR_CODE_PAGE_NUMBERS : [],
        );
        break;
      case 'GS !':
        this.style = { ...this.style, widthScale: (value >> 4) + 1, heightScale: (value & 7) + 1 };
        break;
      case 'GS V':
        this.onEvent({ type: 'cut' });
        break;
      case 'GS k': {
        // "{B" selects a Code 128 character set and is not part of the value.
        const data = String.fromCharCode(...parameters.slice(2)).replace(/^\{B/, '');
        this.onEvent({ type: 'line', line: { kind: 'barcode', value: data, align: this.align } });
        break;
      }
    }
  }
}
