import { getFirstName } from './getFirstName';

test('returns the first word of a name', () => {
  expect(getFirstName(' Sam Rivera')).toBe('Sam');
});

test('shortens a first name of more than 24 characters', () => {
  expect(getFirstName('a'.repeat(500))).toBe('aaaaaaaaaaaaaaaaaaaaaaaa…');
});
