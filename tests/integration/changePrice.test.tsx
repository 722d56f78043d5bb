import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { goOffline } from '../support/goOffline';
import type { RenderedApp } from '../support/renderApp';
import { renderSell } from '../support/sellSteps';
import { approveWithPin, pressControl, pressDigits } from '../support/userActions';

const MILK = 'Whole Milk 1 gal';

async function renderChangePrice(): Promise<RenderedApp> {
  const app = await renderSell({ device: 'tablet', cart: [MILK, MILK] });
  await pressControl(/\$4\.29 each/);
  return app;
}

async function submitChange(reduction: string): Promise<void> {
  await pressControl(reduction, 'radio');
  await pressControl('Damaged', 'radio');
  await pressControl(/^Change price/);
}

test('20% off one unit shows both prices and the reason in the cart', async () => {
  await renderChangePrice();

  await submitChange('20% off');

  expect(await screen.findByRole('button', { name: 'Pay $7.72' })).toBeOnTheScreen();
  expect(screen.getByText('$4.29 $3.43 each')).toBeOnTheScreen();
  expect(screen.getByText('Damaged')).toBeOnTheScreen();
});

test('a reduction beyond the limit asks a manager about the price and the quantity', async () => {
  await renderChangePrice();
  await pressControl('All 2', 'radio');

  await submitChange('50% off');
  await screen.findByText(/2 × Whole Milk 1 gal at \$2\.14 instead of \$4\.29/);
  await approveWithPin(MANAGER.pin);

  expect(await screen.findByRole('button', { name: 'Pay $4.28' })).toBeOnTheScreen();
});

test('offline, a reduction beyond the limit says that it needs the server', async () => {
  const { server } = await renderChangePrice();
  await goOffline(server);

  await submitChange('50% off');

  expect(await screen.findByText(/^This needs the store server/)).toBeOnTheScreen();
});

test('Undo restores the list price', async () => {
  await renderChangePrice();
  await submitChange('20% off');
  await pressControl(/\$3\.43 each/);

  await pressControl('Undo price change');

  expect(await screen.findByRole('button', { name: 'Pay $8.58' })).toBeOnTheScreen();
});

test('a digit that exceeds the largest price gets a message and is not taken', async () => {
  await renderChangePrice();

  await pressDigits('123456789');

  expect(await screen.findByText('The most is $999,999.99.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New price $123,456.78')).toBeOnTheScreen();
});

test('without the features, a line is not a button and there is no Note', async () => {
  await renderSell({
    device: 'tablet',
    cart: [MILK],
    serverOptions: { storeProfile: { features: [] } },
  });

  await screen.findByText('$4.29 each');

  expect(screen.queryByRole('button', { name: /\$4\.29 each/ })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Note' })).toBeNull();
});
