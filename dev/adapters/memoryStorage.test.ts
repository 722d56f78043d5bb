import { createMemoryStorage } from './memoryStorage';

test('fails reads of the matching key only', async () => {
  const storage = createMemoryStorage([
    ['cart', '1'],
    ['pairing', '2'],
  ]);

  storage.failReads('cart');

  await expect(storage.getItem('cart')).rejects.toThrow('read failure for key cart');
  await expect(storage.getItem('pairing')).resolves.toBe('2');
});

test('keeps the old value when a write fails', async () => {
  const storage = createMemoryStorage([['cart', 'old']]);
  storage.failWrites(/^ca/);

  await expect(storage.setItem('cart', 'new')).rejects.toThrow('write failure for key cart');

  expect(storage.entries.get('cart')).toBe('old');
});

test('cannot read back a value above 2 MB of UTF-8', async () => {
  const storage = createMemoryStorage();

  await storage.setItem('catalog', 'é'.repeat(1024 * 1024 + 1));

  await expect(storage.getItem('catalog')).rejects.toThrow('Row too big');
});

test('calls a write listener after the entry has changed', async () => {
  const storage = createMemoryStorage();
  const snapshots: [string, string][][] = [];
  storage.onWrite(() => snapshots.push([...storage.entries]));

  await storage.setItem('cart', '1');
  await storage.removeItem('cart');

  expect(snapshots).toEqual([[['cart', '1']], []]);
});
