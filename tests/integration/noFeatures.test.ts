import { setUpRegister, unwrapResult } from '../support/headlessRegister';
import { NO_FEATURES_SERVER } from '../support/profiles';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

function listSentKeys(value: object): string[] {
  return Object.keys(JSON.parse(JSON.stringify(value))).sort();
}

test('the profile has no optional field that changes the app', async () => {
  const { server } = await startTestStore(NO_FEATURES_SERVER);

  expect(listSentKeys(server.getStoreProfile())).toEqual([
    'currencySymbol',
    'defaultPrinter',
    'name',
    'receiptFooter',
    'receiptHeader',
  ]);
});

test('no product has a field of a special kind of line', async () => {
  const { server } = await startTestStore(NO_FEATURES_SERVER);

  const keys = new Set(server.listProducts().flatMap(listSentKeys));

  expect([...keys].sort()).toEqual([
    'active',
    'barcode',
    'id',
    'name',
    'price',
    'revision',
    'sku',
    'stockQty',
    'taxRate',
    'trackStock',
    'updatedAt',
  ]);
});

test('a sale request has only the fields that every server knows', async () => {
  const { server } = await startTestStore(NO_FEATURES_SERVER);
  const register = await setUpRegister(server);
  addTenDollarProduct(register);

  unwrapResult(await payExactCash(register));

  const [{ request }] = server.listSaleRecords();
  expect(listSentKeys(request)).toEqual([
    'approvals',
    'attemptId',
    'cashierId',
    'lines',
    'registerSessionId',
    'reward',
    'rules',
    'tenders',
    'totals',
  ]);
  expect(listSentKeys(request.lines[0])).toEqual([
    'nameSnapshot',
    'productId',
    'qty',
    'taxRate',
    'unitPrice',
  ]);
});
