import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShiftEvent, ShiftEventType } from '../../domain/audit/shiftEvent';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatTime';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const SHIFT_EVENT_LABELS: Record<ShiftEventType, string> = {
  sale: 'Sale',
  refund: 'Refund',
  price_change: 'Price changed',
  line_removed: 'Item removed',
  qty_reduced: 'Quantity reduced',
  amount_reduced: 'Weight or price lowered',
  cart_cleared: 'Cart cleared',
  tender_removed: 'Payment removed',
  hold_deleted: 'Held order deleted',
  scan_skipped: 'Scan skipped',
  receipt_reprinted: 'Receipt reprinted',
  approval_failed: 'Wrong manager PIN',
  float_counted: 'Float counted',
  cash_counted: 'Cash counted',
  count_drawer_opened: 'Drawer opened to count',
  other: 'Other',
};

export function ShiftEventRow({ event }: { event: ShiftEvent }): ReactElement {
  const locale = useLocale();
  const money = useMoney();
  const { type, qty, description, wasLocked } = event;
  const title = SHIFT_EVENT_LABELS[type];
  const subject = qty && qty > 1 ? `${qty} × ${description}` : description;
  const amount = event.amount !== 0 || type.endsWith('_counted') ? money.format(event.amount) : '';
  const time = formatDayAndTime(event.createdAt, locale);
  const lockNote = wasLocked && 'Done while the register was locked';

  return (
    <Card
      accessible
      role="group"
      aria-label={[title, amount, subject, time, lockNote].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <View style={styles.line}>
        <Text weight="medium" style={styles.fill}>
          {title}
        </Text>
        <Text weight="semibold">{amount}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {subject}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </View>
      {lockNote ? (
        <Text variant="caption" weight="medium" color="warning">
          {lockNote}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
