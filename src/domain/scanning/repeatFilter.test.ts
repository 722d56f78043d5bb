import { createRepeatFilter } from './repeatFilter';

test('counts a code once for as long as it stays in view', () => {
  const filterRepeats = createRepeatFilter(1000);

  const codes = [0, 900, 1800, 2700].flatMap(nowMs => filterRepeats(['A'], nowMs));

  expect(codes).toEqual(['A']);
});

test('counts a code again after it was out of view for the interval', () => {
  const filterRepeats = createRepeatFilter(1000);
  filterRepeats(['A'], 0);

  expect(filterRepeats(['A'], 1000)).toEqual(['A']);
});

test('counts another code at once', () => {
  const filterRepeats = createRepeatFilter(1000);
  filterRepeats(['A'], 0);

  expect(filterRepeats(['A', 'B'], 30)).toEqual(['B']);
});

test('counts a code that one frame lists twice once', () => {
  expect(createRepeatFilter(1000)(['A', 'A'], 0)).toEqual(['A']);
});
