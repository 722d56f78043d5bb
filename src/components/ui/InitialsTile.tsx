import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { categoryTones, radii, sizes } from '../../theme';
import { Text } from './Text';

interface InitialsTileProps {
  name: string;
  /** A position in the palette, which repeats. Without it, the name decides. */
  colorIndex?: number;
  isCompact?: boolean;
}

/** The first two characters of a product's name, in place of an image. */
export const InitialsTile = memo(
  ({ name, colorIndex = name.length, isCompact = false }: InitialsTileProps): ReactElement => {
    const colors = useColors();
    const { background, foreground } =
      categoryTones[colorIndex % categoryTones.length] ?? categoryTones[0];
    const [first = '', second = ''] = name.trim();
    return (
      <View
        aria-hidden
        style={[styles.tile, isCompact && styles.compact, { backgroundColor: colors[background] }]}
      >
        <Text
          variant={isCompact ? 'body' : 'subheading'}
          weight="semibold"
          allowFontScaling={false}
          color={foreground}
        >
          {first.toUpperCase() + second.toLowerCase()}
        </Text>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  compact: { width: 32, height: 32, borderRadius: radii.control },
});
