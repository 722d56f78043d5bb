import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { selectConnectionValue } from '../../store/slices/connectionSlice';
import { CONNECTION_PRESENTATIONS } from './ConnectionBadge';

/** Tells screen readers of connection changes, once, however many badges are mounted. */
export function ConnectionAnnouncer(): null {
  useAnnouncement(CONNECTION_PRESENTATIONS[useAppSelector(selectConnectionValue)].label);
  return null;
}
