import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { Text } from '../ui/Text';

const CORNER_SIZE = 34;
const CORNER_WIDTH = 4;

/** The aiming guide over the camera image. It shrinks when notices need the room. */
export function ScanFrame({ hint }: { hint: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <View style={[styles.corner, styles.topLeft]} />
        <View style={[styles.corner, styles.topRight]} />
        <View style={[styles.corner, styles.bottomLeft]} />
        <View style={[styles.corner, styles.bottomRight]} />
        <View style={styles.line} />
      </View>
      <Text color="onFill" align="center" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
    overflow: 'hidden',
  },
  frame: {
    flexShrink: 1,
    justifyContent: 'center',
    width: 300,
    maxWidth: '100%',
    height: 190,
    minHeight: 2 * CORNER_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.cameraFrameFill,
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: colors.onFill,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.card,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: radii.card,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: radii.card,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: radii.card,
  },
  line: { height: 2, marginHorizontal: spacing.xl, backgroundColor: colors.cameraScanLine },
  hint: {
    flexShrink: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.cameraScrim,
    overflow: 'hidden',
  },
}));
