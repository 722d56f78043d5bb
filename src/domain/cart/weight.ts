import type { Locale } from '../../utils/locale';
import { applyDigitKey, type KeypadKey } from '../money/amountEntry';
import { formatMoney, type Cents } from '../money/money';
import type { Weight, WeightUnit } from './lineDetails';

export const MAX_WEIGHT_THOUSANDTHS = 999_999;

const THOUSANDTHS_PER_UNIT = 1_000;
const MAX_DECIMAL_COUNT = 3;
/** The capacity of a checkout scale. */
const MAX_USUAL_THOUSANDTHS: Record<WeightUnit, number> = { kg: 15_000, lb: 30_000 };

/** Returns the typed weight after a key press. Its decimal separator is always ".". */
export function applyWeightKey(text: string, key: KeypadKey): string {
  if (key === '.') {
    return text.includes('.') ? text : `${text || '0'}.`;
  }
  const nextText = applyDigitKey(text, key).replace(/^0(?=\d)/, '');
  const [, decimals = ''] = nextText.split('.');
  return decimals.length > MAX_DECIMAL_COUNT ? text : nextText;
}

/** Converts "2.34" to 2340. */
export function parseWeight(text: string): number {
  return Math.round(Number(text) * THOUSANDTHS_PER_UNIT);
}

/** Amounts shift in from the right and weights do not, so 2.34 is easily typed as 234. */
export function isUnusualWeight({ thousandths, unit }: Weight): boolean {
  return thousandths > MAX_USUAL_THOUSANDTHS[unit];
}

/** Returns `pricePerUnit` × the weight, rounded half-up. */
export function calculateWeightPrice({ thousandths, pricePerUnit }: Weight): Cents {
  return Math.floor((pricePerUnit * thousandths + THOUSANDTHS_PER_UNIT / 2) / THOUSANDTHS_PER_UNIT);
}

/** Formats the text of `applyWeightKey`. */
export function formatTypedWeight(text: string, unit: WeightUnit, locale: Locale): string {
  return `${(text || '0').replace('.', locale.decimalSeparator)} ${unit}`;
}

/** Formats as "$0.69/lb". */
export function formatPricePerUnit(
  { pricePerUnit, unit }: Pick<Weight, 'pricePerUnit' | 'unit'>,
  locale: Locale,
): string {
  return `${formatMoney(pricePerUnit, locale)}/${unit}`;
}

/** Formats as a scale does: "2.750 kg", and "2.34 lb" unless the third decimal is needed. */
export function formatWeight(
  { thousandths, unit }: Pick<Weight, 'thousandths' | 'unit'>,
  locale: Locale,
): string {
  const decimalCount = unit === 'lb' && thousandths % 10 === 0 ? 2 : MAX_DECIMAL_COUNT;
  return formatTypedWeight(
    (thousandths / THOUSANDTHS_PER_UNIT).toFixed(decimalCount),
    unit,
    locale,
  );
}
