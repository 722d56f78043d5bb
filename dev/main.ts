import { startServerWithPrinter } from './fakeStore';
import { LOGINS, PAIRING_CODE } from './fixtures';
import { loadCatalogFile } from './fixtures/catalogFile';
import { loadProfileFile } from './fixtures/profileFile';
import { parseEnvironment } from './parseEnvironment';
import { startDevServer } from './preview/devServer';
import { startFakePrinter } from './printer/fakePrinter';

/** Adds the variables to change to the error of a listener that cannot start. */
function explainListenError(portVariable: string) {
  return (error: NodeJS.ErrnoException): never => {
    if (error.code === 'EADDRNOTAVAIL') {
      throw new Error(`${error.message}. Set DEV_HOST to an address of this computer.`);
    }
    if (error.message.includes('already in use')) {
      throw new Error(`${error.message}. Free the port or set ${portVariable}.`);
    }
    throw error;
  };
}

function printRows(rows: [label: string, value: string][]): void {
  console.log(`\n${rows.map(([label, value]) => `  ${label.padEnd(16)}${value}`).join('\n')}`);
}

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const {
    DEV_HOST: host,
    DEV_CATALOG_FILE: catalogFile,
    DEV_PROFILE_FILE: profileFile,
  } = environment;
  const extraProducts = catalogFile ? loadCatalogFile(catalogFile) : [];
  const storeOptions = profileFile
    ? loadProfileFile(profileFile, extraProducts)
    : { extraProducts };

  const printer = await startFakePrinter({ host, port: environment.DEV_PRINTER_PORT }).catch(
    explainListenError('DEV_PRINTER_PORT'),
  );
  const server = await startServerWithPrinter(printer, {
    host,
    port: environment.DEV_SERVER_PORT,
    stateFile: environment.DEV_STATE_FILE,
    ...storeOptions,
  }).catch(explainListenError('DEV_SERVER_PORT'));
  const devServer = await startDevServer({ server, printer }, environment.DEV_PREVIEW_PORT).catch(
    explainListenError('DEV_PREVIEW_PORT'),
  );

  process.once('SIGINT', async () => {
    await Promise.all([devServer.close(), server.stop(), printer.stop()]);
    process.exit(0);
  });

  const previewUrl = `http://127.0.0.1:${environment.DEV_PREVIEW_PORT}`;
  printRows([
    ['App', previewUrl],
    ['Dev console', `${previewUrl}/console.html`],
    ['Server address', `${server.host}:${server.port}`],
    ['Printer', `${printer.host}:${printer.port}`],
  ]);
  printRows([
    ['Pairing code', PAIRING_CODE],
    ...LOGINS.map(({ isManager, pin, username, password }): [string, string] => [
      isManager ? 'Manager' : 'Cashier',
      `PIN ${pin}, or ${username} / ${password}`,
    ]),
  ]);
  console.log('\n  Press Ctrl-C to stop.\n');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
