import type { PrinterConfig } from './printerConfig';

/** Makes number their code pages differently. `generic` is the common unbranded POS-58 and POS-80. */
export const PRINTER_MAKES = [
  'epson',
  'bixolon',
  'citizen',
  'star',
  'xprinter',
  'generic',
] as const;

export type PrinterMake = (typeof PRINTER_MAKES)[number];

export const PRINTER_MAKE_LABELS: Record<PrinterMake, string> = {
  epson: 'Epson',
  bixolon: 'Bixolon',
  citizen: 'Citizen',
  star: 'Star',
  xprinter: 'Xprinter',
  generic: 'Other',
};

/** By paper width: the column counts of 180 dpi and of 203 dpi print heads. */
export const COLUMN_COUNTS = { 58: [30, 32], 80: [42, 48] } as const;

export const DEFAULT_COLUMN_COUNTS = { 58: 32, 80: 42 } as const;

/** A printer, with the options that a server's `defaultPrinter` does not carry. */
export interface PrinterSettings extends PrinterConfig {
  make: PrinterMake;
  columnCount: 30 | 32 | 42 | 48;
  receiptPrinting: 'always' | 'on_request';
}

export function createPrinterSettings(config: PrinterConfig): PrinterSettings {
  return {
    ...config,
    make: 'epson',
    columnCount: DEFAULT_COLUMN_COUNTS[config.paperWidthMm],
    receiptPrinting: 'always',
  };
}

export function formatPrinterAddress({ ip, port }: Pick<PrinterConfig, 'ip' | 'port'>): string {
  return `${ip}:${port}`;
}
