import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SaleSummary } from '../../domain/sale/sale';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing, type Tone } from '../../theme';
import { formatDayHeading, formatTime } from '../../utils/formatTime';
import { IconTile } from '../ui/IconTile';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface RowPlacement {
  /** The records of one day form one card, under the day's heading. */
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isSelected: boolean;
  onOpen: (id: string) => void;
}

interface RecordRowProps extends RowPlacement {
  record: Pick<SaleSummary, 'id' | 'number' | 'customerName' | 'createdAt'>;
  /** Starts the accessible name: "Sale". */
  recordName: string;
  icon: LucideIcon;
  amount: number;
  methodLabel: string;
  /** Shown after the time. */
  origins: (string | false)[];
  badges?: { label: string; tone: Tone }[];
}

function DetailLine({ text, trailingText }: { text: string; trailingText?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
        {text}
      </Text>
      <Text variant="caption" color="textSecondary">
        {trailingText}
      </Text>
    </View>
  );
}

/** A sale or a refund in Recent sales. */
export function RecordRow({
  record,
  recordName,
  icon,
  amount,
  methodLabel,
  origins,
  badges = [],
  isFirstOfDay,
  isLastOfDay,
  isSelected,
  onOpen,
}: RecordRowProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const total = useMoney().format(amount);
  const origin = [formatTime(record.createdAt, locale), ...origins].filter(Boolean).join(' · ');
  const customer = record.customerName && `For ${record.customerName}`;
  const labelParts = [`${recordName} ${record.number}`, total, methodLabel, origin, customer];

  return (
    <View style={isLastOfDay && styles.dayEnd}>
      {isFirstOfDay && (
        <View style={styles.heading}>
          <SectionHeading title={formatDayHeading(record.createdAt, locale)} />
        </View>
      )}
      <Touchable
        aria-label={[...labelParts, ...badges.map(badge => badge.label)].filter(Boolean).join(', ')}
        onPress={() => onOpen(record.id)}
        pressedStyle={styles.pressed}
        style={[
          styles.row,
          isFirstOfDay && styles.first,
          isLastOfDay && styles.last,
          isSelected && styles.selected,
        ]}
      >
        <IconTile icon={icon} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text weight="semibold" numberOfLines={1} style={styles.number}>
              #{record.number}
            </Text>
            {badges.map(badge => (
              <StatusBadge key={badge.label} {...badge} size="small" />
            ))}
            <Text variant="subheading" weight="semibold" color="accentText" style={styles.total}>
              {total}
            </Text>
          </View>
          <DetailLine text={origin} trailingText={methodLabel} />
          {customer ? <DetailLine text={customer} /> : null}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  heading: { paddingBottom: spacing.xs },
  dayEnd: { paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  selected: { backgroundColor: colors.accentSurface },
  pressed: { backgroundColor: colors.neutralSurface },
  fill: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  number: { flexShrink: 1 },
  total: { marginLeft: 'auto' },
}));
