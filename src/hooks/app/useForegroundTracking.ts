import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setForeground } from '../../store/thunks/app/lifecycleThunks';
import { useAppDispatch } from './reduxHooks';

/** Records when the app enters or leaves the background. */
export function useForegroundTracking(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      dispatch(setForeground(appState !== 'background'));
    });
    return () => subscription.remove();
  }, [dispatch]);
}
