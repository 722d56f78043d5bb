import { applyAmountKey, type KeypadKey } from '../money/amountEntry';
import { sumAmounts, type Cents } from '../money/money';

const US_DENOMINATIONS: Cents[] = [10_000, 5_000, 2_000, 1_000, 500, 200, 100, 50, 25, 10, 5, 1];
const MAX_QUANTITY = 9_999;

export interface CashCount {
  /** The denomination that the keypad edits, or null while it edits `typedTotal`. */
  selectedDenomination: Cents | null;
  typedTotal: Cents;
  /** The number of notes or coins, by denomination. */
  quantities: Record<string, number>;
  /** Whether the next digit starts a new value instead of extending the current one. */
  shouldReplaceValue: boolean;
}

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

export function hasQuantities(count: CashCount): boolean {
  return Object.values(count.quantities).some(quantity => quantity > 0);
}
