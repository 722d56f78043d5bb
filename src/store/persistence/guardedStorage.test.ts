import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import { createGuardedStorage } from './guardedStorage';

function createStorage(controller = new AbortController()) {
  return createGuardedStorage(createMemoryStorage(), controller.signal);
}

test('stores a value of 1.9 MB', async () => {
  const storage = createStorage();

  await storage.setItem('key', 'a'.repeat(1_900_000));

  expect(await storage.getItem('key')).toHaveLength(1_900_000);
});

test('rejects a value above 1.9 MB, measured in UTF-8 bytes', async () => {
  await expect(createStorage().setItem('key', '茶'.repeat(700_000))).rejects.toThrow(
    'value of key "key" must not exceed 1900000 bytes',
  );
});

test('rejects a write after stopSignal has aborted', async () => {
  const controller = new AbortController();
  const storage = createStorage(controller);

  controller.abort();

  await expect(storage.setItem('key', 'value')).rejects.toThrow('after stopSignal has aborted');
});
