import { buildCartLine } from '../../../tests/support/builders';
import type { CartLine } from '../../../src/domain/cart/cart';
import { MANAGER } from '../../fixtures';
import { startTestServer } from './testServer';

const APPROVAL = {
  approvalType: 'price_change',
  cartId: 'cart',
  lineId: 'line',
  productId: 'a',
  unitPrice: 500,
  qty: 2,
  pin: MANAGER.pin,
};

/** Approves 2 units at 5.00 instead of 10.00, and returns the line with that approval. */
async function setUpApprovedLine() {
  const { client } = await startTestServer();
  const { approvalId } = (await client.sendRequest('POST', '/approvals', APPROVAL)).body;
  const priceChange = { listPrice: 1000, reason: 'Damaged', approvalId, approvedQty: 2 };
  const line = buildCartLine({ id: 'line', unitPrice: 500, qty: 2, details: { priceChange } });
  return { client, line, priceChange };
}

test.each([2, 1])('an approval for 2 units sells %i, and is stored', async qty => {
  const { client, line, priceChange } = await setUpApprovedLine();

  const response = await client.submitSale({ lines: [{ ...line, qty }] });

  expect(response.body.lines).toMatchObject([{ qty, unitPrice: 500, details: { priceChange } }]);
});

test.each<Partial<CartLine>>([{ qty: 3 }, { unitPrice: 499 }, { id: 'other' }, { productId: 'b' }])(
  'an approval does not cover a line with %j',
  async changes => {
    const { client, line } = await setUpApprovedLine();

    const response = await client.submitSale({ lines: [{ ...line, ...changes }] });

    expect(response).toMatchObject({ status: 403, body: { code: 'approval_required' } });
  },
);

test('an approval does not cover a raised approvedQty', async () => {
  const { client, line, priceChange } = await setUpApprovedLine();
  const details = { priceChange: { ...priceChange, approvedQty: 3 } };

  const response = await client.submitSale({ lines: [{ ...line, qty: 3, details }] });

  expect(response.status).toBe(403);
});

test('an approval does not cover a second copy of its line', async () => {
  const { client, line } = await setUpApprovedLine();

  const response = await client.submitSale({ lines: [line, line] });

  expect(response.status).toBe(403);
});

test('an approval does not cover another cart', async () => {
  const { client, line } = await setUpApprovedLine();

  const response = await client.submitSale({ lines: [line] }, 'other-cart');

  expect(response.status).toBe(403);
});
