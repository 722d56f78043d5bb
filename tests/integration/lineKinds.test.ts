import { getProductByName, STORE_PROFILE } from '../../dev/fixtures';
import { WEIGHT_LABEL_CODE } from '../../dev/sampleBarcodes';
import type { FakeServer } from '../../dev/server/fakeServer';
import { fromWireHeldCart } from '../../src/api/mappers';
import { summarizeHeldCart } from '../../src/components/heldOrders/heldCartSummary';
import { createOpenPriceEntry } from '../../src/domain/cart/lineEntries';
import { createCardTender, createCashTender } from '../../src/domain/payment/tender';
import { buildReceipt } from '../../src/domain/receipt/receipt';
import { confirmAgeCheck } from '../../src/store/thunks/cart/ageCheckThunks';
import { sellProduct } from '../../src/store/thunks/cart/cartThunks';
import { submitSale } from '../../src/store/thunks/sale/saleThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { DEFAULT_LOCALE } from '../../src/utils/locale';
import {
  relaunchRegister,
  setUpRegister,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { answerLineEntry, getLines, weighBananas } from '../support/lineSteps';
import { addProductsByName, holdOnServer, recallServerOrder } from '../support/registerActions';
import { startRegister } from '../support/startRegister';

let server: FakeServer;
let register: HeadlessRegister;

describe('a cart with every kind of line', () => {
  beforeEach(async () => {
    ({ server, register } = await startRegister());
    weighBananas(register);
    await register.dispatch(scanBarcode(WEIGHT_LABEL_CODE));
    register.dispatch(sellProduct(getProductByName('Other deli').id));
    answerLineEntry(register, createOpenPriceEntry(450, { description: 'Soup' }));
    addProductsByName(register, ['Mineral Water 1 L', 'Mineral Water 1 L', 'Pinot Noir 750 ml']);
    register.dispatch(confirmAgeCheck({ age: 21, lines: [] }));
  });

  test('survives a restart', async () => {
    const relaunched = await relaunchRegister(register, {});

    expect(getLines(relaunched)).toEqual(getLines(register));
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
    await recallServerOrder(other, server);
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
