import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { sizes, type ColorName } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export const Icon = memo(
  ({ icon: Glyph, size = sizes.iconSmall, color = 'text' }: IconProps): ReactElement => {
    const colors = useColors();
    return (
      <View aria-hidden>
        <Glyph size={size} color={colors[color]} />
      </View>
    );
  },
);
