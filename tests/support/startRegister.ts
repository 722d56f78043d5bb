import type { FakeServerOptions } from '../../dev/server/fakeServer';
import { setUpRegister, type RegisterOptions } from './headlessRegister';
import { startTestStore } from './testStore';

/** Starts a server with its printer, and opens a register on it. */
export async function startRegister(
  serverOptions: FakeServerOptions = {},
  options: RegisterOptions = {},
) {
  const { server, printer } = await startTestStore(serverOptions);
  return { server, printer, register: await setUpRegister(server, options) };
}
