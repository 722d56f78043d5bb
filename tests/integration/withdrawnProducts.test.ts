import { getProductByName, PRODUCTS, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { selectLineWarning } from '../../src/components/cart/getLineWarning';
import { selectWithdrawnLine } from '../../src/store/selectors/lineSelectors';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

let server: FakeServer;
let register: HeadlessRegister;

beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server);
  addTenDollarProduct(register);
});

test('a line is withdrawn when its product is deactivated', async () => {
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { active: false });

  await register.dispatch(syncCatalog());

  expect(selectWithdrawnLine(register.getState())?.productId).toBe(TEN_DOLLAR_PRODUCT.id);
});

test('the line of a deleted product has a warning in the cart', async () => {
  server.deleteProduct(TEN_DOLLAR_PRODUCT.id);

  await register.dispatch(syncCatalog());

  const [line] = selectCart(register.getState()).lines;
  expect(selectLineWarning(register.getState(), line)).toBe('No longer for sale');
});

test('a deposit is not withdrawn, although its product is inactive', async () => {
  const deposit = getProductByName('Bottle deposit');
  const drink = PRODUCTS.find(product => product.depositProductId === deposit.id);
  unwrapResult(register.dispatch(addProduct(drink.id)));
  server.updateProduct(deposit.id, { active: false });

  await register.dispatch(syncCatalog());

  expect(selectWithdrawnLine(register.getState())).toBeUndefined();
});
