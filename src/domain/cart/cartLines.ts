import { needsEntry, type Product } from '../catalog/product';
import type { CartLine, Price } from './cart';
import { findDeposit, isInGroup, linkDeposit } from './lineGroups';

/* Pure edits of a cart's lines. Each returns a new array and leaves its input unchanged. */

function getCatalogPrice({ price, taxRate }: Product): Price {
  return { unitPrice: price, taxRate };
}

export function createLine(id: string, product: Product): CartLine {
  const { id: productId, name, isExemptFromRules, minimumAge } = product;
  return {
    id,
    productId,
    nameSnapshot: name,
    qty: 1,
    ...getCatalogPrice(product),
    ...(isExemptFromRules ? { isExemptFromRules } : {}),
    ...(minimumAge ? { minimumAge } : {}),
  };
}

/** Whether the units of `addedLine` join `line`. */
export function canMergeLines(line: CartLine, addedLine: CartLine): boolean {
  return line.productId === addedLine.productId && !line.details && !addedLine.details;
}

/**
 * Inserts `addedLine` at `index`, unless it merges. A merged line keeps its own id and price.
 * `deposit` is inserted after the resulting line, unless that has one.
 */
export function addLine(
  lines: readonly CartLine[],
  addedLine: CartLine,
  index = lines.length,
  deposit?: CartLine,
): CartLine[] {
  const target = lines.find(line => canMergeLines(line, addedLine));
  const newLines = target
    ? mergeLine(lines, target, addedLine)
    : [...lines.slice(0, index), addedLine, ...lines.slice(index)];
  const parentId = (target ?? addedLine).id;
  return deposit && !findDeposit(lines, parentId)
    ? newLines.flatMap(line => (line.id === parentId ? [line, linkDeposit(deposit, line)] : line))
    : newLines;
}

/** The product may have got a minimum age since `target` was added. */
function mergeLine(lines: readonly CartLine[], target: CartLine, addedLine: CartLine): CartLine[] {
  const { minimumAge } = addedLine;
  return setLineQty(lines, target.id, target.qty + addedLine.qty).map(line =>
    minimumAge && line.id === target.id ? { ...line, minimumAge } : line,
  );
}

/** A deposit follows the quantity of its line. */
export function setLineQty(lines: readonly CartLine[], lineId: string, qty: number): CartLine[] {
  return lines.map(line => (isInGroup(line, lineId) ? { ...line, qty } : line));
}

/** Removes the line with its deposit. */
export function removeLine(lines: readonly CartLine[], lineId: string): CartLine[] {
  return lines.filter(line => !isInGroup(line, lineId));
}

/** Whether `product` has a price or tax rate that `line` neither has nor has declined. */
export function hasPriceUpdate(line: CartLine, product: Product): boolean {
  // A server without sale_details may return a held weighed or open-price line without its details.
  if (line.details || needsEntry(product)) {
    return false;
  }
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
