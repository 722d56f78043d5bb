import { useId, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';

const PAPER_MAX_WIDTH = 400;
const EDGE_HEIGHT = 8;

/** A horizontal slice of the paper. A virtualized list has no container to draw the whole. */
export function ReceiptPaper({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.column, styles.paper, style]} {...viewProps} />;
}

export function ReceiptTopEdge(): ReactElement {
  const styles = useStyles();
  return <ReceiptPaper style={styles.topEdge} />;
}

export function ReceiptBottomEdge(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const patternId = useId();
  return (
    <View style={styles.column}>
      <ReceiptPaper style={styles.bottomMargin} />
      <Svg width="100%" height={EDGE_HEIGHT}>
        <Defs>
          <Pattern id={patternId} width={14} height={EDGE_HEIGHT} patternUnits="userSpaceOnUse">
            <Path d="M0 0 L7 7 L14 0" fill={colors.surface} stroke={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height={EDGE_HEIGHT} fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: PAPER_MAX_WIDTH },
  paper: {
    paddingHorizontal: 20,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  topEdge: {
    height: spacing.xl,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  bottomMargin: { height: spacing.xl },
}));
