import type { Product } from '../catalog/product';
import type { CartLine, Price } from './cart';

/* Pure edits of a cart's lines. Each returns a new array and leaves its input unchanged. */

function getCatalogPrice({ price, taxRate }: Product): Price {
  return { unitPrice: price, taxRate };
}

export function createLine(id: string, product: Product): CartLine {
  const { id: productId, name } = product;
  return { id, productId, nameSnapshot: name, qty: 1, ...getCatalogPrice(product) };
}

/** Whether the units of `addedLine` join `line`. A server accepts one line for each product. */
export function canMergeLines(line: CartLine, addedLine: CartLine): boolean {
  return line.productId === addedLine.productId;
}

/** Inserts `addedLine` at `index`, unless it merges. A merged line keeps its own id and price. */
export function addLine(
  lines: readonly CartLine[],
  addedLine: CartLine,
  index = lines.length,
): CartLine[] {
  const target = lines.find(line => canMergeLines(line, addedLine));
  return target
    ? setLineQty(lines, target.id, target.qty + addedLine.qty)
    : [...lines.slice(0, index), addedLine, ...lines.slice(index)];
}

export function setLineQty(lines: readonly CartLine[], lineId: string, qty: number): CartLine[] {
  return lines.map(line => (line.id === lineId ? { ...line, qty } : line));
}

export function removeLine(lines: readonly CartLine[], lineId: string): CartLine[] {
  return lines.filter(line => line.id !== lineId);
}

/** Whether `product` has a price or tax rate that `line` neither has nor has declined. */
export function hasPriceChange(line: CartLine, product: Product): boolean {
  return ![line, line.declinedPrice].some(
    price => price?.unitPrice === product.price && price.taxRate === product.taxRate,
  );
}

/** Update: moves `line` to the catalog's price and tax rate. */
export function acceptPrice({ declinedPrice, ...line }: CartLine, product: Product): CartLine {
  return { ...line, ...getCatalogPrice(product) };
}

/** Keep: leaves the price of `line` as it is until `product` changes again. */
export function declinePrice(line: CartLine, product: Product): CartLine {
  return { ...line, declinedPrice: getCatalogPrice(product) };
}
