import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartLine } from '../../domain/cart/cart';
import type { PriceChangeForm } from '../../hooks/cart/usePriceChangeForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';
import type { ChoiceProps } from '../ui/choice';
import { ChoiceButtons } from '../ui/ChoiceButtons';
import { Scroller } from '../ui/Scroller';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NewPriceSummary } from './NewPriceSummary';

const TYPE_PRICE = 'price';
const ENTRY_OPTIONS: ChoiceProps<number | typeof TYPE_PRICE>['options'] = [
  ...[10, 20, 50].map(percent => ({ value: percent, label: `${percent}% off` })),
  { value: TYPE_PRICE, label: 'Type price' },
];
const REASONS = ['Damaged', 'Shelf price', 'Short date', 'Other'];

interface PriceChangeFieldsProps {
  line: CartLine;
  form: PriceChangeForm;
}

export function PriceChangeFields({ line, form }: PriceChangeFieldsProps): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const { entry } = form;

  return (
    <>
      <View style={[styles.top, isPhoneLandscape && styles.topRow]}>
        <View style={isPhoneLandscape ? styles.summaryInRow : styles.summary}>
          <NewPriceSummary line={line} form={form} />
        </View>
        {line.qty > 1 && (
          <View style={isPhoneLandscape && styles.scopeInRow}>
            <SegmentedControl
              label="Units"
              options={[
                { value: 'one', label: '1 unit' },
                { value: 'all', label: `All ${line.qty}` },
              ]}
              value={form.scope}
              onChange={form.setScope}
              disabled={form.isBusy}
            />
          </View>
        )}
      </View>
      <ChoiceButtons
        label="Reduction"
        options={ENTRY_OPTIONS}
        value={entry.mode === 'price' ? TYPE_PRICE : entry.value}
        onChange={value =>
          form.setEntry(
            value === TYPE_PRICE ? { mode: 'price', value: null } : { mode: 'preset', value },
          )
        }
        disabled={form.isBusy}
      />
      <Scroller horizontal showsHorizontalScrollIndicator={false} style={styles.reasonScroller}>
        <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
          {REASONS.map(reason => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === form.reason}
              onPress={() => form.setReason(reason)}
            />
          ))}
        </View>
      </Scroller>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1, gap: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1 },
  summaryInRow: { flex: 1 },
  scopeInRow: { width: 136 },
  reasonScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  reasons: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
