import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import {
  selectPrinterSettings,
  selectPrinterState,
} from '../../src/store/selectors/printerSelectors';
import {
  selectFailedPulse,
  selectReceiptStatus,
  selectUnresolvedReceiptFailure,
} from '../../src/store/selectors/receiptSelectors';
import { selectCart } from '../../src/store/slices/cartsSlice';
import {
  removePrinter,
  savePrinterSettings,
} from '../../src/store/thunks/printing/printerSettingsThunks';
import {
  printErrorLog,
  probePrinter,
  pulseDrawer,
} from '../../src/store/thunks/printing/printThunks';
import { printCompletedSale, printSale } from '../../src/store/thunks/sale/saleReceiptThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import {
  launchRegister,
  relaunchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash, sellForCash } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

/** An open register whose printer has reported ready. */
async function setUpWithPrinter({ config = {}, serverOptions = {} } = {}) {
  const { server, printer } = await startTestStore(serverOptions);
  const register = await setUpRegister(server, { config });
  await waitUntil(() => selectPrinterState(register.getState()) === 'ready');
  return { printer, register };
}

function changeSettings({ dispatch, getState }: HeadlessRegister, changes: object) {
  return dispatch(savePrinterSettings({ ...selectPrinterSettings(getState()), ...changes }));
}

function getOutcome({ getState }: HeadlessRegister) {
  const cart = selectCart(getState());
  return {
    receipt: selectReceiptStatus(getState(), cart.sale.id),
    failedPulse: selectFailedPulse(getState(), cart),
  };
}

describe('the drawer', () => {
  test('opens once although the printer resets during the receipt', async () => {
    const { printer, register } = await setUpWithPrinter();
    printer.setFault('resets_mid_job', true);
    await sellForCash(register);
    printer.setFault('resets_mid_job', false);

    await register.dispatch(printCompletedSale());

    expect(printer.drawerPulseCount).toBe(1);
  });

  test('is reported on Sell when its pulse expired although the receipt printed', async () => {
    const { register } = await setUpWithPrinter({ config: { drawerPulseExpiryMs: 0 } });
    addTenDollarProduct(register);
    unwrapResult(await payExactCash(register));

    register.dispatch(startNewSale());

    await waitUntil(() => selectUnresolvedReceiptFailure(register.getState()));
    expect(selectUnresolvedReceiptFailure(register.getState())).toMatchObject({
      isReceiptMissing: false,
      failedPulse: 'not_sent',
    });
  });

  test('gets no pulse that waited behind a stalled job', async () => {
    const { printer, register } = await setUpWithPrinter({ config: { drawerPulseExpiryMs: 50 } });
    printer.setFault('frozen', true);
    register.dispatch(printErrorLog());
    const pulses = [1, 2, 3].map(() => register.dispatch(pulseDrawer()));
    const expiresAtMs = Date.now() + 50;
    await waitUntil(() => Date.now() > expiresAtMs);

    printer.setFault('frozen', false);

    expect(await Promise.all(pulses)).toEqual(['not_sent', 'not_sent', 'not_sent']);
    expect(printer.drawerPulseCount).toBe(0);
  });
});

