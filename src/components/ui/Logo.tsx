import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/ui/useTheme';

export function Logo({ size = 48 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.action} />
        <Rect x={9} y={11} width={30} height={6} rx={3} fill={colors.onFill} />
        <Path d="M17 19.5h14V38l-3.5-2.6L24 38l-3.5-2.6L17 38z" fill={colors.onFill} />
        <Path d="M21 24.5h6M21 29h6" stroke={colors.action} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
