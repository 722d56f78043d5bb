import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHIFT_EVENT_LABELS, type ShiftEvent } from '../../domain/audit/shiftEvent';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatTime';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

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
