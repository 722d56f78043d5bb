import { expect } from 'expect';
import { salePageSchema, type SalePage } from '../../../src/api/schemas/sales';
import type { Register } from '../client/register';
import { readBody } from '../client/responses';
import { readSale, recordSale } from '../client/sales';
import type { RuleGroup } from '../rule';

const PAGE_SIZE = 50;

async function listSales(
  register: Register,
  query: Record<string, string> = {},
): Promise<SalePage> {
  const response = await register.sendRequest('GET', `/sales?${new URLSearchParams(query)}`);
  return readBody(response, salePageSchema);
}

export const recentSaleRules: RuleGroup = {
  name: 'recent_sales',
  feature: 'recent_sales',
  rules: [
    {
      name: 'lists the sales of every device, newest first',
      quote: "The store's sales, 50 a page, newest first.",
      async check({ register, otherRegister }) {
        const olderSale = await recordSale(register);
        const newerSale = await recordSale(otherRegister);
        expect((await listSales(register)).sales.slice(0, 2)).toMatchObject([
          { id: newerSale.id, total: 2200, tenderMethods: ['cash'] },
          { id: olderSale.id },
        ]);
      },
    },
    {
      name: 'a new sale does not shift the next page',
      quote: 'New sales must not shift later pages.',
      async check({ register }) {
        const firstSaleOfNextPage = await recordSale(register);
        for (let saleCount = 0; saleCount < PAGE_SIZE; saleCount += 1) {
          await recordSale(register);
        }
        const { cursor } = await listSales(register);
        await recordSale(register);
        const { sales } = await listSales(register, { cursor: String(cursor) });
        expect(sales[0]).toMatchObject({ id: firstSaleOfNextPage.id });
      },
    },
    {
      name: 'finds a sale by its number',
      quote: '`query` is part of a number, and an exact number ranks first',
      async check({ register }) {
        const { id, number } = await recordSale(register);
        await recordSale(register);
        expect((await listSales(register, { query: number })).sales[0]).toMatchObject({ id });
      },
    },
    {
      name: 'another device reads the sale as it was recorded',
      quote: '`GET /sales/:id`',
      async check({ register, otherRegister }) {
        const sale = await recordSale(register);
        expect(await readSale(otherRegister, sale.id)).toMatchObject({ ...sale });
      },
    },
  ],
};
