import { MultiMap } from './MultiMap';

test.each([
  [[], ['a', 'b', 'c']],
  [['a'], ['b', 'c']],
  [['b'], ['a', 'c']],
  [['a', 'b', 'c'], []],
  [['absent'], ['a', 'b', 'c']],
])('after deleting %j of three values, a key has %j', (deletedValues, expectedValues) => {
  const map = new MultiMap();
  ['a', 'b', 'c'].forEach(value => map.add('key', value));

  deletedValues.forEach(value => map.delete('key', value));

  expect(map.get('key')).toEqual(expectedValues);
});
