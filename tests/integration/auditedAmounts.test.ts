import { getProductByName, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { acceptPrice } from '../../src/domain/cart/cartLines';
import { createWeightEntry } from '../../src/domain/cart/lineEntries';
import { selectCartLines } from '../../src/store/selectors/cartSelectors';
import { addProduct, answerPriceUpdates } from '../../src/store/thunks/cart/cartThunks';
import { changeLineWeight } from '../../src/store/thunks/cart/lineEntryThunks';
import { undoPriceChange } from '../../src/store/thunks/cart/priceChangeThunks';
import { sendEvents } from '../support/auditSteps';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { changeFirstPrice } from '../support/lineSteps';
import { addTenDollarProduct, getFirstLineId } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

const WEIGHT = { thousandths: 10_000, unit: 'lb', pricePerUnit: 69 } as const;

let server: FakeServer;
let register: HeadlessRegister;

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

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'amount_reduced', amount: 621, description: 'Bananas' },
    ]);
  });

  test('records nothing for a higher weight', async () => {
    register.dispatch(
      changeLineWeight(getFirstLineId(register), { ...WEIGHT, thousandths: 11_000 }),
    );

    expect(await sendEvents(register, server)).toEqual([]);
  });
});

describe('a line of 10.00', () => {
  beforeEach(() => addTenDollarProduct(register));

  test('records a raised price that is undone', async () => {
    await changeFirstPrice(register, 2_500);

    register.dispatch(undoPriceChange(getFirstLineId(register)));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'amount_reduced', amount: 1_500 },
    ]);
  });

  test('records nothing for reductions, which the sale stores', async () => {
    await changeFirstPrice(register, 900);

    await changeFirstPrice(register, 800);

    expect(await sendEvents(register, server)).toEqual([]);
  });

  test('records nothing for an update to a lower catalog price', async () => {
    const [line] = selectCartLines(register.getState());
    const product = { ...TEN_DOLLAR_PRODUCT, price: 800 };

    register.dispatch(answerPriceUpdates([{ line, product }], acceptPrice));

    expect(await sendEvents(register, server)).toEqual([]);
  });
});
