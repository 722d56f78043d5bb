import type { ReactElement } from 'react';
import { StatusBadge } from '../ui/StatusBadge';

export function LowStockBadge({ qty }: { qty: number }): ReactElement {
  return <StatusBadge size="small" tone={qty === 0 ? 'error' : 'warning'} label={`${qty} left`} />;
}
