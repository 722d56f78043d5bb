import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { renderApp, type AppOptions, type RenderedApp } from './renderApp';
import { approveWithPin, openMenuItem, pressControl, pressDigits, typeText } from './userActions';

/** The register has a float of 100.00. */
export async function renderCloseRegister(options: AppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openMenuItem('Close register');
  return app;
}

export async function submitCount(digits: string): Promise<void> {
  await pressDigits(digits);
  await pressControl('Continue');
  await screen.findByText('Difference');
}

export async function confirmClose(): Promise<void> {
  await pressControl('Close register');
  await screen.findByText('Enter your PIN');
}

/** Closes a count that is beyond the store's limit. */
export async function closeWithNote(note: string): Promise<void> {
  await pressControl('Close register');
  await typeText('Note', note);
  await pressControl('Continue');
  await approveWithPin(MANAGER.pin);
  await screen.findByText('Enter your PIN');
}
