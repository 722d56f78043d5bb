import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartLine } from '../../domain/cart/cart';
import type { PriceChangeForm } from '../../hooks/cart/usePriceChangeForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { ChipGroup } from '../ui/ChipGroup';
import { ChoiceButtons } from '../ui/ChoiceButtons';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NewPriceSummary } from './NewPriceSummary';

const TYPE_PRICE = 'price';
const PRESET_OPTIONS = [10, 20, 50].map(percent => ({ value: percent, label: `${percent}% off` }));
/** In a narrower window, "Type price" fills its button. */
const LONG_LABEL_MIN_WIDTH = 380;
const REASON_OPTIONS = ['Damaged', 'Shelf price', 'Short date', 'Other'].map(reason => ({
  value: reason,
  label: reason,
}));

interface PriceChangeFieldsProps {
  line: CartLine;
  form: PriceChangeForm;
}

export function PriceChangeFields({ line, form }: PriceChangeFieldsProps): ReactElement {
  const { isPhoneLandscape, width } = useLayout();
  const typePriceLabel = width < LONG_LABEL_MIN_WIDTH ? 'Price' : 'Type price';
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
      <ChoiceButtons<number | typeof TYPE_PRICE>
        label="Reduction"
        options={[...PRESET_OPTIONS, { value: TYPE_PRICE, label: typePriceLabel }]}
        value={entry.mode === 'price' ? TYPE_PRICE : entry.value}
        onChange={value =>
          form.setEntry(
            value === TYPE_PRICE ? { mode: 'price', value: null } : { mode: 'preset', value },
          )
        }
        disabled={form.isBusy}
      />

      <ChipGroup
        label="Reason"
        options={REASON_OPTIONS}
        value={form.reason}
        onChange={form.setReason}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1, gap: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1 },
  summaryInRow: { flex: 1 },
  scopeInRow: { width: 136 },
});
