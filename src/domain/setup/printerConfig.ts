export const DEFAULT_PRINTER_PORT = 9100;

export interface PrinterConfig {
  ip: string;
  port: number;
  paperWidthMm: 58 | 80;
  autoOpenDrawer: boolean;
}
