import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectResumableCount } from '../../store/selectors/registerSelectors';
import type { RootState } from '../../store/types';
import { useAppNavigation } from '../app/useAppNavigation';

/** Reopens Close register when the screen mounts after a sign-in that expired there. */
export function useCountRedirect(): void {
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  useEffect(() => {
    if (selectResumableCount(store.getState())) {
      navigation.navigate('CloseRegister');
    }
  }, [navigation, store]);
}
