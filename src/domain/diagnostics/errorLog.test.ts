import { z } from 'zod';
import { addLogEntry, createLogEntry } from './errorLog';

const TIME = '2027-01-04T14:41:00.000Z';

function createEntry(error) {
  return createLogEntry('Read tokens', error, TIME);
}

test('removes the input that an error message quotes', () => {
  const error = new SyntaxError('Unexpected end of "{"deviceToken":"abc" in JSON');

  expect(createEntry(error).detail).toBe('SyntaxError: Unexpected end of … in JSON');
});

test('removes a number that could be a PIN or a card', () => {
  expect(createEntry(new Error('HTTP 403 for 2468')).detail).toBe('Error: HTTP 403 for …');
});

test('names the field of a schema error without its value', () => {
  const { error } = z.object({ phone: z.number() }).safeParse({ phone: 'Maya' });

  expect(createEntry(error).detail).toBe('phone: invalid_type');
});

test('counts a repeated error in one entry', () => {
  const entries = addLogEntry([createEntry('b'), createEntry('a')], createEntry('a'));

  expect(entries).toMatchObject([
    { detail: 'a', count: 2 },
    { detail: 'b', count: 1 },
  ]);
});

test('drops the oldest entry above 100', () => {
  const entries = Array.from({ length: 100 }, (_, index) => createEntry(`error ${index}`));

  expect(addLogEntry(entries, createEntry('new')).at(-1).detail).toBe('error 98');
});
