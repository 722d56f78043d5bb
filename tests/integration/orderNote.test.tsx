import { screen } from '@testing-library/react-native';
import { saveOrderNote } from '../../src/store/thunks/cart/noteThunks';
import { setUpRegister, type HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct, holdOnServer, payExactCash } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { startTestStore } from '../support/testStore';
import { pressControl, typeText } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function holdOrderWithNote(register: HeadlessRegister): Promise<void> {
  addTenDollarProduct(register);
  register.dispatch(saveOrderNote('Gift wrap'));
  await holdOnServer(register, 'Maya');
}

test('a typed note is shown in the cart, without its extra spaces', async () => {
  await renderApp({ device: 'tablet', arrange: addTenDollarProduct });
  await pressControl('Note');

  await typeText('Note', '  Gift   wrap ');
  await pressControl('Save note');

  expect(await screen.findByRole('button', { name: 'Note: Gift wrap' })).toBeOnTheScreen();
});

test('a blank note is not sent with the sale', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  addTenDollarProduct(register);
  register.dispatch(saveOrderNote('Gift wrap'));

  register.dispatch(saveOrderNote(' '));
  await payExactCash(register);

  expect(server.listSaleRecords()[0].request).not.toHaveProperty('note');
});

test('a slip has the order and its note, and says that it is not a receipt', async () => {
  const { printer } = await renderApp({ arrange: holdOrderWithNote });
  await pressControl(/^Held Orders/);

  await pressControl('Print slip for Maya');

  await screen.findByText('Slip printed');
  await waitUntil(() => printer.receipts.length > 0);
  const { text } = printer.receipts[0];
  expect(text).toContain('NOT A RECEIPT');
  expect(text).toMatch(/Canvas Tote Bag +\$10\.00\s+Note: Gift wrap/);
  expect(text).toMatch(/Estimated total +\$11\.00/);
  expect(text).not.toContain('[barcode');
  expect(printer.drawerPulseCount).toBe(0);
});

test('a slip that does not print says why', async () => {
  const { printer } = await renderApp({ arrange: holdOrderWithNote });
  printer.setFault('paper_out', true);
  await pressControl(/^Held Orders/);

  await pressControl('Print slip for Maya');

  expect(
    await screen.findByText(/^Slip not printed\. The printer is out of paper/),
  ).toBeOnTheScreen();
});
