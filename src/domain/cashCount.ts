import { z } from 'zod';
import { applyAmountKey, type KeypadKey } from './amountEntry';
import { amountSchema, formatMoney, MAX_AMOUNT, sumAmounts, type Cents } from './money';

const US_DENOMINATIONS: Cents[] = [10_000, 5_000, 2_000, 1_000, 500, 200, 100, 50, 25, 10, 5, 1];
const MAX_QUANTITY = 9_999;

const cashCountSchema = z.object({
  /** The denomination that the keypad edits, or null while it edits `typedTotal`. */
  selectedDenomination: amountSchema.nullable(),
  typedTotal: amountSchema,
  /** The number of notes or coins, by denomination. */
  quantities: z.record(z.string(), z.int().min(0).max(MAX_QUANTITY)),
  /** Whether the next digit starts a new value instead of extending the current one. */
  shouldReplaceValue: z.boolean(),
});

export type CashCount = z.infer<typeof cashCountSchema>;

export const EMPTY_CASH_COUNT: CashCount = {
  selectedDenomination: null,
  typedTotal: 0,
  quantities: {},
  shouldReplaceValue: false,
};

/** Returns the store's distinct denominations, largest first, or else those of the US. */
export function getDenominations(storeDenominations: readonly Cents[] | null | undefined): Cents[] {
  return storeDenominations?.length
    ? [...new Set(storeDenominations)].sort((a, b) => b - a)
    : US_DENOMINATIONS;
}

export function getCountedTotal(count: CashCount): Cents {
  if (count.selectedDenomination === null) {
    return count.typedTotal;
  }
  return sumAmounts(
    Object.entries(count.quantities).map(
      ([denomination, quantity]) => Number(denomination) * quantity,
    ),
  );
}

/** Returns `count` after a key press. */
export function applyCountKey(count: CashCount, key: KeypadKey): CashCount {
  const { selectedDenomination, typedTotal, quantities } = count;
  const shouldStartAtZero = count.shouldReplaceValue && key !== 'backspace';
  const edited = { ...count, shouldReplaceValue: false };
  if (selectedDenomination === null) {
    return { ...edited, typedTotal: applyAmountKey(shouldStartAtZero ? 0 : typedTotal, key) };
  }
  const oldQuantity = shouldStartAtZero ? 0 : (quantities[selectedDenomination] ?? 0);
  const quantity = applyAmountKey(oldQuantity, key, MAX_QUANTITY);
  return { ...edited, quantities: { ...quantities, [selectedDenomination]: quantity } };
}

export const cashCountFormSchema = z.object({
  count: cashCountSchema
    .transform(getCountedTotal)
    .pipe(z.int().max(MAX_AMOUNT, `A count can total at most ${formatMoney(MAX_AMOUNT, '')}.`)),
});
