import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../hooks/ui/useTheme';
import type { ColorName } from '../../theme';

interface GradientFillProps {
  from: ColorName;
  to: ColorName;
  isDiagonal?: boolean;
  /** SVG shapes drawn over the gradient, in a 100 × 100 box that stretches with the parent. */
  children?: ReactNode;
}

/** Fills its parent. A stretched viewBox follows rotation, which percentage shapes do not. */
export const GradientFill = memo(
  ({ from, to, isDiagonal = false, children }: GradientFillProps): ReactElement => {
    const colors = useColors();
    const gradientId = useId();
    return (
      <View aria-hidden style={styles.fill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={isDiagonal ? 1 : 0} y2={1}>
              <Stop offset={0} stopColor={colors[from]} />
              <Stop offset={1} stopColor={colors[to]} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
          {children}
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
