import {
  formatPrinterAddress,
  PRINTER_MAKE_LABELS,
  type PrinterSettings,
} from '../setup/printerSettings';
import { getLocale, type StoreProfile } from '../setup/storeProfile';
import type { Receipt } from './receipt';
import {
  buildAmountRow,
  buildStoreHeaderRows,
  buildTextRow,
  buildValueRow,
  DIVIDER_ROW,
  SPACER_ROW,
} from './receiptRows';

/** Letters from each group of code pages. Settings shows the same, to compare the page with. */
export const LETTER_SAMPLES = [
  { label: 'Western', letters: 'é ñ ü ç å € £' },
  { label: 'Polish', letters: 'ą ć ę ł ś ż' },
  { label: 'Turkish', letters: 'ğ Ğ ı İ ş' },
  { label: 'Baltic', letters: 'ā ē ė ī ū' },
  { label: 'Greek', letters: 'α β γ δ έ Ω' },
  { label: 'Cyrillic', letters: 'б г д Я і ґ' },
];

interface TestReceiptInput {
  storeProfile: StoreProfile;
  settings: PrinterSettings;
}

/** Builds a page that exposes a wrong column count, make or currency symbol. */
export function buildTestReceipt({ storeProfile, settings }: TestReceiptInput): Receipt {
  const locale = getLocale(storeProfile);
  return {
    rows: [
      ...buildStoreHeaderRows(storeProfile),
      buildTextRow('TEST PRINT', 'bold'),
      DIVIDER_ROW,
      buildValueRow('Printer', formatPrinterAddress(settings)),
      buildValueRow('Make', PRINTER_MAKE_LABELS[settings.make]),
      buildValueRow('Paper', `${settings.paperWidthMm} mm`),
      buildValueRow('Characters per line', String(settings.columnCount)),
      buildValueRow('Auto-open drawer', settings.autoOpenDrawer ? 'On' : 'Off'),
      buildAmountRow('Sample amount', 123_456, locale),
      DIVIDER_ROW,
      ...LETTER_SAMPLES.map(({ label, letters }) => buildValueRow(label, letters)),
      DIVIDER_ROW,
      buildTextRow(
        'If the dashed lines wrap, choose fewer characters per line. If they leave wide margins, choose more.',
      ),
      SPACER_ROW,
      buildTextRow('If the letters differ from those in Settings, choose another make.'),
    ],
  };
}
