import { assignCategoryTones } from './assignCategoryTones';

function getBackgrounds(categories: string[]): string[] {
  return [...assignCategoryTones(categories).values()].map(tone => tone.background);
}

test('a category keeps its tone when others are added before it', () => {
  expect(getBackgrounds(['Produce'])).toEqual(['greenSurface']);
  expect(getBackgrounds(['Bakery', 'Dairy', 'Produce'])).toEqual([
    'amberSurface',
    'blueSurface',
    'greenSurface',
  ]);
});

test('adjacent categories that hash to one tone get different tones', () => {
  expect(getBackgrounds(['Deli', 'Produce'])).toEqual(['greenSurface', 'pinkSurface']);
});
