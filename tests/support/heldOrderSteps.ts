import { addProductsByName, addTenDollarProduct, holdOnServer } from './registerActions';
import { renderApp } from './renderApp';
import { pressControl } from './userActions';

/** They total 12.38. */
const TABLE_4_PRODUCT_NAMES = ['Sourdough Loaf', 'Hass Avocado', 'Whole Milk 1 gal'];

export async function holdTable4(register) {
  addProductsByName(register, TABLE_4_PRODUCT_NAMES);
  await holdOnServer(register, 'Table 4');
}

/** Opens Held Orders with "Table 4" on the server and a current cart of 11.00. */
export async function openHeldOrders(options = {}) {
  const app = await renderApp({
    ...options,
    async arrange(register, testStore) {
      await holdTable4(register);
      addTenDollarProduct(register);
      await options.arrange?.(register, testStore);
    },
  });
  await pressControl(/^Held Orders/);
  return app;
}
