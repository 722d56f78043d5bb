import { useEffect, useState } from 'react';
import { selectIsForeground } from '../../store/slices/appSlice';
import { formatTime } from '../../utils/formatTime';
import { useAppSelector } from './reduxHooks';
import { useLocale } from './useLocale';

const MINUTE_MS = 60_000;

/** Returns the time of day in the store's notation, and renders again when the minute changes. */
export function useClock(): string {
  const locale = useLocale();
  const isForeground = useAppSelector(selectIsForeground);
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    const timer = setTimeout(() => setTickCount(tickCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [isForeground, tickCount]);

  return formatTime(new Date().toISOString(), locale);
}
