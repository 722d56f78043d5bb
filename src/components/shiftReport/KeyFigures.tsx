import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAverageSale, getNetSales } from '../../domain/register/shiftFigures';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { radii, spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { formatInlineDayAndTime } from '../../utils/formatTime';
import { AmountDisplay } from '../ui/AmountDisplay';
import { BrandPattern } from '../ui/BrandPattern';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface FigureTileProps {
  label: string;
  value: string;
  caption: string;
}

function FigureTile({ label, value, caption }: FigureTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label} ${value}, ${caption}`} style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <AmountDisplay amount={value} size="title" align="left" />
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

/** The net sales on the brand pattern, then the tiles: in the same row if `isOneRow`. */
export function KeyFigures({
  report,
  isOneRow,
}: {
  report: ShiftReport;
  isOneRow: boolean;
}): ReactElement {
  const locale = useLocale();
  const { format } = useMoney();
  const { saleCount, refundCount, refundTotal, openedAt, cashierName } = report;

  return (
    <View style={[styles.figures, isOneRow && styles.row]}>
      <View style={[styles.highlight, isOneRow && styles.narrowShare]}>
        <BrandPattern />
        <View>
          <Text variant="caption" color="onFillSecondary">
            Net sales, with tax
          </Text>
          <AmountDisplay
            aria-label="Sales this shift"
            amount={format(getNetSales(report))}
            color="onFill"
            align="left"
          />
          <Text variant="caption" color="onFillSecondary" numberOfLines={2}>
            Opened {formatInlineDayAndTime(openedAt, locale)} by {cashierName}
          </Text>
        </View>
      </View>
      <View style={[styles.tiles, isOneRow && styles.wideShare]}>
        <FigureTile
          label="Sales"
          value={formatInteger(saleCount, locale)}
          caption={`Average ${format(getAverageSale(report))}`}
        />
        {typeof refundTotal === 'number' && (
          <FigureTile
            label="Refunds"
            value={format(refundTotal)}
            caption={formatCount(refundCount ?? 0, 'refund', locale)}
          />
        )}
        <FigureTile
          label="Expected cash"
          value={format(report.expectedCash)}
          caption={`Float ${format(report.openingFloat)}`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  row: { flexDirection: 'row' },
  highlight: {
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  narrowShare: { flex: 3 },
  wideShare: { flex: 7, flexWrap: 'nowrap' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 0 },
});
