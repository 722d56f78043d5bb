import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryColors, sizes } from '../../theme';
import { Text } from './Text';

interface InitialsTileProps {
  name: string;
  /** Tiles with the same key, such as a category, have the same color. */
  colorKey: string;
}

/** The first two characters of a product's name, in place of an image. */
export function InitialsTile({ name, colorKey }: InitialsTileProps): ReactElement {
  const { background, foreground } = getTileColors(colorKey);
  const [first = '', second = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
      <Text
        variant="subheading"
        weight="semibold"
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {first.toUpperCase() + second.toLowerCase()}
      </Text>
    </View>
  );
}

function getTileColors(colorKey: string): (typeof categoryColors)[number] {
  const hash = Array.from(colorKey).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1009,
    0,
  );
  return categoryColors[hash % categoryColors.length] ?? categoryColors[0];
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
