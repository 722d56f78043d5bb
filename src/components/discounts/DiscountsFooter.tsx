import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useLayout } from '../../hooks/useLayout';
import { useMoney } from '../../hooks/useMoney';
import { selectCartTotals } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { TotalsSummary } from '../cart/TotalsSummary';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Button } from '../ui/Button';

/** The totals and Done. A short screen has room for the total alone. */
export function DiscountsFooter({ onDone }: { onDone: () => void }): ReactElement {
  const money = useMoney();
  const { isShort, height } = useLayout();
  const total = useAppSelector(state => selectCartTotals(state).total);
  const totalsBounds = { maxHeight: height / 3 };

  return isShort ? (
    <View style={styles.row}>
      <AmountDisplay
        label="Total"
        amount={money.format(total)}
        size="title"
        align="left"
        style={styles.column}
      />
      <Button label="Done" onPress={onDone} style={styles.column} />
    </View>
  ) : (
    <>
      <ScrollView bounces={false} keyboardShouldPersistTaps="always" style={totalsBounds}>
        <TotalsSummary />
      </ScrollView>
      <Button label="Done" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
