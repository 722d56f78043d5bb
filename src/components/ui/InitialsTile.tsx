import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { sizes, type ColorPair } from '../../theme';
import { Text } from './Text';

interface InitialsTileProps {
  name: string;
  tone: ColorPair;
}

/** The first two characters of a product's name, in place of an image. */
export const InitialsTile = memo(({ name, tone }: InitialsTileProps): ReactElement => {
  const colors = useColors();
  const { background, foreground } = tone;
  const [first = '', second = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="subheading" weight="semibold" allowFontScaling={false} color={foreground}>
        {first.toUpperCase() + second.toLowerCase()}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
