import type { Product } from './product';

/** Says why the product called `name` cannot be added. `product` is undefined once it is deleted. */
export function describeUnavailability(name: string, product: Product | undefined): string {
  if (!product) {
    return `${name} is not for sale: it was removed from the catalog.`;
  }
  return product.isUnreadable
    ? `${name} is not for sale: its update from the store server could not be read.`
    : `${name} is not for sale.`;
}
