import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { sizes } from '../../theme';
import { Screen } from '../ui/Screen';

interface CheckoutLayoutProps {
  header?: ReactNode;
  banner?: ReactNode;
  /** Shown at the left, on a tablet with two panes only. */
  sidePane: ReactNode;
  /** Fills the main pane, and ends in its own Footer. */
  children: ReactNode;
}

export function CheckoutLayout({
  sidePane,
  children,
  ...screenProps
}: CheckoutLayoutProps): ReactElement {
  const styles = useStyles();
  const { isTwoPane } = useLayout();
  return (
    <Screen layout="full" contentStyle={styles.panes} {...screenProps}>
      {isTwoPane && <View style={styles.sidePane}>{sidePane}</View>}
      <View style={styles.mainPane}>{children}</View>
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  panes: { flexDirection: 'row' },
  sidePane: {
    width: sizes.sidePaneWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  mainPane: { flex: 1 },
}));
