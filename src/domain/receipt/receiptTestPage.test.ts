import { buildTestReceipt } from './receiptTestPage';

test('shows the printer address and the paper width', () => {
  const printerConfig = {
    ip: '127.0.0.1',
    port: 9100,
    paperWidthMm: 58,
    autoOpenDrawer: true,
  } as const;

  const { rows } = buildTestReceipt({ storeProfile: { name: 'Corner Market' }, printerConfig });

  expect(rows).toContainEqual(
    expect.objectContaining({ label: 'Printer', value: '127.0.0.1:9100' }),
  );
  expect(rows).toContainEqual(expect.objectContaining({ label: 'Paper', value: '58 mm' }));
});
