import {
  getPairingFormValues,
  getPrinterFormValues,
  pairingFormSchema,
  printerFormSchema,
} from './setupFormSchemas';

const ADDRESS = { host: '192.168.1.20', port: '8080' };

test.each(['730518', ' 730 518 ', '730-518', '730–518', '\u200B730518', '７３０５１８'])(
  'reads the pairing code %j as 730518',
  pairingCode => {
    const values = pairingFormSchema.parse({ address: ADDRESS, pairingCode });

    expect(values.pairingCode).toBe('730518');
  },
);

test.each([
  [' - ', 'Enter the pairing code.'],
  ['4'.repeat(65), 'That is too long for a pairing code.'],
])('rejects the pairing code %j', (pairingCode, message) => {
  const { error } = pairingFormSchema.safeParse({ address: ADDRESS, pairingCode });

  expect(error?.issues).toMatchObject([{ path: ['pairingCode'], message }]);
});

test.each([
  ['host', { host: '8.8.8.8', port: '8080' }, "That address is outside the store's network."],
  ['port', { host: '192.168.1.20', port: '0' }, 'Enter a port from 1 to 65535.'],
])('reports an invalid %s on its own field', (fieldName, address, message) => {
  const { error } = pairingFormSchema.safeParse({ address, pairingCode: '730518' });

  expect(error?.issues).toMatchObject([{ path: ['address', fieldName], message }]);
});

test('keeps https in the prefilled address', () => {
  const values = getPairingFormValues({ protocol: 'https', host: 'pos.local', port: 8443 });

  expect(values.address).toEqual({ host: 'https://pos.local', port: '8443' });
});

test('normalizes a typed printer address', () => {
  const address = { host: ' 192.168.001.050:9101 ', port: '9100' };

  const config = printerFormSchema.parse({
    ...getPrinterFormValues(null),
    address,
    paperWidthMm: 58,
    autoOpenDrawer: false,
  });

  expect(config).toMatchObject({
    ip: '192.168.1.50',
    port: 9101,
    paperWidthMm: 58,
    autoOpenDrawer: false,
  });
});
