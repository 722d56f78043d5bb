import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { radii, tones, type Tone } from '../../theme';
import { Icon } from './Icon';

const DIMENSIONS = {
  row: { side: 40, iconSize: 20, borderRadius: radii.control },
  small: { side: 48, iconSize: 26, borderRadius: radii.pill },
  medium: { side: 64, iconSize: 30, borderRadius: radii.pill },
  large: { side: 88, iconSize: 40, borderRadius: radii.pill },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** `row` is a rounded square; the other sizes are circles. */
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'info', size = 'row' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { side, iconSize, borderRadius } = DIMENSIONS[size];
  const { foreground, background } = tones[tone];
  const variantStyle = {
    width: side,
    height: side,
    borderRadius,
    backgroundColor: colors[background],
  };
  return (
    <View style={[styles.tile, variantStyle]}>
      <Icon icon={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
