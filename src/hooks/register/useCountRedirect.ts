import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectResumableCount } from '../../store/selectors/registerSelectors';
import { selectIsLocked } from '../../store/slices/authSlice';
import type { RootState } from '../../store/types';
import { useAppNavigation } from '../app/useAppNavigation';

/** Reopens Close register when the screen mounts after an expired sign-in or a lock there. */
export function useCountRedirect(): void {
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  useEffect(() => {
    const state = store.getState();
    if (selectResumableCount(state) && !selectIsLocked(state)) {
      navigation.navigate('CloseRegister');
    }
  }, [navigation, store]);
}
