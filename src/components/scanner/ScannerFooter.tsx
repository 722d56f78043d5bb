import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useCartHeading } from '../../hooks/cart/useCartHeading';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectCartTotals, selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { LAST_CHANGED_LINE_HEIGHT, LastChangedLine } from '../cart/LastChangedLine';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { ToastAnchor } from '../ui/ToastAnchor';

const TOAST_SLOT = { height: LAST_CHANGED_LINE_HEIGHT };
const INLINE_TOAST_SLOT = {
  height: LAST_CHANGED_LINE_HEIGHT + spacing.sm,
  pane: { side: 'left', width: 352 },
} as const;

/** The last added line and Done. They share one row on a phone in landscape. */
export function ScannerFooter({ onDone }: { onDone: () => void }): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const insets = useSafeAreaInsets();
  const { isPhoneLandscape } = useLayout();
  const { subtitle: itemCountText } = useCartHeading();
  const total = useAppSelector(state => selectCartTotals(state).total);
  const hasLine = useAppSelector(state => Boolean(selectLastChangedLine(state)));
  const toastSlot = isPhoneLandscape ? INLINE_TOAST_SLOT : TOAST_SLOT;
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <ToastAnchor
      toastSlot={hasLine ? undefined : toastSlot}
      style={[styles.footer, isPhoneLandscape && styles.row, sidePadding]}
    >
      <View style={isPhoneLandscape && [styles.lineColumn, { paddingBottom: insets.bottom }]}>
        <LastChangedLine />
      </View>
      <Footer style={isPhoneLandscape && styles.buttonColumn}>
        <Button
          label={itemCountText ? `Done · ${itemCountText}` : 'Done'}
          amount={money.format(total)}
          onPress={onDone}
        />
      </Footer>
    </ToastAnchor>
  );
}

const useStyles = createStyleHook(colors => ({
  footer: { backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  lineColumn: { flex: 1, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  buttonColumn: { justifyContent: 'flex-end', width: '44%' },
}));
