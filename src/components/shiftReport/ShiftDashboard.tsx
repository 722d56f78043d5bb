import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { EarlierCount } from '../../domain/register/shiftBreakdown';
import { listDrawerRows, listSalesRows } from '../../domain/register/shiftFigures';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { hasFeature } from '../../domain/setup/storeProfile';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { selectReceiptProfile } from '../../store/selectors/storeSelectors';
import { MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatTime';
import { MovementList } from '../cashDrawer/MovementList';
import { Card } from '../ui/Card';
import { ScrollArea } from '../ui/ScrollArea';
import { SectionHeading } from '../ui/SectionHeading';
import { Skeleton } from '../ui/Skeleton';
import { SummaryRow } from '../ui/SummaryRow';
import { Text } from '../ui/Text';
import { CashierTable, type OpenFigure } from './CashierTable';
import { HourlySalesChart } from './HourlySalesChart';
import { KeyFigures } from './KeyFigures';
import { PaymentTotals } from './PaymentTotals';
import { ReportCard, ReportRows } from './ReportCard';

const WIDE_MIN_WIDTH = 720;
const MAX_WIDTH = 1280;

/** Whether the cards fit side by side. Large text needs a wider window. */
export function useIsWideReport(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= WIDE_MIN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
}

function CardSkeleton({
  height,
  style,
}: {
  height: number;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={style}>
      <Skeleton height={height} radius={radii.card} />
    </View>
  );
}

/** The key figures, the chart and the payments, while they load. */
export function ShiftDashboardSkeleton(): ReactElement {
  const isWide = useIsWideReport();
  const tileHeight = isWide ? 122 : 100;
  return (
    <View accessible role="progressbar" aria-label="Loading shift report" style={styles.fill}>
      <ScrollArea contentStyle={isWide && styles.wide}>
        <View style={[styles.group, isWide && styles.row]}>
          <CardSkeleton height={122} style={isWide && styles.narrowShare} />
          <View style={[styles.group, styles.row, isWide && styles.wideShare]}>
            <CardSkeleton height={tileHeight} style={styles.fill} />
            <CardSkeleton height={tileHeight} style={styles.fill} />
          </View>
        </View>
        <View style={[styles.group, isWide && styles.row]}>
          <CardSkeleton height={270} style={isWide && styles.wideShare} />
          <CardSkeleton height={270} style={isWide && styles.narrowShare} />
        </View>
      </ScrollArea>
    </View>
  );
}

function EarlierCounts({ counts }: { counts: EarlierCount[] }): ReactElement {
  const locale = useLocale();
  const money = useMoney();
  return (
    <ReportCard title="Earlier counts">
      {counts.map(({ amount, cashierName, createdAt }) => (
        <SummaryRow
          key={createdAt}
          label={`${formatDayAndTime(createdAt, locale)} · ${cashierName}`}
          value={money.format(amount)}
        />
      ))}
    </ReportCard>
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

interface ShiftDashboardProps {
  report: ShiftReport;
  /** Shown above the figures. */
  notices: ReactNode;
  onOpenFigure: OpenFigure;
}

export function ShiftDashboard({
  report,
  notices,
  onOpenFigure,
}: ShiftDashboardProps): ReactElement {
  const isWide = useIsWideReport();
  const storeProfile = useAppSelector(selectReceiptProfile);
  const paddingBottom = useBottomInset();
  const { salesByHour, cashiers, earlierCounts } = report;

  return (
    <ScrollArea contentStyle={isWide && [styles.wide, { paddingBottom }]}>
      {notices}
      <KeyFigures report={report} isOneRow={isWide} />
      <View style={[styles.group, isWide && styles.row]}>
        {salesByHour && (
          <View style={isWide && styles.wideShare}>
            <HourlySalesChart hours={salesByHour} />
          </View>
        )}
        <View style={isWide && styles.narrowShare}>
          <PaymentTotals report={report} />
        </View>
      </View>
      {cashiers?.length ? (
        <View>
          <CashierTable cashiers={cashiers} isWide={isWide} onOpenFigure={onOpenFigure} />
        </View>
      ) : null}
      <View style={[styles.group, isWide && styles.row]}>
        <View style={isWide && styles.fill}>
          <ReportCard title="Sales">
            <ReportRows rows={listSalesRows(report, storeProfile)} />
          </ReportCard>
        </View>
        <View style={[styles.group, isWide && styles.fill]}>
          <ReportCard title="Cash drawer">
            <ReportRows rows={listDrawerRows(report)} />
          </ReportCard>
          {earlierCounts?.length ? <EarlierCounts counts={earlierCounts} /> : null}
        </View>
      </View>
      {hasFeature(storeProfile, 'cash_movements') && (
        <MovementSection movements={report.movements} />
      )}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: MAX_WIDTH },
  group: { gap: spacing.md },
  row: { flexDirection: 'row' },
  wideShare: { flex: 7 },
  narrowShare: { flex: 3, minWidth: 230 },
  fill: { flex: 1 },
});
