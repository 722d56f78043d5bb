import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { Sale } from '../../domain/sale/sale';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import { useMoney } from '../../hooks/app/useMoney';
import { selectReceiptJob } from '../../store/slices/printerSlice';
import { durationsMs, spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { CenteredHeading } from '../ui/CenteredHeading';
import { IconTile } from '../ui/IconTile';

const INITIAL_CHECK_SCALE = 0.5;

/** The success check, the sale number and the change. */
export function SaleCompleteHeadline({ sale }: { sale: Sale }): ReactElement {
  const { haptics } = useAdapters();
  const { isShort } = useLayout();
  const changeDue = useMoney().format(sale.changeDue);
  const title = `Sale ${sale.number} complete`;
  useAnnouncement(`${title}. Change due ${changeDue}`);

  // A sale that a restart brought back has no print job, and is not signalled a second time.
  const hasPrintJob = useAppSelector(state => selectReceiptJob(state, sale.id) !== null);
  const [isNewSale] = useState(hasPrintJob);
  const scale = useSharedValue(isNewSale ? INITIAL_CHECK_SCALE : 1);
  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    if (isNewSale) {
      haptics.triggerHaptic('success');
      scale.set(withTiming(1, { duration: durationsMs.long }));
    }
  }, [haptics, isNewSale, scale]);

  return (
    <View style={[styles.container, isShort && styles.compact]}>
      <Animated.View style={checkStyle}>
        <IconTile icon={Check} tone="success" size={isShort ? 'medium' : 'large'} />
      </Animated.View>
      <CenteredHeading title={title} />
      <AmountDisplay size="displayLarge" color="accentText" label="Change due" amount={changeDue} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  compact: { gap: spacing.sm },
});
