import { shallowEqual } from 'react-redux';
import { INDEXED_FIELDS, type Product } from '../../domain/catalog/product';

function isValueEqual(a: unknown, b: unknown): boolean {
  return a === b || (Array.isArray(a) && shallowEqual(a, b));
}

export function areIndexedFieldsEqual(a: Product, b: Product): boolean {
  return INDEXED_FIELDS.every(field => isValueEqual(a[field], b[field]));
}

/**
 * Compares every field that either product has, so that a new field needs no change here. Nothing
 * reads `updatedAt`, and it is all that a page adds to a stock event that was already stored.
 */
export function areProductsEqual(a: Product, b: Product): boolean {
  const fields = Object.keys({ ...a, ...b }) as (keyof Product)[];
  return fields.every(field => field === 'updatedAt' || isValueEqual(a[field], b[field]));
}
