import { parseArguments, parseLocalAddress } from './parseArguments';

const LOGIN_ARGUMENTS = ['--pairing-code=1', '--cashier-pin=1234', '--manager-pin=9999'];

test.each([
  ['192.168.1.20', 'http://192.168.1.20:8080'],
  ['localhost:3000', 'http://localhost:3000'],
  ['https://office.local:8443/', 'https://office.local:8443'],
])('accepts the local address %s', (address, expectedOrigin) => {
  expect(parseLocalAddress(address)).toBe(expectedOrigin);
});

test.each(['203.0.113.7', 'https://store.example', '172.32.0.1', '127.0.0.1@store.example', ''])(
  'refuses the address "%s"',
  address => {
    expect(() => parseLocalAddress(address)).toThrow('--address must be a loopback or private');
  },
);

test('applies the address check to --address', () => {
  expect(() => parseArguments(['--address=store.example', ...LOGIN_ARGUMENTS])).toThrow(
    'received "store.example"',
  );
});

test('selects the fake server without arguments', () => {
  expect(parseArguments([])).toEqual({ profileFile: undefined });
});

test('pairs both devices with one code by default', () => {
  expect(parseArguments(['--address=localhost', ...LOGIN_ARGUMENTS])).toMatchObject({
    target: { pairingCode: '1', secondPairingCode: '1' },
  });
});

test.each([
  [LOGIN_ARGUMENTS, '--address is required'],
  [['--address=localhost'], '--pairing-code is required'],
  [['--address=localhost', '--username=sam', ...LOGIN_ARGUMENTS], '--password is required'],
  [['--address=localhost', '--profile=a.json'], '--profile configures the fake server'],
])('refuses %j', (args, expectedMessage) => {
  expect(() => parseArguments(args)).toThrow(expectedMessage);
});
