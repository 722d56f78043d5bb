import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/ui/useLayout';
import { sizes } from '../../theme';

const MIN_COLUMN_WIDTH = 180;
const MIN_COMPACT_COLUMN_WIDTH = 148;

/** Returns how many product tiles fit side by side. */
export function useColumnCount(): number {
  const { width, isTwoPane, isPhoneLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const paneWidth = width - insets.left - insets.right - (isTwoPane ? sizes.sidePaneWidth : 0);
  const minColumnWidth = isPhoneLandscape ? MIN_COMPACT_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  return Math.max(2, Math.floor(paneWidth / minColumnWidth));
}
