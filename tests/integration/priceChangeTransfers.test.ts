import { MANAGER_ONLY_RULE, STORE_PROFILE } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { createReturnDraft } from '../../src/domain/refund/refundDraft';
import { selectCartLines, selectCartTotals } from '../../src/store/selectors/cartSelectors';
import { selectReturnLines } from '../../src/store/selectors/refundSelectors';
import { selectCartMessages } from '../../src/store/slices/cartFeedbackSlice';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { startCartFromRefund } from '../../src/store/thunks/refund/recordedRefundThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { changeFirstPrice } from '../support/lineSteps';
import { refundFirstSale } from '../support/refundSteps';
import {
  addTenDollarProduct,
  approveAsManager,
  holdOnServer,
  payExactCash,
  recallServerOrder,
} from '../support/registerActions';
import { startTestStore } from '../support/testStore';

const UNDONE_MESSAGE = 'The price change of Canvas Tote Bag needs a manager and was undone.';

let server: FakeServer;
let register: HeadlessRegister;

async function sellRefundAndRingAgain(): Promise<void> {
  unwrapResult(await payExactCash(register));
  unwrapResult(await refundFirstSale(register));
  unwrapResult(await register.dispatch(startCartFromRefund()));
}

// The fixture's limit is 20%.
beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server);
  addTenDollarProduct(register);
});

test('a return without a receipt pays the catalog price for a line with a raised price', async () => {
  await changeFirstPrice(register, 9_000);

  const draft = createReturnDraft(selectReturnLines(register.getState()), STORE_PROFILE);

  expect(draft.content.cash).toBe(1_100);
});

test('an approved price sells after a recall on another register', async () => {
  await changeFirstPrice(register, 500);
  await holdOnServer(register, 'Table 4');
  const second = await setUpRegister(server);
  await recallServerOrder(second, server, 0);

  unwrapResult(await payExactCash(second));

  expect(server.listSales()).toMatchObject([{ total: 550 }]);
});

test('a changed copy, which no approval covers, sells at the list price', async () => {
  await changeFirstPrice(register, 500);
  await holdOnServer(register, 'Table 4');
  await recallServerOrder(register, server, 0);
  server.closeRegisterSession();
  const second = await setUpRegister(server);
  await recallServerOrder(second, server, 0);
  await holdOnServer(register, 'Table 4');
  await recallServerOrder(second, server, 1);

  unwrapResult(await payExactCash(second));

  expect(server.listSales()).toMatchObject([{ total: 1_100 }]);
});

test('a reduction beyond a newly lowered limit is undone with a message', async () => {
  await changeFirstPrice(register, 800);

  server.updateStoreProfile({ priceChangeLimitPercent: 10 });
  await register.dispatch(syncCatalog());

  expect(selectCartLines(register.getState())).toMatchObject([{ unitPrice: 1_000 }]);
  expect(selectCartMessages(register.getState())).toEqual([UNDONE_MESSAGE]);
});

describe('ringing the items again', () => {
  test('keeps a price change that needs no manager', async () => {
    await changeFirstPrice(register, 800);

    await sellRefundAndRingAgain();

    expect(selectCartTotals(register.getState()).total).toBe(880);
  });

  test('undoes an approved price with a message', async () => {
    await changeFirstPrice(register, 500);

    await sellRefundAndRingAgain();

    expect(selectCartTotals(register.getState()).total).toBe(1_100);
    expect(selectCartMessages(register.getState())).toEqual([UNDONE_MESSAGE]);
  });

  test('removes a manager-only discount with a message', async () => {
    unwrapResult(await register.dispatch(approveAsManager(applyRule(MANAGER_ONLY_RULE))));

    await sellRefundAndRingAgain();

    expect(selectCartMessages(register.getState())).toEqual([
      'Staff 25% now needs a manager and was removed.',
    ]);
  });
});
