import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { centeredColumn } from '../../theme';
import { CartLineRow } from './CartLineRow';
import { LineHighlight } from './LineHighlight';

/** The line that changed last, for the screens that do not show the cart. */
export function LastChangedLine({
  isHighlighted = false,
}: {
  isHighlighted?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const { isPhoneLandscape } = useLayout();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const line = useAppSelector(selectLastChangedLine);
  if (!line) {
    return null;
  }
  return (
    <View style={isHighlighted && [styles.bar, edgeToEdgeStyle]}>
      {isHighlighted && <LineHighlight line={line} />}
      <View style={!isPhoneLandscape && centeredColumn}>
        <CartLineRow line={line} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
