import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { colors, sizes, spacing } from '../../theme';
import { CartLineRow } from './CartLineRow';
import { LineHighlight } from './LineHighlight';

/** The line that changed last, for the screens that do not show the cart. */
export function LastChangedLine({
  isHighlighted = false,
}: {
  isHighlighted?: boolean;
}): ReactElement | null {
  const { isPhoneLandscape } = useLayout();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const line = useAppSelector(selectLastChangedLine);
  if (!line) {
    return null;
  }
  return (
    <View style={isHighlighted && [styles.bar, edgeToEdgeStyle]}>
      {isHighlighted && <LineHighlight line={line} />}
      <View style={!isPhoneLandscape && styles.centered}>
        <CartLineRow line={line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  centered: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth + 2 * spacing.lg,
  },
});
