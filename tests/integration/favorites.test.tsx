import { screen, waitFor } from '@testing-library/react-native';
import { buildProduct } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { SEARCH_LABEL } from '../support/sellSteps';
import { pressControl, typeText } from '../support/userActions';

const PRODUCTS = [
  buildProduct({ id: 'apple', name: 'Apple', price: 100, category: 'Produce' }),
  buildProduct({ id: 'bananas', name: 'Bananas', price: 69, unit: 'lb', category: 'Produce' }),
  buildProduct({ id: 'other', name: 'Other grocery', price: 0, isOpenPrice: true }),
  buildProduct({ id: 'pie', name: 'Pie', active: false }),
];

async function renderFavorites(favoriteProductIds: string[]): Promise<void> {
  await renderApp({ serverOptions: { products: PRODUCTS, storeProfile: { favoriteProductIds } } });
  await screen.findByRole('radio', { name: 'All' });
}

function listTileLabels(): string[] {
  return screen
    .queryAllByLabelText(/, (\$|Enter price)/)
    .map(tile => tile.props.accessibilityLabel);
}

test('a sale starts on the favorites that are for sale, once each and in the store’s order', async () => {
  await renderFavorites(['other', 'deleted', 'bananas', 'pie', 'other']);

  await waitFor(() =>
    expect(listTileLabels()).toEqual(['Other grocery, Enter price', 'Bananas, $0.69/lb']),
  );
});

test('a sale starts on All when no favorite is for sale', async () => {
  await renderFavorites(['deleted', 'pie']);

  expect(screen.getByRole('radio', { name: 'All', checked: true })).toBeOnTheScreen();
  expect(screen.queryByText('Favorites')).toBeNull();
});

test('the next sale returns to Favorites', async () => {
  await renderFavorites(['bananas']);
  await pressControl('All', 'radio');
  await pressControl(/^Apple,/);

  await pressControl('Hold');
  await pressControl('Hold order');

  expect(await screen.findByRole('radio', { name: 'Favorites', checked: true })).toBeOnTheScreen();
});

test('a search finds a product that is not a favorite', async () => {
  await renderFavorites(['bananas']);

  await typeText(SEARCH_LABEL, 'apple');

  await waitFor(() => expect(listTileLabels()).toEqual(['Apple, $1.00']));
});
