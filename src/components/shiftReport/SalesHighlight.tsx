import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { radii, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { formatDayAndTime } from '../../utils/formatTime';
import { AmountDisplay } from '../ui/AmountDisplay';
import { BrandPattern } from '../ui/BrandPattern';
import { Text } from '../ui/Text';

export function SalesHighlight({ report }: { report: ShiftReport }): ReactElement {
  const locale = useLocale();
  const money = useMoney();
  return (
    <View style={styles.card}>
      <BrandPattern />
      <View>
        <Text color="onFillSecondary">
          {formatCount(report.saleCount, 'sale', locale)} this shift
        </Text>
        <AmountDisplay
          aria-label="Sales this shift"
          amount={money.format(report.total)}
          color="onFill"
          align="left"
        />
        <Text variant="caption" color="onFillSecondary" numberOfLines={1}>
          Opened {formatDayAndTime(report.openedAt, locale)} by {report.cashierName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
