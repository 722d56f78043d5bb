import { selectStoreName } from '../../store/selectors/storeSelectors';
import { selectServerPairing } from '../../store/slices/pairingSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useClock } from '../app/useClock';
import { useLayout } from '../ui/useLayout';

export interface SignInBanner {
  title: string;
  subtitle?: string;
  isTitleClock: boolean;
}

/** The banner shows the clock on the lock screen, and at Sign-in where a tablet has room for it. */
export function useSignInBanner(isLockScreen: boolean): SignInBanner {
  const time = useClock();
  const { isLandscape, isShort, isTablet } = useLayout();
  const storeName = useAppSelector(selectStoreName);
  const deviceName = useAppSelector(state => selectServerPairing(state)?.deviceName);

  if (!isLockScreen && !isTablet) {
    return { title: storeName, subtitle: deviceName, isTitleClock: false };
  }
  // The narrow banner would break the line inside a name.
  const separator = isLandscape && isShort ? '\n' : ' · ';
  const subtitle = [storeName, deviceName].filter(Boolean).join(separator);
  return { title: time, subtitle, isTitleClock: true };
}
