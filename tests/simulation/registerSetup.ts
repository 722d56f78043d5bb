import { PAIRING_CODE } from '../../dev/fixtures';
import type { FakePrinter } from '../../dev/printer/fakePrinter';
import { createPrinterSettings } from '../../src/domain/setup/printerSettings';
import { selectCatalogSyncStatus } from '../../src/store/slices/catalogSyncSlice';
import { selectServerPairing } from '../../src/store/slices/pairingSlice';
import { pairDevice } from '../../src/store/thunks/app/pairingThunks';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { savePrinterSettings } from '../../src/store/thunks/printing/printerSettingsThunks';
import { unwrapResult } from '../support/headlessRegister';
import { checkSyncedCatalog } from './catalogInvariants';
import type { Register } from './commands/context';
import { repeatAction } from './repeatAction';

/** Pairs the register, and sets it to print on `printer`. */
export function pairRegister(register: Register, { host: ip, port }: FakePrinter): Promise<void> {
  const { host, port: serverPort } = register.server.current;
  const address = { protocol: 'http', host, port: serverPort } as const;
  const settings = createPrinterSettings({ ip, port, paperWidthMm: 80, autoOpenDrawer: true });
  return repeatAction(register, async ({ app }) => {
    if (selectServerPairing(app.getState()) !== null) {
      return false;
    }
    unwrapResult(await app.dispatchAsync(savePrinterSettings(settings)));
    await app.dispatchAsync(pairDevice({ address, pairingCode: PAIRING_CODE }));
    return true;
  });
}

/** Syncs until that succeeds, stores the catalog, and compares it with the server's. */
export function syncAndCheckCatalog(register: Register): Promise<void> {
  return repeatAction(register, async context => {
    const { app } = context;
    await app.dispatchAsync(syncCatalog());
    if (selectCatalogSyncStatus(app.getState()) !== 'synced') {
      return true;
    }
    await app.dispatchAsync((_dispatch, _getState, { productCache }) => productCache.flush());
    checkSyncedCatalog(context);
    return false;
  });
}
