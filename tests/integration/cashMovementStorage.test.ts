import { selectPendingMovement } from '../../src/store/slices/registerSlice';
import { submitCashMovement } from '../../src/store/thunks/register/cashMovementThunks';
import { launchRegister, setUpRegister } from '../support/headlessRegister';
import { addTenDollarProduct } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

test('a cash movement reported as not saved is not pending after a kill', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  register.adapters.storage.failWrites('persist:carts');
  addTenDollarProduct(register);

  const result = await register.dispatch(
    submitCashMovement({ type: 'cash_in', amount: 500, reason: 'Change' }),
  );
  register.kill();
  const { getState } = await launchRegister({ adapters: register.adapters });

  expect(result).toMatchObject({ ok: false, error: { code: 'storage_failed' } });
  expect(selectPendingMovement(getState())).toBeNull();
});
