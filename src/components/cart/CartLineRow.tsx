import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLineTotal, type CartLine } from '../../domain/cart/cart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { selectProductById } from '../../store/slices/productsSlice';
import { spacing } from '../../theme';
import { QuantityStepper } from '../ui/QuantityStepper';
import { Text } from '../ui/Text';
import { WarningText } from '../ui/WarningText';
import { getLineWarning } from './getLineWarning';
import { useLineActions } from './useLineActions';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];
/** A longer total, from "$1,000.00", moves above the stepper and leaves its width to the name. */
const MAX_INLINE_TOTAL_LENGTH = 8;

interface CartLineRowProps {
  line: CartLine;
  /** Keeps every line at the same height, with a warning in place of the unit price. */
  isCompact?: boolean;
}

export function CartLineRow({ line, isCompact = false }: CartLineRowProps): ReactElement {
  const { productId, nameSnapshot, qty } = line;
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { removeWithUndo, setQty } = useLineActions(line.id);
  const warning = useAppSelector(state =>
    getLineWarning(line, selectProductById(state, productId)),
  );
  const total = money.format(getLineTotal(line));
  const isStacked = !isCompact && total.length > MAX_INLINE_TOTAL_LENGTH;

  return (
    <View style={styles.row}>
      <View
        accessible
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeWithUndo}
        style={styles.text}
      >
        <Text weight="medium" numberOfLines={isCompact ? 1 : 2}>
          {nameSnapshot}
        </Text>
        {(!isCompact || warning === null) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {money.format(line.unitPrice)} each
          </Text>
        )}
        {warning !== null && <WarningText icon={TriangleAlert} message={warning} />}
      </View>
      <View style={isStacked ? styles.stacked : styles.inline}>
        <QuantityStepper
          itemId={line.id}
          itemName={nameSnapshot}
          value={qty}
          onDecrement={() => setQty(qty - 1)}
          onIncrement={() => setQty(qty + 1)}
          onValuePress={() => dispatch(cartDialogOpened({ type: 'quantity', lineId: line.id }))}
        />
        <Text weight="semibold" align="right" style={styles.total}>
          {total}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
  total: { minWidth: 58 },
});
