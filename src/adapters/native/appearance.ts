import { Appearance } from 'react-native';
import type { AppearanceAdapter } from '../types';

export const appearanceAdapter: AppearanceAdapter = {
  applySetting: setting =>
    Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting),
};
