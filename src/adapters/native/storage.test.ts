import { storageAdapter } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads back a stored value', async () => {
  await storageAdapter.setItem('cart', '{"lines":[]}');

  expect(await storageAdapter.getItem('cart')).toBe('{"lines":[]}');
});

test('returns null for a removed key', async () => {
  await storageAdapter.setItem('cart', '{"lines":[]}');

  await storageAdapter.removeItem('cart');

  expect(await storageAdapter.getItem('cart')).toBeNull();
});
