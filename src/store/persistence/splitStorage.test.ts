import { createMemoryStorage, type MemoryStorage } from '../../../dev/adapters/memoryStorage';
import { createSplitStorage } from './splitStorage';

const FIRST_HOLDS = 'a'.repeat(300);
const SECOND_HOLDS = 'b'.repeat(300);

function createStorage(memory: MemoryStorage) {
  return createSplitStorage(memory, 'carts', ['holds']);
}

function encodeValue(current: string, holds: string): string {
  return JSON.stringify({ current, holds });
}

async function storeFirstHolds() {
  const memory = createMemoryStorage();
  const storage = createStorage(memory);
  await storage.setItem('carts', encodeValue('1', FIRST_HOLDS));
  return { memory, storage };
}

/** Returns a copy of `memory` for each later write, as a kill after that write leaves it. */
function recordKills(memory: MemoryStorage): MemoryStorage[] {
  const copies: MemoryStorage[] = [];
  memory.onWrite(() => copies.push(createMemoryStorage(memory.entries)));
  return copies;
}

function readValues(copies: MemoryStorage[]): Promise<(string | null)[]> {
  return Promise.all(copies.map(copy => createStorage(copy).getItem('carts')));
}

test('stores a value without a long part under the main key alone', async () => {
  const memory = createMemoryStorage();

  await createStorage(memory).setItem('carts', '{"current":"1","holds":"[]"}');

  expect([...memory.entries]).toEqual([['carts', '{"current":"1","holds":"[]"}']]);
});

test('does not write an unchanged part again after a relaunch', async () => {
  const { memory } = await storeFirstHolds();
  const writes: unknown[] = [];
  memory.onWrite((key, value) => writes.push([key, value]));

  await createStorage(memory).setItem('carts', encodeValue('2', FIRST_HOLDS));

  expect(writes).toEqual([['carts', '{"current":"2","holds":{"partKey":"carts:holds:0"}}']]);
});

test('a kill at any write leaves the whole old value or the whole new one', async () => {
  const { memory, storage } = await storeFirstHolds();
  const copies = recordKills(memory);

  await storage.setItem('carts', encodeValue('2', SECOND_HOLDS));

  expect(await readValues(copies)).toEqual([
    encodeValue('1', FIRST_HOLDS),
    encodeValue('2', SECOND_HOLDS),
    encodeValue('2', SECOND_HOLDS),
  ]);
});

test('a failed write of a part keeps the old value', async () => {
  const { memory, storage } = await storeFirstHolds();
  memory.failWrites(/holds/);

  await expect(storage.setItem('carts', encodeValue('2', SECOND_HOLDS))).rejects.toThrow();

  expect(await readValues([memory])).toEqual([encodeValue('1', FIRST_HOLDS)]);
});

test('a write that was applied and then rejected does not let the next one overwrite its part', async () => {
  const { memory, storage } = await storeFirstHolds();
  const unsubscribe = memory.onWrite(key => {
    if (key === 'carts') {
      throw new Error('injected failure after the write');
    }
  });
  await expect(storage.setItem('carts', encodeValue('2', SECOND_HOLDS))).rejects.toThrow();
  unsubscribe();
  const copies = recordKills(memory);

  await storage.setItem('carts', encodeValue('3', 'c'.repeat(300)));

  expect((await readValues(copies))[0]).toBe(encodeValue('2', SECOND_HOLDS));
});

test('removes the key of a part that has become short', async () => {
  const { memory, storage } = await storeFirstHolds();

  await storage.setItem('carts', encodeValue('2', '[]'));

  expect([...memory.entries.keys()]).toEqual(['carts']);
});

test('removes the parts with the main key', async () => {
  const { memory, storage } = await storeFirstHolds();

  await storage.removeItem('carts');

  expect(memory.entries.size).toBe(0);
});

test('reads a missing part as empty text', async () => {
  const { memory } = await storeFirstHolds();
  memory.entries.delete('carts:holds:0');

  expect(await readValues([memory])).toEqual(['{"current":"1","holds":""}']);
});
