import { useEffect, useState } from 'react';
import { getLockoutRemainingMs } from '../../domain/auth/lockout';
import { selectLockedUntilMs } from '../../store/slices/authSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useConfig } from '../app/useConfig';

/** Returns the whole seconds until credentials can be tried again, or 0 without a lockout. */
export function useLockout(): number {
  const { lockoutDurationMs } = useConfig();
  const lockedUntilMs = useAppSelector(selectLockedUntilMs);
  const [tickCount, setTickCount] = useState(0);
  const remainingMs = getLockoutRemainingMs(lockedUntilMs, Date.now(), lockoutDurationMs);

  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setTickCount(tickCount + 1), remainingMs % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [remainingMs, tickCount]);

  return Math.ceil(remainingMs / 1000);
}
