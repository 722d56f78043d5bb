import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectItemCount, selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { centeredColumn, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { hideToast } from '../ui/showToast';
import { Text } from '../ui/Text';
import { CartLineRow } from './CartLineRow';
import { LineHighlight } from './LineHighlight';

/** A stepper with the row's padding. */
export const LAST_CHANGED_LINE_HEIGHT = 56;

function Placeholder(): ReactElement {
  const locale = useLocale();
  const itemCount = useAppSelector(selectItemCount);
  return (
    <View style={styles.placeholder}>
      <Text weight="medium" color="textSecondary" numberOfLines={1}>
        {itemCount > 0 ? `${formatCount(itemCount, 'item', locale)} in the cart` : 'No items yet'}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        Each item you add shows here
      </Text>
    </View>
  );
}

interface LastChangedLineProps {
  /** Shown before the line. The stepper is at the other end, so it stays where it is. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The line that changed last, for the screens that do not show the cart. It keeps its height
 * without a line, so that the first item does not put a stepper under the finger.
 */
export function LastChangedLine({ leading, style }: LastChangedLineProps): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const line = useAppSelector(selectLastChangedLine);
  const hasLine = Boolean(line);

  // A toast may be drawn over the placeholder, and would now cover the stepper.
  useLayoutEffect(() => {
    if (hasLine) {
      hideToast();
    }
  }, [hasLine]);

  return (
    <View style={[styles.bar, style]}>
      {line && <LineHighlight line={line} />}
      {leading}
      <View style={[styles.line, !isPhoneLandscape && centeredColumn]}>
        {line ? <CartLineRow line={line} isCompact /> : <Placeholder />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: LAST_CHANGED_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1 },
  placeholder: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
