import { getProductByName, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { AuditEvent } from '../../src/domain/audit/auditEvent';
import { acceptPrice } from '../../src/domain/cart/cartLines';
import { createWeightEntry } from '../../src/domain/cart/lineEntries';
import { selectCartLines } from '../../src/store/selectors/cartSelectors';
import { flushAuditEvents } from '../../src/store/thunks/register/auditThunks';
import { addProduct, answerPriceUpdates } from '../../src/store/thunks/cart/cartThunks';
import { changeLineWeight } from '../../src/store/thunks/cart/lineEntryThunks';
import { changeLinePrice, undoPriceChange } from '../../src/store/thunks/cart/priceChangeThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct, getFirstLineId } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

const WEIGHT = { thousandths: 10_000, unit: 'lb', pricePerUnit: 69 } as const;

let server: FakeServer;
let register: HeadlessRegister;

/** Every shift starts with the count of its float, which is left out. */
async function sendEvents(): Promise<AuditEvent[]> {
  unwrapResult(await register.dispatch(flushAuditEvents()));
  return server.listAuditEvents().filter(({ type }) => type !== 'float_counted');
}

async function changeFirstPrice(unitPrice: number): Promise<void> {
  const input = { lineId: getFirstLineId(register), unitPrice, reason: 'Other' };
  unwrapResult(await register.dispatch(changeLinePrice({ ...input, scope: 'all' })));
}

beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server);
});

describe('a weighed line of 6.90', () => {
  beforeEach(() => {
    const entry = unwrapResult(createWeightEntry(WEIGHT));
    unwrapResult(register.dispatch(addProduct(getProductByName('Bananas').id, entry)));
  });

  test('records the difference to a lower weight', async () => {
    register.dispatch(
      changeLineWeight(getFirstLineId(register), { ...WEIGHT, thousandths: 1_000 }),
    );

    expect(await sendEvents()).toMatchObject([
      { type: 'amount_reduced', amount: 621, description: 'Bananas' },
    ]);
  });

  test('records nothing for a higher weight', async () => {
    register.dispatch(
      changeLineWeight(getFirstLineId(register), { ...WEIGHT, thousandths: 11_000 }),
    );

    expect(await sendEvents()).toEqual([]);
  });
});

describe('a line of 10.00', () => {
  beforeEach(() => addTenDollarProduct(register));

  test('records a raised price that is undone', async () => {
    await changeFirstPrice(2_500);

    register.dispatch(undoPriceChange(getFirstLineId(register)));

    expect(await sendEvents()).toMatchObject([{ type: 'amount_reduced', amount: 1_500 }]);
  });

  test('records nothing for reductions, which the sale stores', async () => {
    await changeFirstPrice(900);

    await changeFirstPrice(800);

    expect(await sendEvents()).toEqual([]);
  });

  test('records nothing for an update to a lower catalog price', async () => {
    const [line] = selectCartLines(register.getState());
    const product = { ...TEN_DOLLAR_PRODUCT, price: 800 };

    register.dispatch(answerPriceUpdates([{ line, product }], acceptPrice));

    expect(await sendEvents()).toEqual([]);
  });
});
