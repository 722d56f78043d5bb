import { findDevelopmentSources } from './findDevelopmentSources';

test.each([
  'dev/fixtures/cashiers.json',
  'tests/support/builders.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', source => {
  expect(findDevelopmentSources([`/project/${source}`], '/project')).toEqual([source]);
});

test('accepts app code and a library directory named dev', () => {
  const sources = ['/project/src/App.tsx', '/project/node_modules/library/dev/index.js'];

  expect(findDevelopmentSources(sources, '/project')).toEqual([]);
});

test('accepts a project that is checked out under a directory named dev', () => {
  expect(findDevelopmentSources(['/dev/project/src/App.tsx'], '/dev/project')).toEqual([]);
});
