import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectConnectionValue, type ConnectionState } from '../../store/slices/connectionSlice';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui/StatusBadge';

export const CONNECTION_PRESENTATIONS: Record<
  ConnectionState['value'],
  { label: string; tone: Tone }
> = {
  online: { label: 'Online', tone: 'success' },
  reconnecting: { label: 'Reconnecting', tone: 'warning' },
  offline: { label: 'Offline', tone: 'error' },
};

export function ConnectionBadge(): ReactElement {
  const { label, tone } = CONNECTION_PRESENTATIONS[useAppSelector(selectConnectionValue)];
  return <StatusBadge hasDot label={label} tone={tone} aria-label={`Connection: ${label}`} />;
}
