import { useAppSelector } from '../../hooks/storeHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectConnectionValue } from '../../store/slices/connectionSlice';
import { CONNECTION_APPEARANCES } from './ConnectionBadge';

/** Tells screen readers of connection changes, once, however many badges are mounted. */
export function ConnectionAnnouncer(): null {
  useAnnouncement(CONNECTION_APPEARANCES[useAppSelector(selectConnectionValue)].label);
  return null;
}
