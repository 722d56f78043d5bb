import { appendFileSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TEN_DOLLAR_PRODUCT } from '../../fixtures';
import { startTestServer } from './testServer';

let stateDirectory: string;
let stateFile: string;

beforeEach(() => {
  stateDirectory = mkdtempSync(join(tmpdir(), 'tillway-state-'));
  stateFile = join(stateDirectory, 'state.json');
});

afterEach(() => rmSync(stateDirectory, { recursive: true }));

test('returns a stored sale from a server that was started on the same file', async () => {
  const firstRun = await startTestServer({ stateFile });
  const firstResponse = await firstRun.client.submitSale();

  const { server, client } = await startTestServer({ stateFile });

  expect(await client.submitSale()).toEqual(firstResponse);
  expect(server.getProduct(TEN_DOLLAR_PRODUCT.id)?.stockQty).toBe(98);
  expect(server.serverId).toBe(firstRun.server.serverId);
});

test('discards a commit that was only partly written', async () => {
  await (await startTestServer({ stateFile })).client.submitSale();
  appendFileSync(stateFile, '[["sales","partial"');
  await startTestServer({ stateFile });

  const { server } = await startTestServer({ stateFile });

  expect(server.listSales()).toHaveLength(1);
});

test('ignores changes to the products of an earlier catalog file', async () => {
  const firstRun = await startTestServer({
    stateFile,
    extraProducts: [{ ...TEN_DOLLAR_PRODUCT, id: 'extra' }],
  });
  firstRun.server.updateProduct('extra', { price: 1 });
  firstRun.server.addProduct({ ...TEN_DOLLAR_PRODUCT, id: 'added' });

  const { server } = await startTestServer({ stateFile, products: [] });

  expect(server.listProducts()).toMatchObject([{ id: 'added' }]);
});

test('does not store unchanged products', async () => {
  const extraProducts = Array.from({ length: 5_000 }, (_, index) => ({
    ...TEN_DOLLAR_PRODUCT,
    id: `p${index}`,
  }));
  const { client } = await startTestServer({ stateFile, extraProducts });

  await client.submitSale();

  expect(statSync(stateFile).size).toBeLessThan(10_000);
});

test('keeps its port and state across stop and start', async () => {
  const { server, client } = await startTestServer();
  await client.holdCart();
  await client.sendRaw('GET', '/events');

  await server.stop();
  await server.start();

  expect((await client.sendRequest('GET', '/held-carts')).body.carts).toHaveLength(1);
});
