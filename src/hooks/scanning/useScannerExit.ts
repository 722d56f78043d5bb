import { StackActions, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectStage } from '../../store/selectors/stageSelectors';
import { useAppSelector } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';
import { useCameraMount, type CameraMount } from './useCameraMount';

/** Delays every exit from the screen until the camera has stopped. `isReady` allows it to run. */
export function useScannerExit(isReady: boolean): CameraMount & { isRunning: boolean } {
  const navigation = useAppNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const stage = useAppSelector(selectStage);
  const [initialStage] = useState(stage);
  const isSameStage = stage === initialStage;
  const isRunning = isReady && isSameStage && exitAction === null;
  const mount = useCameraMount(isRunning);
  const { isMounted } = mount;

  usePreventRemove(isMounted, ({ data }) => setExitAction(data.action));

  useEffect(() => {
    if (isMounted) {
      return;
    }
    if (!isSameStage) {
      // A sign-out or a lock has removed every other screen, so this one is replaced by the new first screen.
      const [firstRouteName = 'SignIn'] = navigation.getState().routeNames;
      navigation.dispatch(StackActions.replace(firstRouteName));
    } else if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, isMounted, isSameStage, navigation]);

  return { ...mount, isRunning };
}
