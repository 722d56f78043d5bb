import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fillEmptyHours, padHours, type HourlySales } from '../../domain/register/shiftBreakdown';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { formatHour } from '../../utils/formatTime';
import { Text } from '../ui/Text';
import { ReportCard } from './ReportCard';

/** A generous average width of a caption's character. */
const CHARACTER_WIDTH = 7.5;
const MIN_BAR_COUNT = 6;
const MAX_COLUMN_HEIGHT = 150;
/** An hour without sales keeps a visible baseline. */
const MIN_BAR_LENGTH = 3;

interface Bar {
  key: string;
  hour: string;
  /** Rounded to whole currency units. */
  amount: string;
  label: string;
  /** Of the highest total, from 0 to 1. */
  share: number;
}

function useBars(hours: HourlySales[]): Bar[] {
  const locale = useLocale();
  const money = useMoney();
  const maxTotal = Math.max(1, ...hours.map(({ total }) => total));
  return padHours(fillEmptyHours(hours), MIN_BAR_COUNT).map(({ startsAt, total }) => ({
    key: startsAt,
    hour: formatHour(startsAt, locale),
    amount: total > 0 ? money.formatShort(Math.round(total / 100) * 100) : '',
    label: `${formatHour(startsAt, locale)}, ${money.format(total)}`,
    share: total / maxTotal,
  }));
}

function BarAmount({ bar }: { bar: Bar }): ReactElement {
  const isPeak = bar.share === 1;
  return (
    <Text
      variant="caption"
      weight={isPeak ? 'semibold' : 'regular'}
      color={isPeak ? 'accentText' : 'textSecondary'}
      numberOfLines={1}
    >
      {bar.amount}
    </Text>
  );
}

function ColumnBar({ bar }: { bar: Bar }): ReactElement {
  const styles = useStyles();
  const height = Math.max(bar.share * MAX_COLUMN_HEIGHT, MIN_BAR_LENGTH);
  return (
    <View accessible role="group" aria-label={bar.label} style={styles.column}>
      <BarAmount bar={bar} />
      <View style={[styles.columnBar, bar.share === 1 && styles.peak, { height }]} />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {bar.hour}
      </Text>
    </View>
  );
}

function RowBar({ bar, labelWidth }: { bar: Bar; labelWidth: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={bar.label} style={styles.row}>
      <Text variant="caption" color="textSecondary" style={{ width: labelWidth }}>
        {bar.hour}
      </Text>
      <View style={styles.track}>
        <View
          style={[styles.rowBar, bar.share === 1 && styles.peak, { width: `${bar.share * 100}%` }]}
        />
      </View>
      <View style={[styles.rowAmount, { minWidth: labelWidth }]}>
        <BarAmount bar={bar} />
      </View>
    </View>
  );
}

/** Draws columns where each one's labels fit, and otherwise one row for each hour. */
export function HourlySalesChart({ hours }: { hours: HourlySales[] }): ReactElement {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const bars = useBars(hours);
  const labelLength = Math.max(0, ...bars.flatMap(bar => [bar.hour.length, bar.amount.length]));
  const labelWidth = labelLength * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const hasColumns = bars.length * (labelWidth + spacing.xs) <= width;

  return (
    <ReportCard title="Sales by hour">
      {bars.length === 0 ? (
        <Text color="textSecondary">The first sale of this shift will show here.</Text>
      ) : (
        <View
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={hasColumns ? styles.columns : styles.rows}
        >
          {bars.map(bar =>
            hasColumns ? (
              <ColumnBar key={bar.key} bar={bar} />
            ) : (
              <RowBar key={bar.key} bar={bar} labelWidth={labelWidth} />
            ),
          )}
        </View>
      )}
    </ReportCard>
  );
}

const useStyles = createStyleHook(colors => ({
  columns: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  columnBar: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xs,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.chartBar,
  },
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  rowBar: {
    height: 16,
    minWidth: MIN_BAR_LENGTH,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: colors.chartBar,
  },
  rowAmount: { alignItems: 'flex-end' },
  peak: { backgroundColor: colors.accentText },
}));
