import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RewardOffer } from '../../hooks/customer/useRewardOffer';
import { colors, radii, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RewardStripProps {
  offer: RewardOffer;
  isDisabled: boolean;
}

export function RewardStrip({ offer, isDisabled }: RewardStripProps): ReactElement {
  return (
    <Touchable
      aria-label={`${offer.actionLabel}, ${offer.summary}`}
      disabled={isDisabled}
      onPress={offer.openDialog}
      style={styles.strip}
    >
      <Icon icon={Gift} color="secondary" />
      <Text weight="medium" color="secondary" numberOfLines={1} style={styles.summary}>
        {offer.summary}
      </Text>
      <Text weight="semibold" color={isDisabled ? 'textSecondary' : 'secondary'}>
        {offer.actionLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.secondarySurface,
  },
  summary: { flex: 1 },
});
