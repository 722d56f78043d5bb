import fc from 'fast-check';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { Fault } from '../../dev/server/faults/fault';
import type { Register } from './commands/context';
import { SIMULATION_CONFIG } from './config';
import { listClaimedIds } from './invariants';
import type { WriteKill } from './simulatedDevice';

const IMMEDIATE_FAULTS: Fault[] = [
  { type: 'drop_request' },
  { type: 'drop_response' },
  { type: 'error_before_commit' },
  { type: 'error_after_commit' },
  { type: 'truncated_body' },
  { type: 'html_body' },
  { type: 'deliver_twice' },
  { type: 'proxy_error', status: 404 },
  { type: 'proxy_error', status: 408, isForwarded: true },
  { type: 'proxy_error', status: 502, isForwarded: true },
];

/** A fault that the server applies to one request. */
export const requestFaultArbitrary: fc.Arbitrary<Fault> = fc.oneof(
  { weight: 74, arbitrary: fc.constantFrom(...IMMEDIATE_FAULTS) },
  {
    weight: 25,
    arbitrary: fc.nat(1_000).map((delayMs): Fault => ({ type: 'deliver_late', delayMs })),
  },
  {
    weight: 1,
    arbitrary: fc.constant({ type: 'delay', delayMs: SIMULATION_CONFIG.requestTimeoutMs + 50 }),
  },
);

/** A fault that starts before a cashier's step. */
type StepFault =
  | ({ type: 'kill_at_write' } & WriteKill)
  | { type: 'kill_after_delay'; delayMs: number }
  | { type: 'fail_writes'; writeCount: number; keyPattern: RegExp }
  | { type: 'printer_off'; connectionCount: number }
  | { type: 'expire_tokens' | 'cut_streams' | 'restart_server' | 'close_on_server' };

export const stepFaultArbitrary: fc.Arbitrary<StepFault> = fc.oneof(
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constant('kill_at_write'),
      keyPattern: fc.constant(/./),
      writeCount: fc.integer({ min: 1, max: 6 }),
      timing: fc.constantFrom('before', 'after'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('kill_after_delay'), delayMs: fc.nat(60) }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('fail_writes'),
      writeCount: fc.integer({ min: 1, max: 20 }),
      keyPattern: fc.constantFrom(/./, /carts|refund/, /register|auth|catalog|tokens/, /product/),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('printer_off'),
      connectionCount: fc.integer({ min: 1, max: 10 }),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('expire_tokens', 'cut_streams', 'restart_server', 'close_on_server'),
    }),
  },
);

/** Closes the register session that the cashier has seen open, which releases its claims. */
function closeOnServer({ deviceId, ledger, counts }: Register, server: FakeServer): void {
  const session = server
    .listRegisterSessions()
    .find(candidate => candidate.deviceId === deviceId && candidate.status === 'open');
  if (session && ledger.floatsBySessionId.has(session.id)) {
    listClaimedIds(server, deviceId).forEach(cartId => ledger.holds.recordLostClaim(cartId));
    ledger.holds.recordCloseOnServer(session.id);
    server.closeRegisterSession(session.id);
    counts.increment('closes on the server');
  }
}

export async function injectFault(fault: StepFault, register: Register): Promise<void> {
  const { device, server } = register;
  switch (fault.type) {
    case 'kill_at_write':
      return device.killAtWrite(fault);
    case 'kill_after_delay':
      return device.killAfterDelay(fault.delayMs);
    case 'fail_writes':
      return device.failWrites(fault.writeCount, fault.keyPattern);
    case 'printer_off':
      return device.refusePrinterConnections(fault.connectionCount);
    case 'expire_tokens':
      return server.current.expireSessions();
    case 'cut_streams':
      return server.current.cutEventStreams();
    case 'close_on_server':
      return server.whileRunning(() => closeOnServer(register, server.current));
    case 'restart_server':
      return server.restart();
  }
}
