import { parseEnvironment } from './parseEnvironment';

test('defaults to loopback and the standard ports', () => {
  expect(parseEnvironment({})).toEqual({
    DEV_HOST: '127.0.0.1',
    DEV_SERVER_PORT: 8080,
    DEV_PRINTER_PORT: 9100,
    DEV_PREVIEW_PORT: 5173,
    DEV_STATE_FILE: '.dev-state.json',
  });
});

test('treats an empty variable as unset', () => {
  expect(parseEnvironment({ DEV_SERVER_PORT: '' }).DEV_SERVER_PORT).toBe(8080);
});

test.each(['http', '0', '65536', '80.5'])('names the variable when a port is %s', port => {
  expect(() => parseEnvironment({ DEV_PRINTER_PORT: port })).toThrow(
    `DEV_PRINTER_PORT must be a port number from 1 to 65535, received "${port}"`,
  );
});

test('rejects the wildcard address as the host', () => {
  expect(() => parseEnvironment({ DEV_HOST: '0.0.0.0' })).toThrow(
    'DEV_HOST must be a specific address',
  );
});

test('rejects a catalog file that does not exist', () => {
  expect(() => parseEnvironment({ DEV_CATALOG_FILE: 'missing.jsonl.gz' })).toThrow(
    'DEV_CATALOG_FILE must be an existing file, received "missing.jsonl.gz"',
  );
});
