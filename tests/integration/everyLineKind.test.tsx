import { screen } from '@testing-library/react-native';
import { getProductByName, MANAGER } from '../../dev/fixtures';
import { PRICE_LABEL_CODE, WEIGHT_LABEL_CODE } from '../../dev/sampleBarcodes';
import type { FakeServer } from '../../dev/server/fakeServer';
import { getLineTitle } from '../../src/domain/cart/describeLine';
import { createOpenPriceEntry, createWeightEntry } from '../../src/domain/cart/lineEntries';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import { confirmAgeCheck } from '../../src/store/thunks/cart/ageCheckThunks';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { saveOrderNote } from '../../src/store/thunks/cart/noteThunks';
import { changeLinePrice } from '../../src/store/thunks/cart/priceChangeThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addProductsByName, approveAsManager, getFirstLineId } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { openMenuItem, pressControl, pressDigits } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** Each line's title, quantity and unit price in cents, and its printed amount. */
const EXPECTED_LINES = [
  ['Whole Milk 1 gal', 1, 214, '$2.14'],
  ['Sourdough Loaf', 1, 650, '$6.50'],
  ['Pinot Noir 750 ml', 1, 1_599, '$15.99'],
  ['Mineral Water 1 L', 2, 189, '$3.78'],
  ['Bottle deposit', 2, 10, '$0.20'],
  ['Bananas', 1, 161, '$1.61'],
  ['Candle', 1, 500, '$5.00'],
  ['Smoked Turkey', 1, 842, '$8.42'],
  ['Yellow Onions', 1, 413, '$4.13'],
] as const;

const PRODUCTS = EXPECTED_LINES.map(([title]) =>
  getProductByName(title === 'Candle' ? 'Other grocery' : title),
);

async function addEveryLineKind(register: HeadlessRegister): Promise<void> {
  const { dispatch } = register;
  const weight = { thousandths: 2_340, unit: 'lb', pricePerUnit: 69 } as const;
  addProductsByName(register, [
    'Whole Milk 1 gal',
    'Sourdough Loaf',
    'Pinot Noir 750 ml',
    'Mineral Water 1 L',
    'Mineral Water 1 L',
  ]);
  dispatch(addProduct(getProductByName('Bananas').id, unwrapResult(createWeightEntry(weight))));
  dispatch(
    addProduct(
      getProductByName('Other grocery').id,
      unwrapResult(createOpenPriceEntry(500, { description: 'Candle' })),
    ),
  );
  await dispatch(scanBarcode(PRICE_LABEL_CODE));
  await dispatch(scanBarcode(WEIGHT_LABEL_CODE));
  const lineId = getFirstLineId(register);
  await dispatch(
    approveAsManager(changeLinePrice({ lineId, unitPrice: 214, reason: 'Damaged', scope: 'all' })),
  );
  dispatch(confirmAgeCheck({ age: 21, lines: [] }));
  dispatch(saveOrderNote('Pickup at 5'));
}

/** Another register holds the cart while the server is down, restarts, and uploads it. */
async function holdOffline(server: FakeServer): Promise<void> {
  const register = await setUpRegister(server);
  await addEveryLineKind(register);
  await server.stop();
  await waitUntil(() => register.getState().connection.missedCheckCount > 0);
  register.dispatch(offlineTimerElapsed());
  unwrapResult(await register.dispatch(holdCart('Maya')));
  await register.quit();
  await server.start();
  await launchRegister({ adapters: register.adapters });
  await waitUntil(() => server.listHeldCarts().length > 0);
}

test('a cart with every kind of line is held offline, recalled on another register, paid by split, and shows the same figures on screen, on paper, on the server and in the shift report', async () => {
  const { server, printer } = await renderApp({
    device: 'tablet',
    login: MANAGER,
    serverOptions: { products: PRODUCTS },
    arrange: (_register, testStore) => holdOffline(testStore.server),
  });

  await pressControl(/^Held Orders/);
  await pressControl('Recall Maya, $49.81');
  await screen.findByRole('button', { name: 'Note: Pickup at 5' });
  // A cart row includes its deposit: 3.78 + 0.20.
  for (const amount of ['$2.14', '$6.50', '$15.99', '$3.98', '$1.61', '$5.00', '$8.42', '$4.13']) {
    expect((await screen.findAllByText(amount)).length).toBeGreaterThan(0);
  }
  expect(screen.getByLabelText('Subtotal $47.77')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax $2.04')).toBeOnTheScreen();

  await pressControl('Pay $49.81');
  await pressControl('Split', 'checkbox');
  await pressControl('Card', 'radio');
  await pressDigits('2000');
  await pressControl('Add $20.00 card payment');
  await pressDigits('3000');
  await pressControl('Confirm payment');
  expect(await screen.findByLabelText('Change due $0.19')).toBeOnTheScreen();

  await waitUntil(() => printer.receipts.length > 0);
  const paper = printer.receipts[0].text.replace(/ +/g, ' ');
  for (const text of [
    ...EXPECTED_LINES.map(([title, , , amount]) => `${title} ${amount}`),
    'Was $4.29, now $2.14 (Damaged)',
    'Note: Pickup at 5',
    'Subtotal (9 items) $47.77',
    'Tax 8.25% $2.04',
    'TOTAL $49.81',
    'Card $20.00',
    'Change $0.19',
  ]) {
    expect(paper).toContain(text);
  }

  const [sale] = server.listSales();
  expect(sale.lines.map(line => [getLineTitle(line), line.qty, line.unitPrice])).toEqual(
    EXPECTED_LINES.map(line => line.slice(0, 3)),
  );
  expect(sale).toMatchObject({
    subtotal: 4_777,
    taxTotal: 204,
    total: 4_981,
    note: 'Pickup at 5',
    checkedAge: 21,
    tenders: [
      { method: 'card', amount: 2_000 },
      { method: 'cash', amount: 2_981 },
    ],
  });

  await pressControl('New sale');
  await openMenuItem('Shift report');
  for (const label of [
    'Gross sales $47.77',
    'Tax 8.25% $2.04',
    'Total sales $49.81',
    'Card $20.00',
    'Cash sales $29.81',
    'Expected cash $129.81',
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});
