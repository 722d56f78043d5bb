import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CASH_MOVEMENT_LABELS,
  getCashDelta,
  hasAmount,
  type CashMovement,
} from '../../domain/register/cashMovement';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatTime';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { MOVEMENT_PRESENTATIONS } from './movementPresentations';

export function MovementRow({ movement }: { movement: CashMovement }): ReactElement {
  const locale = useLocale();
  const money = useMoney();
  const { type, reason, cashierName, managerName } = movement;
  const { icon, tone } = MOVEMENT_PRESENTATIONS[type];
  const isCashIn = type === 'cash_in';
  const amount = hasAmount(type)
    ? `${isCashIn ? '+' : ''}${money.format(getCashDelta(movement))}`
    : 'No sale';
  const origin = `${formatDayAndTime(movement.createdAt, locale)} · ${cashierName}`;
  const approval = managerName && managerName !== cashierName && `Approved by ${managerName}`;
  const labelParts = [CASH_MOVEMENT_LABELS[type], amount, reason, origin, approval];

  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text weight="medium" numberOfLines={3} style={styles.text}>
            {reason}
          </Text>
          <Text weight="semibold" color={isCashIn ? 'success' : 'text'}>
            {amount}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {CASH_MOVEMENT_LABELS[type]} · {origin}
        </Text>
        {approval ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {approval}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: spacing.md },
});
