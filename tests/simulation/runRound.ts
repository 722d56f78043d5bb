import { startFakePrinter, type FakePrinter } from '../../dev/printer/fakePrinter';
import type { FakeServer } from '../../dev/server/fakeServer';
import { isChangedCopy } from '../../src/domain/cart/localHold';
import { createPrinterSettings } from '../../src/domain/setup/printerSettings';
import { selectDeviceId } from '../../src/store/slices/pairingSlice';
import { savePrinterSettings } from '../../src/store/thunks/printing/printerSettingsThunks';
import { setUpRegister, unwrapResult } from '../support/headlessRegister';
import { EUROPEAN_SERVER } from '../support/profiles';
import { finishShift, listOwnedOrders, runStep } from './cashier';
import type { Register } from './commands/context';
import { RETRY_WINDOWS_MS, SIMULATION_CONFIG } from './config';
import type { Counts } from './counts';
import { injectFault } from './faults';
import { findViolations, listClaimedIds, listDrawerPulses } from './invariants';
import { Ledger } from './ledger';
import type { Scenario, Step } from './scenario';
import { SimulatedDevice } from './simulatedDevice';
import { startSimulatedServer, type SimulatedServer } from './simulatedServer';

/** Returns the adapters and id of a paired device that prints on `printer`. */
async function pairWithPrinter(server: FakeServer, { host, port }: FakePrinter) {
  const register = await setUpRegister(server, { stage: 'paired' });
  const printerConfig = { ip: host, port, paperWidthMm: 80, autoOpenDrawer: true } as const;
  unwrapResult(await register.dispatch(savePrinterSettings(createPrinterSettings(printerConfig))));
  await register.quit();
  return { adapters: register.adapters, deviceId: selectDeviceId(register.getState()) };
}

async function runScript(
  register: Register,
  server: SimulatedServer,
  steps: Step[],
): Promise<void> {
  for (const step of steps) {
    if (step.fault) {
      register.counts.increment(`step fault ${step.fault.type}`);
      await injectFault(step.fault, register, server);
    }
    const { command } = step;
    if (command.type === 'close' && command.hasServerClose) {
      await injectFault({ type: 'close_on_server' }, register, server);
    }
    await runStep(register, step);
    if (command.type === 'recall' && command.hasServerClose) {
      await injectFault({ type: 'close_on_server' }, register, server);
    }
  }
}

/** Call it before the final close, which releases every claim. */
async function checkClaims(register: Register, server: FakeServer): Promise<void> {
  const ownedIds = await listOwnedOrders(register);
  for (const cartId of listClaimedIds(server, register.deviceId)) {
    if (!ownedIds.includes(cartId)) {
      register.ledger.violations.push(`order ${cartId} stays claimed by ${register.name}`);
    }
  }
}

/** Like Promise.all, but nothing is still running when it rejects. */
async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

function countResults(ledger: Ledger, printers: FakePrinter[], counts: Counts): void {
  for (const payment of ledger.listCompletedPayments()) {
    counts.increment('sales');
    if (payment.cashRoundingIncrement > 1) {
      counts.increment('sales with the European profile');
    }
    if (payment.pointsCost > 0) {
      counts.increment('sales with a reward');
    }
  }
  ledger.movements.forEach(({ outcome }) => counts.increment(`movements ${outcome}`));
  ledger.refunds.entries.forEach(({ outcome }) => counts.increment(`refunds ${outcome}`));
  for (const number of printers.flatMap(listDrawerPulses)) {
    const cause = number?.startsWith('R') ? 'refunds' : 'sales';
    counts.increment(`drawer pulses for ${number ? cause : 'movements'}`);
  }
}

/** Runs `scenario` in a new store, adds to `counts`, and returns the violations. */
export async function runRound(scenario: Scenario, counts: Counts): Promise<string[]> {
  const ledger = new Ledger();
  const storeProfile = scenario.isEuropean ? EUROPEAN_SERVER.storeProfile : undefined;
  const server = await startSimulatedServer(counts, storeProfile);
  const printers = await Promise.all(scenario.scripts.map(() => startFakePrinter()));
  const devices: SimulatedDevice[] = [];
  const deviceIds: string[] = [];
  try {
    for (const [index, printer] of printers.entries()) {
      const config = { ...SIMULATION_CONFIG, retryWindowMs: RETRY_WINDOWS_MS[index] };
      const { adapters, deviceId } = await pairWithPrinter(server.current, printer);
      devices.push(new SimulatedDevice(adapters, config, counts));
      deviceIds.push(deviceId);
    }
    const registers = devices.map((device, index): Register => ({
      name: `register ${index + 1}`,
      deviceId: deviceIds[index],
      device,
      otherDevices: devices.filter(other => other !== device),
      ledger,
      counts,
      lastMovement: null,
    }));

    server.setRequestFaults(scenario.requestFaults);
    await waitForAll(
      registers.map((register, index) => runScript(register, server, scenario.scripts[index])),
    );

    server.setRequestFaults([]);
    devices.forEach(device => device.clearFaults());
    await waitForAll(registers.map(register => checkClaims(register, server.current)));
    await waitForAll(registers.map(finishShift));
    await server.current.deliverLateRequests();

    countResults(ledger, printers, counts);
    server.current
      .listAuditEvents()
      .forEach(({ type }) => counts.increment(`audit events ${type}`));
    server.current
      .listHeldCarts()
      .filter(({ cart }) => isChangedCopy(cart))
      .forEach(() => counts.increment('changed copies left in Held Orders'));
    return findViolations(ledger, server.current, printers);
  } finally {
    devices.forEach(device => device.shutDown());
    await Promise.all([server.stop(), ...printers.map(printer => printer.stop())]);
  }
}
