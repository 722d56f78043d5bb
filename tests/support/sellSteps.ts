import { screen } from '@testing-library/react-native';
import { getProductByName, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { addProductsByName } from './registerActions';
import { renderApp, type AppOptions, type RenderedApp } from './renderApp';
import { pressControl, typeText } from './userActions';

export const SEARCH_LABEL = 'Search name, SKU or barcode';
export const TOTE_BARCODE = TEN_DOLLAR_PRODUCT.barcode[0];

/** One product of each kind that Sell treats differently. */
const PRODUCTS = [
  'Birthday Card',
  'Canvas Tote Bag',
  'Crème Brûlée',
  'Free-Range Eggs, Dozen',
  'Pumpkin Pie',
  'Thank You Card',
  'Whole Milk 1 gal',
].map(getProductByName);

interface SellOptions extends AppOptions {
  /** Each name adds one unit to the cart, before `arrange` runs. */
  cart?: string[];
}

/** Renders the app with a small catalog, and resolves once Sell shows its tiles. */
export async function renderSell(options: SellOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    ...options,
    serverOptions: { products: PRODUCTS, ...options.serverOptions },
    arrange(register, testStore) {
      addProductsByName(register, options.cart ?? []);
      return options.arrange?.(register, testStore);
    },
  });
  await screen.findByLabelText(/^Birthday Card, \$/);
  return app;
}

export async function holdWithLabel(label: string): Promise<void> {
  await pressControl('Hold');
  await typeText(/^Label/, label);
  await pressControl('Hold order');
}

export function listLineQuantities(): string[] {
  return screen
    .getAllByRole('button', { name: /^Quantity of/ })
    .map(button => button.props.accessibilityLabel);
}
