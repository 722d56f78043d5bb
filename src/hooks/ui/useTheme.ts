import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Appearance, type Colors } from '../../theme';

export const AppearanceContext = createContext<Appearance>('light');

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function useColors(): Colors {
  return palettes[useAppearance()];
}

/** Returns a hook for the styles that `buildStyles` describes. Each appearance builds them once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const cache: Partial<Record<Appearance, Styles>> = {};
  return function useStyles() {
    const appearance = useAppearance();
    return (cache[appearance] ??= StyleSheet.create(buildStyles(palettes[appearance])));
  };
}
