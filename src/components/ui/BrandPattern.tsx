import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../hooks/ui/useTheme';
import { GradientFill } from './GradientFill';

/** The left edge at the top and the width of each stripe, in percent of the parent's width. */
const STRIPES = [
  [40, 2],
  [46, 6],
  [55, 2],
  [61, 10],
  [74, 3],
  [81, 2],
  [86, 7],
  [97, 2],
  [102, 9],
  [114, 3],
] as const;
const STRIPE_SLANT = 19;
const STRIPES_PATH = STRIPES.map(
  ([left, width]) => `M${left} 0h${width}l${-STRIPE_SLANT} 100h${-width}z`,
).join('');

/** Fills its parent with the purple gradient and barcode stripes. */
export function BrandPattern(): ReactElement {
  const colors = useColors();
  return (
    <GradientFill from="brand" to="brandDark" isDiagonal>
      <Path d={STRIPES_PATH} fill={colors.brandStripe} />
    </GradientFill>
  );
}
