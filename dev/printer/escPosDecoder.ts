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
  | { type: 'status_query'; statusType: number }
  | { type: 'unknown_command'; bytes: number[] };

const LF = 0x0a;
const CR = 0x0d;
const PREFIX_NAMES: Record<number, string> = { 0x10: 'DLE', 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };
const ALIGNMENTS: Alignment[] = ['left', 'center', 'right'];
const DEFAULT_STYLE: TextStyle = { isBold: false, widthScale: 1, heightScale: 1 };

/** The supported commands. "GS k" is also followed by as many bytes as its last parameter says. */
const PARAMETER_COUNTS: Record<string, number> = {
  'DLE \x04': 1,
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
  'GS w': 1,
};

const WINDOWS_1252_CODE_PAGE = 16;

/** Bytes 0x80 to 0x9F, the only range in which Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€?‚ƒ„…†‡ˆ‰Š‹Œ?Ž??‘’“”•–—˜™š›œ?žŸ';

/** Decodes one connection's ESC/POS stream. A command may span any number of chunks. */
export class EscPosDecoder {
  private commandBytes: number[] = [];
  private codePage = 0;
  private align: Alignment = 'left';
  private style = DEFAULT_STYLE;
  private line = { text: '', columnCount: 0, ...DEFAULT_STYLE };

  constructor(private readonly onEvent: (event: PrinterEvent) => void) {}

  decodeChunk(chunk: Uint8Array): void {
    for (const byte of chunk) {
      if (this.commandBytes.length > 0 || byte in PREFIX_NAMES) {
        this.appendCommandByte(byte);
      } else if (byte === LF) {
        this.printLine();
      } else if (byte >= 0x20 && byte !== 0x7f) {
        this.appendCharacter(byte);
      } else if (byte !== CR) {
        this.onEvent({ type: 'unknown_command', bytes: [byte] });
      }
    }
  }

  private decodeCharacter(byte: number): string {
    if (byte >= 0x80 && this.codePage !== WINDOWS_1252_CODE_PAGE) {
      return '\uFFFD';
    }
    return WINDOWS_1252_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte);
  }

  private appendCharacter(byte: number): void {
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
      case 'ESC @':
        this.codePage = 0;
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
        this.codePage = value;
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
