import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { useMoney } from '../../hooks/app/useMoney';
import { selectCartTotals } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { CartSummary } from '../cart/CartSummary';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Button } from '../ui/Button';

/** The totals and Done. A short screen has room for the total alone. */
export function DiscountsFooter({ onDone }: { onDone: () => void }): ReactElement {
  const money = useMoney();
  const { isShort } = useLayout();
  const total = useAppSelector(state => selectCartTotals(state).total);

  return isShort ? (
    <View style={styles.row}>
      <AmountDisplay
        label="Total"
        amount={money.format(total)}
        size="title"
        align="left"
        style={styles.column}
      />
      <View style={styles.column}>
        <Button label="Done" onPress={onDone} />
      </View>
    </View>
  ) : (
    <>
      <CartSummary />
      <Button label="Done" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
