import Check from 'lucide-react-native/icons/check';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import type { Payment } from '../../hooks/payment/usePayment';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Lets a tender pay part of the total. It stays on while the cart has a tender. */
export function SplitToggle({ payment }: { payment: Payment }): ReactElement {
  const styles = useStyles();
  const { entry, settlement, updateEntry, isSending } = payment;
  const color = entry.isSplit ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={entry.isSplit}
      disabled={isSending || settlement.tenders.length > 0}
      onPress={() => updateEntry({ type: entry.isSplit ? 'splitEnded' : 'splitStarted' })}
      style={[styles.toggle, entry.isSplit && styles.checked]}
    >
      <Icon icon={entry.isSplit ? Check : Split} color={color} />
      <Text weight="medium" color={color}>
        Split
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  checked: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
