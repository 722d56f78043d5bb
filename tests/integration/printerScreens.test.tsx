import { screen, waitFor } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { selectPrinterSettings } from '../../src/store/selectors/printerSelectors';
import { savePrinterSettings } from '../../src/store/thunks/printing/printerSettingsThunks';
import { renderPayment } from '../support/checkoutSteps';
import { renderCloseRegister } from '../support/closingSteps';
import { disableTcp } from '../support/headlessRegister';
import { renderApp } from '../support/renderApp';
import { startTestStore } from '../support/testStore';
import { pressControl, typeText } from '../support/userActions';

/** The poll is what notices that a faulty printer has recovered. */
const FAST_POLL = { config: { catalogPollIntervalMs: 200 } };

async function renderSettings(options = {}) {
  const app = await renderApp({ stage: 'signed_in', login: MANAGER, ...options });
  await pressControl('Settings');
  await screen.findByText('Receipt printer');
  return app;
}

describe('Receipt Done', () => {
  test('says that the drawer may not have opened when nothing confirms the pulse', async () => {
    const { printer } = await renderPayment();
    printer.setFault('ignores_completion', true);
    printer.setFault('resets_mid_job', true);

    await pressControl('Confirm payment');

    expect(await screen.findByText('Receipt not confirmed')).toBeOnTheScreen();
    expect(screen.getByText(/The cash drawer may not have opened/)).toBeOnTheScreen();
  });

  test('does not say printed for a printer that cannot confirm it', async () => {
    const { printer } = await renderPayment({ config: { printerStatusTimeoutMs: 100 } });
    printer.setFault('ignores_completion', true);

    await pressControl('Confirm payment');

    expect(await screen.findByText('Receipt sent to the printer')).toBeOnTheScreen();
  });

  test('stops saying that the paper is out once it is loaded', async () => {
    const { printer } = await renderPayment(FAST_POLL);
    printer.setFault('paper_out', true);
    await pressControl('Confirm payment');
    await screen.findByText(/The printer is out of paper/);

    printer.setFault('paper_out', false);

    expect(await screen.findByText(/The printer is ready now/)).toBeOnTheScreen();
  });

  test('names the copy when a printed receipt fails to reprint', async () => {
    const { printer } = await renderPayment();
    await pressControl('Confirm payment');
    await screen.findByText('Receipt printed');
    printer.setFault('cover_open', true);

    await pressControl('Reprint');

    expect(await screen.findByText('Copy not printed')).toBeOnTheScreen();
  });

  test('prints the original on request, without a second pulse', async () => {
    const { printer } = await renderPayment({
      arrange: ({ dispatch, getState }) =>
        dispatch(
          savePrinterSettings({
            ...selectPrinterSettings(getState()),
            receiptPrinting: 'on_request',
          }),
        ),
    });
    await pressControl('Confirm payment');
    await screen.findByRole('button', { name: 'Print receipt', busy: false });

    await pressControl('Print receipt');

    await screen.findByText('Receipt printed');
    expect(printer.receipts.map(({ text }) => text.includes('COPY'))).toEqual([false]);
    expect(printer.drawerPulseCount).toBe(1);
  });
});

describe('Open drawer', () => {
  test.each([
    ['opening', () => renderApp({ stage: 'signed_in' })],
    ['closing', () => renderCloseRegister()],
  ])('opens the drawer for the %s count', async (_count, renderCount) => {
    const { printer } = await renderCount();

    await pressControl('Open drawer');

    await waitFor(() => expect(printer.drawerPulseCount).toBe(1));
  });

  test('says to use the key when the printer is unreachable', async () => {
    const { adapters } = await renderApp({ stage: 'signed_in' });
    disableTcp(adapters);

    await pressControl('Open drawer');

    expect(await screen.findByText('The cash drawer did not open. Use its key.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('prints the test page with the chosen make and characters per line', async () => {
    const { printer } = await renderSettings();
    printer.model = { make: 'bixolon', columnCount: 30 };
    await pressControl('Bixolon', 'radio');
    await pressControl('58 mm', 'radio');
    await pressControl('30', 'radio');

    await pressControl('Test print');

    await screen.findByLabelText('Greek α β γ δ έ Ω');
    expect(printer.receipts[0].text.split('\n')).toContain('Greek              α β γ δ έ Ω');
  });

  test('drops "Test page not printed" once the printer is ready', async () => {
    const { printer } = await renderSettings(FAST_POLL);
    printer.setFault('paper_out', true);
    await pressControl('Test print');
    await screen.findByText('Test page not printed');

    printer.setFault('paper_out', false);

    await screen.findByText('Ready');
    expect(screen.queryByText('Test page not printed')).toBeNull();
  });

  test('shows the status of the typed printer, not of the saved one', async () => {
    const typedPrinter = (await startTestStore()).printer;
    typedPrinter.setFault('cover_open', true);
    await renderSettings();
    await typeText('Port', String(typedPrinter.port));

    await pressControl('Test print');

    expect(await screen.findByText('Cover open')).toBeOnTheScreen();
    expect(screen.queryByText('Ready')).toBeNull();
  });

  test('removes the printer after a confirmation', async () => {
    await renderSettings();
    await pressControl('Remove printer');

    await pressControl('Remove');

    await screen.findByText('Printer removed');
    expect(screen.getByText('Not set up')).toBeOnTheScreen();
    expect(screen.getByLabelText('Printer IP')).toHaveDisplayValue('');
  });
});
