import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRate } from '../../domain/money/money';
import { getCashSales } from '../../domain/receipt/shiftReportReceipt';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { radii } from '../../theme';
import { MovementList } from '../cashDrawer/MovementList';
import { Columns, TWO_COLUMN_MAX_WIDTH } from '../layout/Columns';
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

function useHasTwoColumns(): boolean {
  return useLayout().width >= TWO_COLUMN_MIN_WIDTH;
}

export function ShiftDashboardSkeleton(): ReactElement {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <View accessible role="progressbar" aria-label="Loading shift report" style={styles.fill}>
      <ScrollArea contentStyle={hasTwoColumns && styles.wide}>
        {[146, 220].map(height => (
          <Columns
            key={height}
            isSideBySide={hasTwoColumns}
            first={<Skeleton height={height} radius={radii.card} />}
            second={<Skeleton height={height} radius={radii.card} />}
          />
        ))}
      </ScrollArea>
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
  const locale = useLocale();
  const { format } = useMoney();
  const hasTwoColumns = useHasTwoColumns();
  const hasMovements = useAppSelector(state => selectHasFeature(state, 'cash_movements'));
  const sales = (
    <>
      <SectionHeading title="Sales" />
      <Card>
        <SummaryRow label="Gross sales" value={format(report.subtotal)} />
        <SummaryRow label="Discounts" value={format(-report.discountTotal)} />
        <SummaryRow label="Fees" value={format(report.feeTotal)} />
        {report.taxes.map(({ rate, amount }) => (
          <SummaryRow key={rate} label={`Tax ${formatRate(rate, locale)}`} value={format(amount)} />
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
          valueColor="accentText"
        />
      </Card>
    </>
  );

  return (
    <ScrollArea contentStyle={hasTwoColumns && styles.wide}>
      <Columns
        isSideBySide={hasTwoColumns}
        first={<SalesHighlight report={report} />}
        second={<PaymentTotals report={report} />}
      />
      <Columns isSideBySide={hasTwoColumns} first={sales} second={drawer} />
      {hasMovements && <MovementSection movements={report.movements} />}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: TWO_COLUMN_MAX_WIDTH },
  fill: { flex: 1 },
});
