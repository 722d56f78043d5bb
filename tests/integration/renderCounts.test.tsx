import { screen } from '@testing-library/react-native';
import { renderSell, TOTE_BARCODE } from '../support/sellSteps';
import { scanBarcode } from '../support/userActions';
import { waitForHealthChecks } from '../support/waitForHealthChecks';

function listHostElements() {
  return screen.UNSAFE_root.findAll(element => typeof element.type === 'string');
}

/** Returns a function that lists the elements rendered since. A render gives them new props. */
function observeRenders() {
  const previousProps = new Set(listHostElements().map(element => element.props));
  return () => listHostElements().filter(element => !previousProps.has(element.props));
}

/** Resolves once launch has finished, so that the test's action is the only cause of renders. */
async function renderIdleTwoPanes() {
  const app = await renderSell({ device: 'tablet', cart: ['Whole Milk 1 gal', 'Canvas Tote Bag'] });
  await screen.findByLabelText('Connection: Online');
  await screen.findByLabelText('Printer ready');
  await waitForHealthChecks(app.server, 3);
  return app;
}

test('a scan re-renders its own line, its tile and the totals, and no other control', async () => {
  await renderIdleTwoPanes();
  const listRenderedElements = observeRenders();

  scanBarcode(TOTE_BARCODE);

  const labels = listRenderedElements().flatMap(
    ({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? [],
  );
  expect(labels).toEqual([
    'Canvas Tote Bag, $10.00, 2 in cart',
    'Decrease Canvas Tote Bag',
    'Quantity of Canvas Tote Bag, 2',
    'Increase Canvas Tote Bag',
    'Subtotal $24.29',
    'Tax $2.00',
    'Total $26.29',
    'Pay $26.29',
  ]);
});

test('a health check re-renders nothing', async () => {
  const { server } = await renderIdleTwoPanes();
  const listRenderedElements = observeRenders();

  await waitForHealthChecks(server, 2);

  expect(listRenderedElements().map(element => element.type)).toEqual([]);
});
