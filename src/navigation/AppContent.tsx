import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useForegroundTracking } from '../hooks/app/useForegroundTracking';
import { LaunchScreen } from '../screens/LaunchScreen';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import { selectAppStatus } from '../store/slices/appSlice';
import { errorLogged } from '../store/slices/errorLogSlice';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

/** Shows the navigator once stored data has loaded. */
export function AppContent({ onRestart }: { onRestart: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectAppStatus);
  useForegroundTracking();

  switch (status) {
    case 'starting':
      return <LaunchScreen />;
    case 'load_failed':
      return <StorageErrorScreen onRestart={onRestart} />;
    case 'ready':
      return (
        <ErrorBoundary onError={error => dispatch(errorLogged('Render', error))}>
          <RootNavigator />
        </ErrorBoundary>
      );
  }
}
