import { Appearance } from 'react-native';
import { appearanceAdapter } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies %s as the color scheme %s', (setting, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearanceAdapter.applySetting(setting);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
