import { getProductByName } from '../../dev/fixtures';
import type { FakePrinter } from '../../dev/printer/fakePrinter';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { CartLine } from '../../src/domain/cart/cart';
import { createWeightEntry } from '../../src/domain/cart/lineEntries';
import { selectCartLines } from '../../src/store/selectors/cartSelectors';
import { approvalEnded, selectApprovalSubject } from '../../src/store/slices/approvalSlice';
import { addProduct, changeCartLineQty } from '../../src/store/thunks/cart/cartThunks';
import {
  changeLinePrice,
  undoPriceChange,
  type PriceChangeInput,
} from '../../src/store/thunks/cart/priceChangeThunks';
import {
  relaunchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import {
  addProductsByName,
  approveAsManager,
  getFirstLineId,
  payExactCash,
} from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const MILK = 'Whole Milk 1 gal';

let server: FakeServer;
let printer: FakePrinter;
let register: HeadlessRegister;

function changeFirstLine(unitPrice: number, scope: PriceChangeInput['scope'] = 'all') {
  return changeLinePrice({ lineId: getFirstLineId(register), unitPrice, reason: 'Damaged', scope });
}

function listLines(): CartLine[] {
  return selectCartLines(register.getState());
}

function listPrices(): string[] {
  return listLines().map(({ qty, unitPrice }) => `${qty} x ${unitPrice}`);
}

// The fixture's limit is 20%.
beforeEach(async () => {
  ({ server, printer } = await startTestStore());
  register = await setUpRegister(server);
});

describe('with 3 units at 4.29', () => {
  beforeEach(() => addProductsByName(register, [MILK, MILK, MILK]));

  test('one unit becomes its own line', async () => {
    await register.dispatch(changeFirstLine(343, 'one'));

    expect(listPrices()).toEqual(['2 x 429', '1 x 343']);
  });

  test('Undo merges the unit back', async () => {
    await register.dispatch(changeFirstLine(343, 'one'));

    register.dispatch(undoPriceChange(listLines()[1].id));

    expect(listPrices()).toEqual(['3 x 429']);
  });

  test('a later scan is charged the list price', async () => {
    await register.dispatch(changeFirstLine(343));

    addProductsByName(register, [MILK]);

    expect(listPrices()).toEqual(['3 x 343', '1 x 429']);
  });

  test('a second change is measured from the list price', async () => {
    await register.dispatch(changeFirstLine(343));

    register.dispatch(changeFirstLine(300));

    expect(selectApprovalSubject(register.getState())).toMatchObject({ listPrice: 429 });
  });

  test('a cancelled approval changes nothing', async () => {
    const change = register.dispatch(changeFirstLine(200, 'one'));

    register.dispatch(approvalEnded(null));

    expect(await change).toMatchObject({ error: { code: 'cancelled' } });
    expect(listPrices()).toEqual(['3 x 429']);
  });

  test('a unit that is scanned during the approval is not covered by it', async () => {
    const change = register.dispatch(approveAsManager(changeFirstLine(200)));

    addProductsByName(register, [MILK]);

    expect(await change).toMatchObject({ error: { code: 'cart_changed' } });
    expect(listPrices()).toEqual(['4 x 429']);
  });

  test('the quantity cannot be raised above the approved one', async () => {
    await register.dispatch(approveAsManager(changeFirstLine(200)));

    const result = register.dispatch(changeCartLineQty(getFirstLineId(register), 4));

    expect(result).toMatchObject({
      error: { message: 'A manager approved this price for 3 units. Scan to add more.' },
    });
    expect(listPrices()).toEqual(['3 x 200']);
  });

  test('an approved price sells after a restart and a lowered quantity, and both prices print', async () => {
    await register.dispatch(approveAsManager(changeFirstLine(200)));
    register = await relaunchRegister(register, {});
    register.dispatch(changeCartLineQty(getFirstLineId(register), 2));

    unwrapResult(await payExactCash(register));

    await waitUntil(() => printer.receipts.length > 0);
    expect(server.listSales()).toMatchObject([{ total: 400 }]);
    expect(printer.receipts[0].text).toContain('Was $4.29, now $2.00 (Damaged)');
  });

  test.each([
    [100_000_000, 'invalid_price'],
    [429, 'invalid_price'],
    [50_000_000, 'total_too_large'],
  ])('a price of %i fails with %s and changes nothing', async (unitPrice, code) => {
    const result = await register.dispatch(changeFirstLine(unitPrice));

    expect(result).toMatchObject({ error: { code } });
    expect(listPrices()).toEqual(['3 x 429']);
  });
});

test('a split unit takes its deposit along, at the full price', async () => {
  addProductsByName(register, ['Mineral Water 1 L', 'Mineral Water 1 L', 'Mineral Water 1 L']);

  await register.dispatch(changeFirstLine(170, 'one'));

  expect(listPrices()).toEqual(['2 x 189', '2 x 10', '1 x 170', '1 x 10']);
  expect(listLines()[3].details).toEqual({ depositForLineId: listLines()[2].id });
});

test('the price of a deposit cannot be changed', async () => {
  addProductsByName(register, ['Mineral Water 1 L']);
  const lineId = listLines()[1].id;

  const result = await register.dispatch(
    changeLinePrice({ lineId, unitPrice: 9, reason: 'Other', scope: 'all' }),
  );

  expect(result).toMatchObject({ error: { code: 'invalid_price' } });
});

test('a weighed line keeps its weight', async () => {
  const weight = { thousandths: 2_340, unit: 'lb', pricePerUnit: 69 } as const;
  register.dispatch(
    addProduct(getProductByName('Bananas').id, unwrapResult(createWeightEntry(weight))),
  );

  await register.dispatch(changeFirstLine(150));

  expect(listLines()).toMatchObject([
    { unitPrice: 150, details: { weight, priceChange: { listPrice: 161 } } },
  ]);
});
