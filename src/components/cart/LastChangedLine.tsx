import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useLayout } from '../../hooks/useLayout';
import { selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { colors, sizes, spacing } from '../../theme';
import { CartLineRow } from './CartLineRow';

/** The line that changed last, for the screens that do not show the cart. */
export function LastChangedLine({
  background,
}: {
  background: 'highlight' | 'surface';
}): ReactElement | null {
  const { isPhoneLandscape } = useLayout();
  const line = useAppSelector(selectLastChangedLine);
  if (!line) {
    return null;
  }
  return (
    <View style={[styles.strip, { backgroundColor: colors[background] }]}>
      <View style={!isPhoneLandscape && styles.centered}>
        <CartLineRow line={line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, borderTopColor: colors.border },
  centered: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth + 2 * spacing.lg,
  },
});
