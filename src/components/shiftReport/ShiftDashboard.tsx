import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRate } from '../../domain/money';
import type { ShiftReport } from '../../domain/shiftReport';
import { getCashSales } from '../../domain/shiftReportReceipt';
import { hasFeature } from '../../domain/storeProfile';
import { useAppSelector } from '../../hooks/storeHooks';
import { useLayout } from '../../hooks/useLayout';
import { useMoney } from '../../hooks/useMoney';
import { selectStoreProfile } from '../../store/slices/catalogSlice';
import { radii, spacing } from '../../theme';
import { MovementList } from '../cashDrawer/MovementList';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ScrollArea } from '../ui/ScrollArea';
import { SectionHeading } from '../ui/SectionHeading';
import { Skeleton } from '../ui/Skeleton';
import { SummaryRow } from '../ui/SummaryRow';
import { Text } from '../ui/Text';
import { PaymentTotals } from './PaymentTotals';
import { SalesHighlight } from './SalesHighlight';

const TWO_COLUMN_MIN_WIDTH = 720;
const TWO_COLUMN_MAX_WIDTH = 1040;

function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const hasTwoColumns = useLayout().width >= TWO_COLUMN_MIN_WIDTH;
  const columnStyle = [styles.column, hasTwoColumns && styles.fill];
  return (
    <ScrollArea contentStyle={hasTwoColumns && styles.row}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </ScrollArea>
  );
}

export function ShiftDashboardSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading shift report" style={styles.fill}>
      <Columns
        first={[126, 104, 200].map(height => (
          <Skeleton key={height} height={height} radius={radii.card} />
        ))}
        second={[220, 140].map(height => (
          <Skeleton key={height} height={height} radius={radii.card} />
        ))}
      />
    </View>
  );
}

function MovementSection({ movements }: Pick<ShiftReport, 'movements'>): ReactElement {
  return (
    <>
      <SectionHeading title="Cash movements" />
      {movements.length > 0 ? (
        <MovementList movements={movements} />
      ) : (
        <Card>
          <Text color="textSecondary">No cash has gone in or out without a sale.</Text>
        </Card>
      )}
    </>
  );
}

export function ShiftDashboard({ report }: { report: ShiftReport }): ReactElement {
  const { format } = useMoney();
  const hasMovements = useAppSelector(state =>
    hasFeature(selectStoreProfile(state), 'cash_movements'),
  );
  const sales = (
    <>
      <SalesHighlight report={report} />
      <PaymentTotals report={report} />
      <SectionHeading title="Sales" />
      <Card>
        <SummaryRow label="Gross sales" value={format(report.subtotal)} />
        <SummaryRow label="Discounts" value={format(-report.discountTotal)} />
        <SummaryRow label="Fees" value={format(report.feeTotal)} />
        {report.taxes.map(({ rate, amount }) => (
          <SummaryRow key={rate} label={`Tax ${formatRate(rate)}`} value={format(amount)} />
        ))}
        <Divider />
        <SummaryRow variant="strong" label="Total sales" value={format(report.total)} />
      </Card>
    </>
  );
  const drawer = (
    <>
      <SectionHeading title="Cash drawer" />
      <Card>
        <SummaryRow label="Opening float" value={format(report.openingFloat)} />
        <SummaryRow label="Cash sales" value={format(getCashSales(report))} />
        {hasMovements && (
          <>
            <SummaryRow label="Cash in" value={format(report.cashInTotal ?? 0)} />
            <SummaryRow label="Cash out" value={format(-(report.cashOutTotal ?? 0))} />
          </>
        )}
        <Divider />
        <SummaryRow
          variant="strong"
          label="Expected cash"
          value={format(report.expectedCash)}
          valueColor="secondary"
        />
      </Card>
      {hasMovements && <MovementSection movements={report.movements} />}
    </>
  );
  return <Columns first={sales} second={drawer} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, maxWidth: TWO_COLUMN_MAX_WIDTH },
  column: { gap: spacing.md },
  fill: { flex: 1 },
});
