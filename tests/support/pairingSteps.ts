import { PAIRING_CODE } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { pressControl, typeText } from './userActions';

export async function submitPairing(
  { host, port }: Pick<FakeServer, 'host' | 'port'>,
  pairingCode = PAIRING_CODE,
): Promise<void> {
  await typeText('Server address', host);
  await typeText('Port', String(port));
  await typeText('Pairing code', pairingCode);
  await pressControl('Pair device');
}
