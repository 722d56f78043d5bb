import { memo, type ReactElement } from 'react';
import { useLayout } from '../../hooks/ui/useLayout';
import { ConnectionBadge } from './ConnectionBadge';
import { PrinterBadge } from './PrinterBadge';

/** A header's trailing badges: the connection, and on a tablet the printer too. */
export const StatusBadges = memo((): ReactElement => {
  const { isTablet } = useLayout();
  return (
    <>
      <ConnectionBadge />
      {isTablet && <PrinterBadge />}
    </>
  );
});
