import { CASHIER, MANAGER } from '../../dev/fixtures';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { setUpRegister } from '../support/headlessRegister';
import { startTestStore } from '../support/testStore';

test("a cashier's own PIN does not erase wrong tries", async () => {
  const register = await setUpRegister((await startTestStore()).server);
  for (const pin of ['0000', '0001', '0002', '0003', CASHIER.pin, '0004']) {
    await register.dispatch(signIn({ pin }));
  }

  const result = await register.dispatch(signIn({ pin: MANAGER.pin }));

  expect(result).toMatchObject({ error: { code: 'too_many_attempts' } });
});
