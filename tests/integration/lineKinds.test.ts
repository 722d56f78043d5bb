import {
  getProductByName,
  PRODUCTS,
  STORE_PROFILE,
  TEN_DOLLAR_PRODUCT,
  TEN_PERCENT_RULE,
} from '../../dev/fixtures';
import { PRICE_LABEL_CODE, WEIGHT_LABEL_CODE } from '../../dev/sampleBarcodes';
import type { FakeServer, FakeServerOptions } from '../../dev/server/fakeServer';
import { fromWireHeldCart } from '../../src/api/mappers';
import { summarizeHeldCart } from '../../src/components/heldOrders/heldCartSummary';
import type { CartLine } from '../../src/domain/cart/cart';
import type { LineEntry } from '../../src/domain/cart/lineDetails';
import { createOpenPriceEntry, createWeightEntry } from '../../src/domain/cart/lineEntries';
import { createCardTender, createCashTender } from '../../src/domain/payment/tender';
import { buildReceipt } from '../../src/domain/receipt/receipt';
import {
  selectCartLines,
  selectCartTotals,
  selectItemCount,
} from '../../src/store/selectors/cartSelectors';
import { selectNextPayStep } from '../../src/store/selectors/payStepSelectors';
import { selectFailedScans } from '../../src/store/selectors/scanSelectors';
import { selectLineEntryRequest } from '../../src/store/slices/cartFeedbackSlice';
import { selectProductById } from '../../src/store/slices/productsSlice';
import { confirmAgeCheck } from '../../src/store/thunks/cart/ageCheckThunks';
import {
  changeCartLineQty,
  removeCartLine,
  restoreCartLine,
  sellProduct,
} from '../../src/store/thunks/cart/cartThunks';
import { completeLineEntry } from '../../src/store/thunks/cart/lineEntryThunks';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { submitSale } from '../../src/store/thunks/sale/saleThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { enterTypedCode } from '../../src/store/thunks/scanning/typedCodeThunks';
import { DEFAULT_LOCALE } from '../../src/utils/locale';
import type { Result } from '../../src/utils/result';
import { buildProduct } from '../support/builders';
import {
  relaunchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addProductsByName, getFirstLineId, holdOnServer } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const BANANAS = getProductByName('Bananas');
const WATER = getProductByName('Mineral Water 1 L');
const WINE = 'Pinot Noir 750 ml';

let server: FakeServer;
let register: HeadlessRegister;

async function startRegister(serverOptions: FakeServerOptions = {}): Promise<void> {
  ({ server } = await startTestStore(serverOptions));
  register = await setUpRegister(server);
}

function getLines(): CartLine[] {
  return selectCartLines(register.getState());
}

function listFailureMessages(): string[] {
  return selectFailedScans(register.getState()).map(scan => scan.message);
}

function answerRequest(entry: Result<LineEntry>): Result {
  const request = selectLineEntryRequest(register.getState());
  if (request === null) {
    throw new Error('expected a line entry request, received null');
  }
  return register.dispatch(completeLineEntry(request, entry));
}

function enterWeight(thousandths = 2_340): Result {
  return answerRequest(createWeightEntry({ thousandths, unit: 'lb', pricePerUnit: 69 }));
}

function weighBananas(thousandths?: number): Result {
  register.dispatch(sellProduct(BANANAS.id));
  return enterWeight(thousandths);
}