describe('the receipt', () => {
  test('is not printed on a frozen printer, and its Reprint is the only original', async () => {
    const { printer, register } = await setUpWithPrinter({
      config: { printerConnectTimeoutMs: 1_000, printerStatusTimeoutMs: 1_000 },
    });
    printer.setFault('frozen', true);
    await sellForCash(register);
    expect(getOutcome(register)).toEqual({ receipt: 'not_sent', failedPulse: 'not_sent' });
    printer.setFault('frozen', false);

    await register.dispatch(printCompletedSale());

    expect(printer.receipts.map(({ text }) => text.includes('COPY'))).toEqual([false]);
    expect(printer.drawerPulseCount).toBe(1);
  });

  test('is reprinted as a COPY after the paper ended during it', async () => {
    const { printer, register } = await setUpWithPrinter();
    printer.setFault('runs_out_mid_job', true);
    await sellForCash(register);
    expect(getOutcome(register)).toEqual({ receipt: 'unconfirmed', failedPulse: null });
    printer.setFault('paper_out', false);

    await register.dispatch(printCompletedSale());

    expect(printer.receipts.map(({ text }) => text.includes('COPY'))).toEqual([false, true]);
  });

  test('stays unconfirmed after a Reprint that was not sent', async () => {
    const { printer, register } = await setUpWithPrinter();
    printer.setFault('runs_out_mid_job', true);
    await sellForCash(register);

    await register.dispatch(printCompletedSale());

    expect(getOutcome(register).receipt).toBe('unconfirmed');
  });

  test('and the pulse are unconfirmed after a crash during their job', async () => {
    const { printer, register } = await setUpWithPrinter();
    const { connectionCount } = printer;
    printer.setFault('frozen', true);
    addTenDollarProduct(register);
    unwrapResult(await payExactCash(register));
    await waitUntil(() => printer.connectionCount > connectionCount);

    register.kill();
    const restarted = await launchRegister({ adapters: register.adapters });

    expect(getOutcome(restarted)).toEqual({ receipt: 'unconfirmed', failedPulse: 'unconfirmed' });
  });

  test('is no longer reported on Sell once it has printed from Recent sales', async () => {
    const { printer, register } = await setUpWithPrinter();
    printer.setFault('paper_out', true);
    addTenDollarProduct(register);
    const sale = unwrapResult(await payExactCash(register));
    register.dispatch(startNewSale());
    await waitUntil(() => selectUnresolvedReceiptFailure(register.getState()));
    printer.setFault('paper_out', false);

    await register.dispatch(printSale(sale));

    expect(selectUnresolvedReceiptFailure(register.getState())).toBeNull();
  });

  test.each([
    ['緑茶', `?? (${TEN_DOLLAR_PRODUCT.sku})`],
    ['Чай', 'Чай'],
  ])('prints the name %s as %s', async (name, expectedLabel) => {
    const { printer, register } = await setUpWithPrinter({
      serverOptions: { products: [{ ...TEN_DOLLAR_PRODUCT, name }] },
    });

    await sellForCash(register);

    expect(printer.receipts[0].text.replace(/ +/g, ' ').split('\n')).toContain(
      `${expectedLabel} $10.00`,
    );
  });

  test('uses the code pages of the saved make', async () => {
    const { printer, register } = await setUpWithPrinter({
      serverOptions: { storeProfile: { currencySymbol: 'zł' } },
    });
    printer.model = { make: 'citizen', columnCount: 48 };
    unwrapResult(await changeSettings(register, { make: 'citizen' }));

    await sellForCash(register);

    expect(printer.receipts[0].text).toMatch('zł11.00');
  });
});

describe('printer settings', () => {
  test('with receipts on request, a cash sale only opens the drawer', async () => {
    const { printer, register } = await setUpWithPrinter();
    unwrapResult(await changeSettings(register, { receiptPrinting: 'on_request' }));

    await sellForCash(register);

    expect(getOutcome(register)).toEqual({ receipt: 'not_requested', failedPulse: null });
    expect(printer).toMatchObject({ drawerPulseCount: 1, receipts: [] });
  });

  test('a removed printer stays removed after a restart, although the server names one', async () => {
    const { register } = await setUpWithPrinter();
    unwrapResult(await register.dispatch(removePrinter()));

    const restarted = await relaunchRegister(register, {});

    expect(selectPrinterState(restarted.getState())).toBe('not_set_up');
  });

  test('a save lets a printer that never answers replace one that did', async () => {
    const { printer, register } = await setUpWithPrinter({
      config: { printerConnectTimeoutMs: 1_000, printerStatusTimeoutMs: 500 },
    });
    printer.setFault('ignores_status', true);

    unwrapResult(await changeSettings(register, {}));

    expect(await register.dispatch(probePrinter())).toMatchObject({ printerStatus: 'ready' });
  });
});
