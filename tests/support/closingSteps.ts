import { screen } from '@testing-library/react-native';
import { renderApp, type AppOptions, type RenderedApp } from './renderApp';
import { openMenuItem, press, pressDigits } from './userActions';

/** The register has a float of 100.00. */
export async function renderCloseRegister(options: AppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openMenuItem('Close register');
  return app;
}

export async function submitCount(digits: string): Promise<void> {
  await pressDigits(digits);
  await press('Continue');
  await screen.findByText('Difference');
}

export async function confirmClose(): Promise<void> {
  await press('Close register');
  await screen.findByText('Enter your PIN');
}
