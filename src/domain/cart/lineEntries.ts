import { createFailure, createSuccess, type Result } from '../../utils/result';
import type { Product } from '../catalog/product';
import { MAX_AMOUNT, type Cents } from '../money/money';
import type { ScaleLabel } from '../scanning/scaleLabel';
import type { LineEntry, Weight } from './lineDetails';
import { calculateWeightPrice, MAX_WEIGHT_THOUSANDTHS } from './weight';

export const PRICE_LIMIT_MESSAGE = 'That price is above the limit.';
export const WEIGHT_LIMIT_MESSAGE = 'The weight must be below 1000.';

const PRICE_TOO_HIGH = createFailure('invalid_price', PRICE_LIMIT_MESSAGE);

export function createWeightEntry(weight: Weight): Result<LineEntry> {
  if (weight.thousandths <= 0) {
    return createFailure('invalid_weight', 'The weight must be above 0.');
  }
  if (weight.thousandths > MAX_WEIGHT_THOUSANDTHS) {
    return createFailure('invalid_weight', WEIGHT_LIMIT_MESSAGE);
  }
  const unitPrice = calculateWeightPrice(weight);
  return unitPrice > MAX_AMOUNT
    ? PRICE_TOO_HIGH
    : createSuccess({ unitPrice, details: { weight } });
}

export function createOpenPriceEntry(
  unitPrice: Cents,
  { description = '', barcode }: { description?: string; barcode?: string } = {},
): Result<LineEntry> {
  if (unitPrice <= 0) {
    return createFailure('invalid_price', 'The price must be above 0.');
  }
  if (unitPrice > MAX_AMOUNT) {
    return PRICE_TOO_HIGH;
  }
  const openPrice = { description: description.trim() || undefined, barcode };
  return createSuccess({ unitPrice, details: { openPrice } });
}

/** A printed price is charged as it is. A printed weight is priced from the catalog. */
export function createLabelEntry(label: ScaleLabel, product: Product): Result<LineEntry> {
  const { code: labelCode, price, thousandths } = label;
  const { name, unit, price: pricePerUnit } = product;
  if (price) {
    return createSuccess({ unitPrice: price, details: { labelCode } });
  }
  if (!thousandths) {
    return createFailure('invalid_label', `The label of ${name} has no price or weight`);
  }
  if (!unit) {
    return createFailure('invalid_label', `${name} is not sold by weight, but its label has one`);
  }
  const entry = createWeightEntry({ thousandths, unit, pricePerUnit });
  return entry.ok
    ? createSuccess({ ...entry.value, details: { ...entry.value.details, labelCode } })
    : entry;
}
