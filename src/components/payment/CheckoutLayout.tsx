import type { ReactElement, ReactNode } from 'react';
import { Panes } from '../layout/Panes';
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
  return (
    <Screen layout="full" {...screenProps}>
      <Panes sidePane={sidePane}>{children}</Panes>
    </Screen>
  );
}
