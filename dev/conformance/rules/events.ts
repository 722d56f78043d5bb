import { expect } from 'expect';
import { getTrackedProduct, readCatalog, readStock } from '../client/catalog';
import { findCustomer, readCustomer } from '../client/customers';
import { captureEvent } from '../client/events';
import { holdCart } from '../client/heldCarts';
import { recordSale } from '../client/sales';
import type { RuleGroup } from '../rule';

export const eventRules: RuleGroup = {
  name: 'Events',
  rules: [
    {
      name: 'a stream opens with a heartbeat',
      quote: 'The stream opens, and then every 15 s',
      async check({ register }) {
        expect(await captureEvent(register.device, 'heartbeat', async () => {})).toEqual({});
      },
    },
    {
      name: "a sale sends another device the product's stock",
      quote: 'Stock changes. The app applies only a higher `revision`',
      async check({ register, otherRegister }) {
        const product = getTrackedProduct(register.catalog);
        const stockQty = await readStock(register, product);
        const data = await captureEvent(otherRegister.device, 'stock', () => recordSale(register));
        const { products } = await readCatalog(register.device, register.catalog.cursor);
        const revision = products.findLast(({ id }) => id === product.id)?.revision;
        expect(data).toEqual({ productId: product.id, stockQty: stockQty - 2, revision });
      },
    },
    {
      name: "a sale sends another device the customer's points",
      quote: 'Then send the `stock` and `customer` events.',
      async check({ register, otherRegister }) {
        const { id } = await findCustomer(register);
        const data = await captureEvent(otherRegister.device, 'customer', () =>
          recordSale(register, { customerId: id }),
        );
        const { loyaltyPoints } = await readCustomer(register, id);
        expect(data).toMatchObject({ id, loyaltyPoints });
      },
    },
    {
      name: 'a hold notifies another device',
      quote: 'A cart is held, claimed, released, sold or deleted',
      async check({ register, otherRegister }) {
        const data = await captureEvent(otherRegister.device, 'held-carts', () =>
          holdCart(register),
        );
        expect(data).toEqual({});
      },
    },
  ],
};
