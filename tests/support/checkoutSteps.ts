import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { addDiscountedOrder } from './registerActions';
import { renderApp, type AppOptions, type RenderedApp } from './renderApp';
import { addCleanup } from './testStore';
import { pressControl } from './userActions';

/** Renders the app with the 19.80 order of `addDiscountedOrder`. `arrange` runs after that. */
export function renderWithOrder({ arrange, ...options }: AppOptions = {}): Promise<RenderedApp> {
  return renderApp({
    ...options,
    async arrange(register, testStore) {
      await addDiscountedOrder(register);
      await arrange?.(register, testStore);
    },
  });
}

export async function openPayment(): Promise<void> {
  await pressControl(/^(Pay \$|Finish sale)/);
  await screen.findByLabelText('Confirm payment');
}

/** Like `renderWithOrder`, then presses Pay. */
export async function renderPayment(options?: AppOptions): Promise<RenderedApp> {
  const app = await renderWithOrder(options);
  await openPayment();
  return app;
}

/** Call before rendering. Returns a function that presses Android's Back button. */
export function observeHardwareBack(): () => void {
  const spy = jest.spyOn(BackHandler, 'addEventListener');
  addCleanup(() => spy.mockRestore());
  return () => spy.mock.calls.findLast(([, handler]) => handler());
}

export function getConfirmButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: 'Confirm payment' });
}