describe('a weighed product', () => {
  test('has a line for each weighing', async () => {
    await startRegister();

    weighBananas(2_340);
    weighBananas(1_000);

    expect(getLines()).toMatchObject([
      { unitPrice: 161, qty: 1 },
      { unitPrice: 69, qty: 1 },
    ]);
  });

  test('is refused a second line without sale_details', async () => {
    await startRegister({ storeProfile: { features: [] } });
    weighBananas();

    const result = weighBananas();

    expect(result).toMatchObject({
      error: { message: 'Bananas is already in the cart. Sell this one in a separate sale.' },
    });
    expect(getLines()).toHaveLength(1);
  });

  test('keeps its quantity of 1', async () => {
    await startRegister();
    weighBananas();

    register.dispatch(changeCartLineQty(getFirstLineId(register), 2));

    expect(getLines()).toMatchObject([{ qty: 1 }]);
  });

  test('raises no price update', async () => {
    await startRegister();
    weighBananas();

    server.updateProduct(BANANAS.id, { price: 99 });
    await waitUntil(() => selectProductById(register.getState(), BANANAS.id)?.price === 99);

    expect(selectNextPayStep(register.getState())).toBeNull();
  });

  test('is listed in Not added from its scan', async () => {
    await startRegister();

    await register.dispatch(scanBarcode(BANANAS.sku));

    expect(listFailureMessages()).toEqual(['Bananas needs a weight']);
  });

  test('leaves Not added once it is weighed', async () => {
    await startRegister();
    await register.dispatch(scanBarcode(BANANAS.sku));

    enterWeight();

    expect(listFailureMessages()).toEqual([]);
  });

  test('still waits for its weight after another scan', async () => {
    await startRegister();
    register.dispatch(sellProduct(BANANAS.id));
    await register.dispatch(scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]));

    enterWeight();

    expect(getLines()).toMatchObject([{ unitPrice: 1000 }, { unitPrice: 161 }]);
  });
});

describe('a scale label', () => {
  test('is its own line at each scan', async () => {
    await startRegister();

    await register.dispatch(scanBarcode(PRICE_LABEL_CODE));
    await register.dispatch(scanBarcode(PRICE_LABEL_CODE));

    const line = { nameSnapshot: 'Smoked Turkey', unitPrice: 842, qty: 1 };
    expect(getLines()).toMatchObject([line, line]);
  });

  test('loses to a catalog barcode', async () => {
    await startRegister({ products: [...PRODUCTS, buildProduct({ barcode: [PRICE_LABEL_CODE] })] });

    await register.dispatch(scanBarcode(PRICE_LABEL_CODE));

    expect(getLines()).toMatchObject([{ nameSnapshot: 'Tea' }]);
  });

  test.each([
    ['201234008423', 'Label 201234008423 has a wrong check digit'],
    ['2309999012994', 'No product for PLU 9999 on label 2309999012994'],
    ['2100401000000', 'The label of Yellow Onions has no price or weight'],
  ])('%s adds nothing', async (code, expectedMessage) => {
    await startRegister();

    await register.dispatch(scanBarcode(code));

    expect([listFailureMessages(), getLines()]).toEqual([[expectedMessage], []]);
  });

  test('adds nothing by a malformed pattern', async () => {
    await startRegister({ storeProfile: { labelPatterns: ['21IIIWWC'] } });

    await register.dispatch(scanBarcode(WEIGHT_LABEL_CODE));

    expect([listFailureMessages(), getLines()]).toEqual([
      ["The store's label pattern “21IIIWWC” is not valid"],
      [],
    ]);
  });
});

describe('a typed code', () => {
  test.each([
    ['04048', 'Limes'],
    ['412700112097', 'Canvas Tote Bag'],
    ['2300077012998', 'Rotisserie Chicken'],
  ])('%s adds %s', async (code, nameSnapshot) => {
    await startRegister();

    register.dispatch(enterTypedCode(code));

    expect(getLines()).toMatchObject([{ nameSnapshot }]);
  });

  test('that is mistyped is not listed in Not added', async () => {
    await startRegister();

    const result = register.dispatch(enterTypedCode('9999'));

    expect([result.ok, listFailureMessages()]).toEqual([false, []]);
  });
});

