import { expect } from 'expect';
import type { Line } from '../../../src/domain/cart/cart';
import { getTrackedProduct, readStock } from '../client/catalog';
import { findHeldCart, holdCart } from '../client/heldCarts';
import type { Register } from '../client/register';
import { buildLine, buildUntaxedTotals, recordSale } from '../client/sales';
import { requirePrecondition, type RuleGroup } from '../rule';

const LINES_QUOTE =
  "accept several lines of one product, and store each line's `id` and these fields in sales and held carts";

const ORDER_DETAILS = { note: 'Leave at the door – 3ème étage', checkedAge: 18 };

/** Two lines of one product, which total 22.00 like the default line. */
function buildDetailedLines(register: Register): Line[] {
  const line = buildLine(register, {
    qty: 1,
    minimumAge: 18,
    details: { labelCode: '2300123010007' },
  });
  const details = { depositForLineId: line.id };
  return [line, buildLine(register, { qty: 1, isExemptFromRules: true, details })];
}

export const saleDetailRules: RuleGroup = {
  name: 'sale_details',
  feature: 'sale_details',
  rules: [
    {
      name: 'a sale keeps the details of several lines of one product',
      quote: LINES_QUOTE,
      async check({ register }) {
        const lines = buildDetailedLines(register);
        expect(await recordSale(register, { lines })).toMatchObject({ lines });
      },
    },
    {
      name: 'a held cart keeps the details of several lines of one product',
      quote: LINES_QUOTE,
      async check({ register, otherRegister }) {
        const { id, lines } = await holdCart(register, { lines: buildDetailedLines(register) });
        expect(await findHeldCart(otherRegister, id)).toMatchObject({ lines });
      },
    },
    {
      name: 'a sale and a held cart keep the note and the checked age',
      quote: 'a held cart and a sale request may have a `note` of up to 200 characters',
      async check({ register }) {
        const { id } = await holdCart(register, ORDER_DETAILS);
        expect(await findHeldCart(register, id)).toMatchObject(ORDER_DETAILS);
        expect(await recordSale(register, ORDER_DETAILS)).toMatchObject(ORDER_DETAILS);
      },
    },
    {
      name: 'deducts the stock of every line of a product',
      quote: LINES_QUOTE,
      async check({ register }) {
        const product = getTrackedProduct(register.catalog);
        const stockQty = await readStock(register, product);
        await recordSale(register, { lines: buildDetailedLines(register) });
        expect(await readStock(register, product)).toBe(stockQty - 2);
      },
    },
    {
      name: 'a weighed line keeps its weight, and deducts no stock',
      quote: 'Deduct no stock for a product with a `unit`.',
      async check({ register }) {
        const product = requirePrecondition(
          register.catalog.products.find(({ active, unit }) => active && unit),
          'a product with a unit',
        );
        const stockQty = await readStock(register, product);
        const weight = { thousandths: 2340, unit: product.unit ?? 'kg', pricePerUnit: 69 };
        const fields = { productId: product.id, unitPrice: 161, qty: 1, taxRate: 0 };
        const lines = [buildLine(register, { ...fields, details: { weight } })];
        const sale = await recordSale(register, { lines, totals: buildUntaxedTotals(161) });
        expect(sale).toMatchObject({ lines });
        expect(await readStock(register, product)).toBe(stockQty);
      },
    },
  ],
};
