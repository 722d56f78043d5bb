import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import type { RewardOffer } from '../../hooks/customer/useRewardOffer';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RewardStripProps {
  offer: RewardOffer;
  isDisabled: boolean;
}

export function RewardStrip({ offer, isDisabled }: RewardStripProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${offer.actionLabel}, ${offer.summary}`}
      disabled={isDisabled}
      onPress={offer.openDialog}
      style={styles.strip}
    >
      <Icon icon={Gift} color="accentText" />
      <Text weight="medium" color="accentText" numberOfLines={1} style={styles.summary}>
        {offer.summary}
      </Text>
      <Text weight="semibold" color={isDisabled ? 'textSecondary' : 'accentText'}>
        {offer.actionLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.accentSurface,
  },
  summary: { flex: 1 },
}));
