import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { isAccidentalTap, type Tap } from './doubleTap';

/** Returns whether `tap` is to be performed, and records it if so. */
type AcceptTap = (tap: Tap) => boolean;

const TapFilterContext = createContext<AcceptTap | null>(null);

/** Holds the last accepted tap for all controls, since a double tap can land on two of them. */
export function TapFilterProvider({ children }: PropsWithChildren): ReactElement {
  const lastTapRef = useRef<Tap | null>(null);

  const acceptTap = useCallback((tap: Tap) => {
    if (lastTapRef.current !== null && isAccidentalTap(tap, lastTapRef.current)) {
      return false;
    }
    lastTapRef.current = tap;
    return true;
  }, []);

  return <TapFilterContext value={acceptTap}>{children}</TapFilterContext>;
}

export function useTapFilter(): AcceptTap {
  const acceptTap = useContext(TapFilterContext);
  if (acceptTap === null) {
    throw new Error('useTapFilter must be called inside a TapFilterProvider');
  }
  return acceptTap;
}
