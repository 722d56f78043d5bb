import type { FakeServer } from '../../dev/server/fakeServer';
import type { AuditEvent } from '../../src/domain/audit/auditEvent';
import { addProduct, clearCart } from '../../src/store/thunks/cart/cartThunks';
import { flushAuditEvents } from '../../src/store/thunks/register/auditThunks';
import { buildProduct } from './builders';
import {
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
  type RegisterOptions,
} from './headlessRegister';
import { startTestStore } from './testStore';

export const LAMP = buildProduct({ id: 'lamp', name: 'Desk Lamp', price: 2500, taxRate: 0 });

export async function setUpLampStore(options: RegisterOptions = {}) {
  const { server } = await startTestStore({ extraProducts: [LAMP] });
  const register = await setUpRegister(server, options);
  return { server, register };
}

export function addLamp(register: HeadlessRegister): void {
  unwrapResult(register.dispatch(addProduct(LAMP.id)));
}

export function addLampAndClearCart(register: HeadlessRegister): void {
  addLamp(register);
  unwrapResult(register.dispatch(clearCart()));
}

/** Every shift starts with the count of its float, which is left out. */
export function listRecordedEvents(server: FakeServer): AuditEvent[] {
  return server.listAuditEvents().filter(({ type }) => type !== 'float_counted');
}

export async function sendEvents(
  register: HeadlessRegister,
  server: FakeServer,
): Promise<AuditEvent[]> {
  unwrapResult(await register.dispatch(flushAuditEvents()));
  return listRecordedEvents(server);
}
