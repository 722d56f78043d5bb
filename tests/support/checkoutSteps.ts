import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { TEN_DOLLAR_PRODUCT, TEN_PERCENT_RULE } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { addProduct } from '../../src/store/thunks/cartThunks';
import { applyRule } from '../../src/store/thunks/ruleThunks';
import { unwrapResult } from './headlessRegister';
import { renderApp, type AppOptions, type RenderedApp } from './renderApp';
import { addCleanup } from './testStore';
import { press } from './userActions';

/** Renders the app with a cart of 19.80: 2 × 10.00, 10% off, 10% tax. `arrange` runs after that. */
export function renderWithOrder({ arrange, ...options }: AppOptions = {}): Promise<RenderedApp> {
  return renderApp({
    ...options,
    async arrange(register, testStore) {
      unwrapResult(register.dispatch(addProduct(TEN_DOLLAR_PRODUCT.id)));
      unwrapResult(register.dispatch(addProduct(TEN_DOLLAR_PRODUCT.id)));
      unwrapResult(await register.dispatch(applyRule(TEN_PERCENT_RULE)));
      await arrange?.(register, testStore);
    },
  });
}

export async function openPayment(): Promise<void> {
  await press(/^Pay \$/);
  await screen.findByLabelText('Confirm payment');
}

/** Like `renderWithOrder`, then presses Pay. */
export async function renderPayment(options?: AppOptions): Promise<RenderedApp> {
  const app = await renderWithOrder(options);
  await openPayment();
  return app;
}

/** Makes every sale request end without a response, until `server.clearFaults()`. */
export function dropSales(server: FakeServer, type: 'drop_request' | 'drop_response'): void {
  server.addFault({ method: 'POST', path: '/sales', fault: { type }, count: Infinity });
}

/** Call before rendering. Returns a function that presses Android's Back button. */
export function observeHardwareBack(): () => void {
  const spy = jest.spyOn(BackHandler, 'addEventListener');
  addCleanup(() => spy.mockRestore());
  return () => spy.mock.calls.findLast(([, handler]) => handler());
}
