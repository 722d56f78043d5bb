import type { PrinterConfig } from '../setup/printerConfig';
import type { Receipt } from './receipt';
import {
  buildStoreHeaderRows,
  buildTextRow,
  buildValueRow,
  createAmountRowBuilder,
  DIVIDER_ROW,
} from './receiptRows';
import type { StoreProfile } from '../setup/storeProfile';

interface TestReceiptInput {
  storeProfile: StoreProfile;
  printerConfig: PrinterConfig;
}

/** Builds a page that exposes a wrong paper width, code page or currency symbol. */
export function buildTestReceipt({ storeProfile, printerConfig }: TestReceiptInput): Receipt {
  const buildAmountRow = createAmountRowBuilder(storeProfile);
  return {
    rows: [
      ...buildStoreHeaderRows(storeProfile),
      buildTextRow('TEST PRINT', 'bold'),
      DIVIDER_ROW,
      buildValueRow('Printer', `${printerConfig.ip}:${printerConfig.port}`),
      buildValueRow('Paper', `${printerConfig.paperWidthMm} mm`),
      buildValueRow('Auto-open drawer', printerConfig.autoOpenDrawer ? 'On' : 'Off'),
      buildValueRow('Accents', 'é ñ ü ç å € £'),
      buildAmountRow('Sample amount', 123_456),
      DIVIDER_ROW,
      buildTextRow(
        'If the dashed lines wrap or stop far short of the edge, change the paper width.',
      ),
    ],
  };
}