describe('a deposit', () => {
  test('is left out of a discount', async () => {
    await startRegister();
    addProductsByName(register, [WATER.name, WATER.name]);

    await register.dispatch(applyRule(TEN_PERCENT_RULE));

    expect(selectCartTotals(register.getState())).toMatchObject({
      discountTotal: 38,
      taxTotal: 28,
      total: 388,
    });
  });

  test('follows the quantity of its item', async () => {
    await startRegister();
    addProductsByName(register, [WATER.name]);

    register.dispatch(changeCartLineQty(getFirstLineId(register), 6));

    expect(getLines()).toMatchObject([{ qty: 6 }, { qty: 6, unitPrice: 10 }]);
  });

  test('is not counted as an item', async () => {
    await startRegister();

    addProductsByName(register, [WATER.name, WATER.name]);

    expect(selectItemCount(register.getState())).toBe(2);
  });

  test('is removed with its item', async () => {
    await startRegister();
    addProductsByName(register, [WATER.name]);

    register.dispatch(removeCartLine(getFirstLineId(register)));

    expect(getLines()).toEqual([]);
  });

  test('returns with Undo', async () => {
    await startRegister();
    addProductsByName(register, [WATER.name, WATER.name]);
    const originalLines = getLines();
    const removedLine = unwrapResult(register.dispatch(removeCartLine(getFirstLineId(register))));

    register.dispatch(restoreCartLine(removedLine));

    expect(getLines()).toEqual(originalLines);
  });

  test('that is missing from the catalog keeps its item out of the cart', async () => {
    await startRegister({ products: [WATER] });

    await register.dispatch(scanBarcode(WATER.barcode[0]));

    expect([listFailureMessages(), getLines()]).toEqual([
      ['The deposit for Mineral Water 1 L is missing from the catalog'],
      [],
    ]);
  });
});

describe('a cart with every kind of line', () => {
  beforeEach(async () => {
    await startRegister();
    weighBananas();
    await register.dispatch(scanBarcode(WEIGHT_LABEL_CODE));
    register.dispatch(sellProduct(getProductByName('Other deli').id));
    answerRequest(createOpenPriceEntry(450, { description: 'Soup' }));
    addProductsByName(register, [WATER.name, WATER.name, WINE]);
    register.dispatch(confirmAgeCheck({ age: 21, lines: [] }));
  });

  test('survives a restart', async () => {
    const relaunched = await relaunchRegister(register, {});

    expect(selectCartLines(relaunched.getState())).toEqual(getLines());
  });

  test('is summarized in Held Orders without its deposit', async () => {
    await holdOnServer(register, 'Deli');

    const summary = summarizeHeldCart(
      fromWireHeldCart(server.listHeldCarts()[0].cart),
      DEFAULT_LOCALE,
    );

    expect(summary).toMatchObject({
      lineNames: '2.34 lb Bananas, 2.750 kg Yellow Onions',
      unnamedLineCount: 3,
    });
  });

  test('is recalled on another register, paid by split and printed', async () => {
    await holdOnServer(register, 'Deli');
    const other = await setUpRegister(server);
    unwrapResult(await other.dispatch(recallHeldOrder(server.listHeldCarts()[0].cart)));
    other.dispatch(addTender(createCardTender(1_000)));

    await other.dispatch(submitSale(3_184, createCashTender(2_184)));

    const { rows } = buildReceipt({
      sale: server.listSales()[0],
      storeProfile: STORE_PROFILE,
      isCopy: false,
    });
    const firstIndex = rows.findIndex(row => row.kind === 'divider') + 1;
    expect(rows.slice(firstIndex, firstIndex + 12)).toMatchObject([
      { label: 'Bananas', value: '$1.61' },
      { text: '2.34 lb x $0.69/lb' },
      { label: 'Yellow Onions', value: '$4.13' },
      { text: '2.750 kg x $1.50/kg' },
      { label: 'Soup', value: '$4.50' },
      { label: 'Mineral Water 1 L', value: '$3.78' },
      { text: '2 x $1.89' },
      { label: '+ Bottle deposit', value: '$0.20' },
      { text: '2 x $0.10' },
      { label: 'Pinot Noir 750 ml', value: '$15.99' },
      { kind: 'divider' },
      { label: 'Subtotal (6 items)', value: '$30.21' },
    ]);
  });
});
