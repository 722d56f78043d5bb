import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

export function Logo({ size = 48 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.primary} />
        <Rect x={9} y={11} width={30} height={6} rx={3} fill={colors.surface} />
        <Path d="M17 19.5h14V38l-3.5-2.6L24 38l-3.5-2.6L17 38z" fill={colors.surface} />
        <Path
          d="M21 24.5h6M21 29h6"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
