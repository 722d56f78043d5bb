import { expect } from 'expect';
import { getTrackedProduct, readCatalog } from '../client/catalog';
import { recordSale } from '../client/sales';
import type { RuleGroup } from '../rule';

export const catalogRules: RuleGroup = {
  name: 'Catalog',
  rules: [
    {
      name: 'a full sync is in revision order',
      quote: 'A page has up to 1,000 products changed after the cursor, in revision order',
      async check({ register }) {
        const revisions = (await readCatalog(register.device)).products.map(
          ({ revision }) => revision,
        );
        expect(revisions).toEqual([...revisions].sort((a, b) => a - b));
      },
    },
    {
      name: 'the last cursor returns no product while nothing changes',
      quote: 'The last page (`hasMore: false`) also has a cursor',
      async check({ register }) {
        const { cursor } = await readCatalog(register.device, register.catalog.cursor);
        expect((await readCatalog(register.device, cursor)).products).toEqual([]);
      },
    },
    {
      name: 'a page without products still has the rules, rewards and store profile',
      quote: 'with `deletedProductIds`, all rules and rewards, and the store profile',
      async check({ register }) {
        const { cursor } = await readCatalog(register.device, register.catalog.cursor);
        const { pricingRules, loyaltyRewards, storeProfile } = register.catalog;
        const page = await readCatalog(register.device, cursor);
        expect(page).toMatchObject({ pricingRules, loyaltyRewards, storeProfile });
      },
    },
    {
      name: 'a product that was sold twice follows the cursor once, at the highest revision',
      quote: 'The server has one change counter, which stock changes advance too.',
      async check({ register }) {
        const { id } = getTrackedProduct(register.catalog);
        const { cursor, products } = await readCatalog(register.device);
        const lastRevision = products.at(-1)?.revision ?? 0;
        await recordSale(register);
        await recordSale(register);
        const changes = await readCatalog(register.device, cursor);
        expect(changes.products).toMatchObject([{ id }]);
        expect(changes.products[0]?.revision).toBeGreaterThan(lastRevision);
      },
    },
  ],
};
