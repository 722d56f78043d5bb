import type { FakeServer } from '../../dev/server/fakeServer';
import type { AgeCheck } from '../../src/domain/cart/ageCheck';
import { selectCartLines } from '../../src/store/selectors/cartSelectors';
import { selectAgeCheck, selectLatestBirthDate } from '../../src/store/selectors/lineSelectors';
import { selectServerTime } from '../../src/store/slices/connectionSlice';
import { confirmAgeCheck, declineAgeCheck } from '../../src/store/thunks/cart/ageCheckThunks';
import { removeCartLine } from '../../src/store/thunks/cart/cartThunks';
import { setUpRegister, type HeadlessRegister } from '../support/headlessRegister';
import { addProductsByName, getFirstLineId, payExactCash } from '../support/registerActions';
import { setUpProxiedRegister } from '../support/serverProxy';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const WINE = 'Pinot Noir 750 ml';
const LIGHTER = 'Utility Lighter';

let server: FakeServer;
let register: HeadlessRegister;

function requireAgeCheck(): AgeCheck {
  const check = selectAgeCheck(register.getState());
  if (check === null) {
    throw new Error('expected an age check, received null');
  }
  return check;
}

describe('an age check', () => {
  beforeEach(async () => {
    ({ server } = await startTestStore());
    register = await setUpRegister(server);
  });

  test('blocks the sale until it is answered', async () => {
    addProductsByName(register, [WINE]);

    expect(await payExactCash(register)).toMatchObject({ error: { code: 'age_check_required' } });
  });

  test('is asked once for the highest age, which the sale records', async () => {
    addProductsByName(register, [LIGHTER, WINE]);
    register.dispatch(confirmAgeCheck(requireAgeCheck()));
    addProductsByName(register, [WINE, LIGHTER]);

    await payExactCash(register);

    expect(server.listSales()).toMatchObject([{ checkedAge: 21 }]);
  });

  test('is asked again for a higher age', async () => {
    addProductsByName(register, [LIGHTER]);
    register.dispatch(confirmAgeCheck(requireAgeCheck()));

    addProductsByName(register, [WINE]);

    expect(requireAgeCheck().age).toBe(21);
  });

  test('asks for the lower age once the higher is declined', async () => {
    addProductsByName(register, [LIGHTER, WINE]);

    register.dispatch(declineAgeCheck(requireAgeCheck()));

    expect(requireAgeCheck()).toMatchObject({
      age: 18,
      lines: selectCartLines(register.getState()),
    });
  });

  test('is asked again after the cart was emptied', async () => {
    addProductsByName(register, [WINE]);
    register.dispatch(confirmAgeCheck(requireAgeCheck()));
    register.dispatch(removeCartLine(getFirstLineId(register)));

    addProductsByName(register, [WINE]);

    expect(requireAgeCheck().age).toBe(21);
  });
});

test("the latest birth date follows the server's clock", async () => {
  const { proxy, register: proxied } = await setUpProxiedRegister();
  const serverTime = new Date(2020, 5, 15, 12).toISOString();

  proxy.rewriteBody('GET /health', (body: object) => ({ ...body, serverTime }));
  await waitUntil(() => selectServerTime(proxied.getState()) === serverTime);

  expect(selectLatestBirthDate(proxied.getState(), 21)).toBe('1999-06-15');
});
