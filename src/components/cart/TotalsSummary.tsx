import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSignedAmount } from '../../domain/pricing/totals';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { selectCartTotals, selectPricingMode } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { SummaryRow } from '../ui/SummaryRow';

/** The current cart's subtotal, each discount and fee, tax and total. */
export function TotalsSummary({ hasTotal = true }: { hasTotal?: boolean }): ReactElement {
  const money = useMoney();
  const { subtotal, adjustments, taxTotal, total } = useAppSelector(selectCartTotals);
  const pricesIncludeTax = useAppSelector(state => selectPricingMode(state).pricesIncludeTax);
  return (
    <View style={styles.rows}>
      <SummaryRow label="Subtotal" value={money.format(subtotal)} />
      {adjustments.map(adjustment => (
        <SummaryRow
          key={`${adjustment.kind} ${adjustment.id}`}
          label={adjustment.name}
          value={money.format(getSignedAmount(adjustment))}
          valueColor={adjustment.kind === 'fee' ? 'text' : 'success'}
        />
      ))}
      <SummaryRow
        label={pricesIncludeTax ? 'Tax included' : 'Tax'}
        value={money.format(taxTotal)}
      />
      {hasTotal && <SummaryRow variant="strong" label="Total" value={money.format(total)} />}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs } });
