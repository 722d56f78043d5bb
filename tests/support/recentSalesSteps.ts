import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { openMenuItem } from './userActions';

export function findSaleRow(saleNumber) {
  return screen.findByLabelText(new RegExp(`^Sale ${saleNumber},`));
}

/** The seeded sales are numbered from 1001, and were made on the register "Front counter". */
export async function renderSeededSales(saleCount, options = {}) {
  const app = await renderApp(options);
  app.server.seedSales(saleCount);
  await openMenuItem('Recent sales');
  await findSaleRow(1000 + saleCount);
  return app;
}
