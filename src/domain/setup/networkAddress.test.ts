import fc from 'fast-check';
import { parseNetworkAddress } from './networkAddress';

test.each([
  '192.168.1.20',
  '  192.168.1.20 ',
  'http://192.168.1.20/',
  'HTTP://192.168.1.20:8080',
  '192.168.001.020',
  '192,168,1,20',
  '\u202A192.168.1.20\u202C',
  '192. 168. 1. 20',
  '１９２.１６８.１.２０',
])('reads %j as 192.168.1.20', addressText => {
  expect(parseNetworkAddress(addressText, '8080')).toEqual({
    ok: true,
    value: { protocol: 'http', host: '192.168.1.20', port: 8080 },
  });
});

test('honors https', () => {
  expect(parseNetworkAddress('https://store.local', '8443').value.protocol).toBe('https');
});

test('prefers a port in the address to the port field', () => {
  expect(parseNetworkAddress('10.0.0.2:9000', '8080').value.port).toBe(9000);
});

test.each(['10.1.2.3', '172.16.0.1', '172.31.0.1', '127.0.0.1', 'admin', 'pos.store.local'])(
  'accepts %s as on the local network',
  host => {
    expect(parseNetworkAddress(host, '8080').value.host).toBe(host);
  },
);

test.each(['203.0.113.5', '172.32.0.1', 'example.com', '10.0.0.1.example.com', 'local.example'])(
  'rejects %s as outside the store',
  host => {
    expect(parseNetworkAddress(host, '8080').error.message).toBe(
      "That address is outside the store's network.",
    );
  },
);

test.each([
  '',
  '192.168.1',
  '192.168.1.256',
  '3405803781',
  '0xcb007105',
  'a@b',
  'ftp://admin',
  'admin/x',
])('rejects %j as malformed', addressText => {
  expect(parseNetworkAddress(addressText, '8080').error.message).toBe(
    'Enter an address like 192.168.1.20.',
  );
});

test.each(['', '0', '65536', '80.5', '1e3', 'abc'])('rejects the port %j', portText => {
  expect(parseNetworkAddress('10.0.0.2', portText).error.code).toBe('invalid_port');
});

test('accepts only hosts that a URL parser also reads as local', () => {
  const localHostPattern =
    /^((10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+|[a-z0-9-]+|.+\.local)$/;
  const fragments = [
    '10',
    '192',
    '168',
    '0x',
    '08',
    '.',
    '.',
    ':',
    '@',
    '/',
    'local',
    'com',
    'a',
    ' ',
  ];
  const addressArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom(...fragments) }),
    fc.string({ unit: 'binary' }),
    fc.ipV4Extended(),
    fc.domain(),
  );

  fc.assert(
    fc.property(addressArbitrary, addressText => {
      const result = parseNetworkAddress(addressText, '8080');

      fc.pre(result.ok);
      expect(new URL(`http://${result.value.host}`).hostname).toMatch(localHostPattern);
    }),
    { seed: 1, numRuns: 300 },
  );
});
