import type { NavigationState } from '@react-navigation/native';
import { useRef } from 'react';
import { hideToast } from '../components/ui/showToast';

/**
 * Returns a state listener that hides the toast when a screen opens, so that it covers nothing
 * there. Going back keeps it, since it then reports what the closed screen did.
 */
export function useHideToastOnPush(): (state: NavigationState | undefined) => void {
  const routeCountRef = useRef(1);
  return state => {
    const routeCount = state?.routes.length ?? 1;
    if (routeCount > routeCountRef.current) {
      hideToast();
    }
    routeCountRef.current = routeCount;
  };
}
