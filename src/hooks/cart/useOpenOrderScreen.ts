import { CommonActions, StackActions, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import type { PayStepParams } from '../../navigation/types';
import { useAppNavigation } from '../app/useAppNavigation';

const SIDE_SCREENS = [
  'Customer',
  'Discounts',
  'HeldOrders',
  'NotAdded',
  'AgeCheck',
  'PriceUpdates',
  'RuleApprovals',
] as const;

type OrderScreenName = (typeof SIDE_SCREENS)[number] | 'Checkout';

/** Returns a function that opens a screen. Those beside the cart pane replace each other. */
export function useOpenOrderScreen(): (name: OrderScreenName, params?: PayStepParams) => void {
  const navigation = useAppNavigation();
  const currentName = useRoute().name;
  return useCallback(
    (name, params) => {
      const isReplacement = name !== currentName && SIDE_SCREENS.some(side => side === currentName);
      navigation.dispatch(
        isReplacement ? StackActions.replace(name, params) : CommonActions.navigate(name, params),
      );
    },
    [currentName, navigation],
  );
}
