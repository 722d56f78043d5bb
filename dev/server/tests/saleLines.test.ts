import { buildCartLine } from '../../../tests/support/builders';
import { getProductByName, TEN_DOLLAR_PRODUCT } from '../../fixtures';
import { startTestServer } from './testServer';

const TOTE_LINES = ['first', 'second'].map(id =>
  buildCartLine({ id, productId: TEN_DOLLAR_PRODUCT.id }),
);

test('deducts the stock of every line of a product', async () => {
  const { server, client } = await startTestServer();

  await client.submitSale({ lines: TOTE_LINES });

  expect(server.getProduct(TEN_DOLLAR_PRODUCT.id)?.stockQty).toBe(98);
});

test('rejects two lines of a product without sale_details', async () => {
  const { client } = await startTestServer({ storeProfile: { features: [] } });

  const { body } = await client.submitSale({ lines: TOTE_LINES });

  expect(body).toMatchObject({ code: 'invalid_request', message: 'Tea is on more than one line.' });
});

test('deducts no stock for a weighed line', async () => {
  const { server, client } = await startTestServer();
  const productId = getProductByName('Smoked Turkey').id;
  const details = { weight: { thousandths: 910, unit: 'lb', pricePerUnit: 1099 } } as const;

  const { body } = await client.submitSale({ lines: [buildCartLine({ productId, details })] });

  expect(body).toMatchObject({ total: 1000 });
  expect(server.getProduct(productId)?.stockQty).toBe(40);
});
