import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import {
  useAttachedCustomer,
  type AttachedCustomer,
} from '../../hooks/customer/useAttachedCustomer';
import { colors, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CustomerStripProps {
  trailing?: ReactNode;
  /** Makes the strip a button, in which case `trailing` must not contain another. */
  onPress?: () => void;
}

function describeLoyalty({
  customer,
  affordableRewards,
  redeemedReward,
}: AttachedCustomer): string {
  const points = customer ? formatCount(customer.loyaltyPoints, 'point') : 'Points not loaded';
  if (redeemedReward) {
    return `${points} · ${redeemedReward.name} redeemed`;
  }
  return affordableRewards.length > 0
    ? `${points} · ${formatCount(affordableRewards.length, 'reward')} ready`
    : points;
}

/** The cart's customer with their points. Renders nothing without one. */
export function CustomerStrip({ trailing, onPress }: CustomerStripProps): ReactElement | null {
  const attachedCustomer = useAttachedCustomer();
  if (attachedCustomer === null) {
    return null;
  }
  const content = (
    <>
      <Avatar variant="solid" name={attachedCustomer.name} />
      <View style={styles.text}>
        <Text weight="semibold" color="secondary" numberOfLines={1}>
          {attachedCustomer.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {describeLoyalty(attachedCustomer)}
        </Text>
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="secondary" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.strip}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.strip}>{content}</View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.secondarySurface,
  },
  text: { flex: 1 },
});
