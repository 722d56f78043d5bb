import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumAmounts } from '../../domain/money';
import { getReceivedAmount } from '../../domain/tender';
import { useAppSelector } from '../../hooks/storeHooks';
import { useMoney } from '../../hooks/useMoney';
import { selectCartLines, selectSettlement } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { SummaryRow } from '../ui/SummaryRow';
import { TotalsSummary } from './TotalsSummary';

/** The totals, and what recorded payments leave to pay. Renders nothing for an empty cart. */
export function CartSummary(): ReactElement | null {
  const money = useMoney();
  const hasLines = useAppSelector(state => selectCartLines(state).length > 0);
  const { tenders, remaining } = useAppSelector(selectSettlement);
  if (!hasLines && tenders.length === 0) {
    return null;
  }
  return (
    <View style={styles.rows}>
      <TotalsSummary />
      {tenders.length > 0 && (
        <>
          <SummaryRow
            label="Paid so far"
            value={money.format(sumAmounts(tenders.map(getReceivedAmount)))}
            valueColor="success"
          />
          <SummaryRow label="Left to pay" value={money.format(remaining)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs } });
