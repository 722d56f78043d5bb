import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listIncludedRows, listPaymentRows } from '../../domain/register/shiftFigures';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { useMoney } from '../../hooks/app/useMoney';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { Divider } from '../ui/Divider';
import { SummaryRow } from '../ui/SummaryRow';
import { ReportCard, ReportRows } from './ReportCard';

/** The cash and card totals, under a bar that shows their shares. */
export function PaymentTotals({ report }: { report: ShiftReport }): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const [cash, card] = listPaymentRows(report);
  const payments = [
    { ...cash, colorStyle: styles.cash },
    { ...card, colorStyle: styles.card },
  ];
  const shares = payments.filter(({ amount }) => amount > 0);

  return (
    <ReportCard title="Payments">
      <View style={[styles.bar, shares.length === 0 && styles.emptyBar]}>
        {shares.map(({ label, amount, colorStyle }) => (
          <View key={label} style={[colorStyle, { flexGrow: amount }]} />
        ))}
      </View>
      {payments.map(({ label, amount, colorStyle }) => (
        <View key={label} style={styles.row}>
          <View style={[styles.dot, colorStyle]} />
          <View style={styles.fill}>
            <SummaryRow label={label} value={money.format(amount)} />
          </View>
        </View>
      ))}
      <Divider />
      <ReportRows rows={listIncludedRows(report)} />
    </ReportCard>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    height: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  emptyBar: { backgroundColor: colors.neutralSurface },
  cash: { backgroundColor: colors.success },
  card: { backgroundColor: colors.accentText },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  fill: { flex: 1 },
}));
