import { PAIRING_CODE, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { pairDevice } from '../../src/store/thunks/pairingThunks';
import { scanBarcode } from '../../src/store/thunks/scanThunks';
import { launchRegister } from '../support/headlessRegister';
import { startTestStore } from '../support/testStore';

test('a scan before the first sync ends says that products are still loading', async () => {
  const { server } = await startTestStore();
  server.addFault({ path: '/catalog', fault: { type: 'drop_request' }, count: Infinity });
  const { dispatch } = await launchRegister();
  const address = { protocol: 'http', host: server.host, port: server.port };
  await dispatch(pairDevice({ address, pairingCode: PAIRING_CODE }));

  const result = dispatch(scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]));

  expect(result.error.message).toBe('Products are still loading. Scan it again in a moment.');
});
