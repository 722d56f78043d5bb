import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** The space under the main action. Every screen uses it, so that the action never moves. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}
