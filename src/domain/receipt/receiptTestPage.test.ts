import { createPrinterSettings } from '../setup/printerSettings';
import { buildTestReceipt } from './receiptTestPage';

test.each([
  ['Printer', '127.0.0.1:9100'],
  ['Make', 'Epson'],
  ['Paper', '58 mm'],
  ['Characters per line', '32'],
  ['Polish', 'ą ć ę ł ś ż'],
])('shows %s as %s', (label, value) => {
  const settings = createPrinterSettings({
    ip: '127.0.0.1',
    port: 9100,
    paperWidthMm: 58,
    autoOpenDrawer: true,
  });

  const { rows } = buildTestReceipt({ storeProfile: { name: 'Corner Market' }, settings });

  expect(rows).toContainEqual(expect.objectContaining({ label, value }));
});
