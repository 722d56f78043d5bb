import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCashSales } from '../../domain/receipt/shiftReportReceipt';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { useMoney } from '../../hooks/app/useMoney';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SummaryRow } from '../ui/SummaryRow';

/** The cash and card totals, above a bar that shows their shares. */
export function PaymentTotals({ report }: { report: ShiftReport }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const money = useMoney();
  const payments = [
    {
      label: 'Cash',
      icon: Banknote,
      tone: 'success',
      color: 'success',
      total: getCashSales(report),
    },
    { label: 'Card', icon: CreditCard, tone: 'info', color: 'accentText', total: report.cardTotal },
  ] as const;

  return (
    <Card style={styles.card}>
      {payments.map(({ label, icon, tone, total }) => (
        <View key={label} style={styles.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.fill}>
            <SummaryRow variant="emphasized" label={label} value={money.format(total)} />
          </View>
        </View>
      ))}
      <View style={styles.bar}>
        {payments.map(({ label, color, total }) => (
          <View key={label} style={{ flexGrow: total, backgroundColor: colors[color] }} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralSurface,
  },
}));
