import { useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../app/useAppNavigation';

const SIDE_SCREENS = ['Customer', 'Discounts', 'HeldOrders'] as const;

type OrderScreenName = (typeof SIDE_SCREENS)[number] | 'Checkout';

/** Returns a function that opens a screen. Those beside the cart pane replace each other. */
export function useOpenOrderScreen(): (name: OrderScreenName) => void {
  const navigation = useAppNavigation();
  const currentName = useRoute().name;
  const isSideScreen = SIDE_SCREENS.some(name => name === currentName);
  return name => {
    if (isSideScreen && name !== currentName) {
      navigation.replace(name);
    } else {
      navigation.navigate(name);
    }
  };
}
