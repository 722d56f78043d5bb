import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { sizes } from '../../theme';

/** A low tablet needs the width for a keypad beside the main pane's summary. */
const NARROW_SIDE_PANE_WIDTH = 340;

interface PanesProps {
  /** Shown at the left, on a tablet with two panes only. */
  sidePane: ReactNode;
  children: ReactNode;
}

/** The content of a `full` Screen: a white side pane and a main pane, each of full height. */
export function Panes({ sidePane, children }: PanesProps): ReactElement {
  const styles = useStyles();
  const { isShort, isTwoPane } = useLayout();
  const width = isShort ? NARROW_SIDE_PANE_WIDTH : sizes.sidePaneWidth;
  return (
    <View style={styles.row}>
      {isTwoPane && <View style={[styles.sidePane, { width }]}>{sidePane}</View>}
      <View style={styles.mainPane}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flex: 1, flexDirection: 'row' },
  sidePane: {
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  mainPane: { flex: 1 },
}));
