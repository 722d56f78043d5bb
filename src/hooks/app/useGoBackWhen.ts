import { useEffect } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Closes the screen once `shouldGoBack` is true and no other screen covers it. */
export function useGoBackWhen(shouldGoBack: boolean): void {
  const navigation = useAppNavigation();
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (shouldGoBack && isScreenFocused) {
      navigation.goBack();
    }
  }, [isScreenFocused, navigation, shouldGoBack]);
}
