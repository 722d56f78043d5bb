import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import { startFakePrinter, type FakePrinter } from '../../dev/printer/fakePrinter';
import { isChangedCopy } from '../../src/domain/cart/localHold';
import { selectDeviceId } from '../../src/store/slices/pairingSlice';
import { finishShift, listOwnedOrders, runStep } from './cashier';
import { changeCatalog } from './catalogChanges';
import type { Register } from './commands/context';
import { RETRY_WINDOWS_MS, SIMULATION_CONFIG } from './config';
import type { Counts } from './counts';
import { injectFault } from './faults';
import { findViolations, listClaimedIds, listDrawerPulses } from './invariants';
import { Ledger } from './ledger';
import { pairRegister, syncAndCheckCatalog } from './registerSetup';
import type { Scenario, Step } from './scenario';
import { SimulatedDevice, type WriteKill } from './simulatedDevice';
import { startSimulatedServer } from './simulatedServer';

/** Pairs a new device. Its first compaction is killed at the write that `firstSyncKill` names. */
async function setUpRegister(
  register: Register,
  printer: FakePrinter,
  firstSyncKill: WriteKill,
): Promise<void> {
  const firstApp = await register.device.launchApp();
  register.device.killAtWrite(firstSyncKill);
  await pairRegister(register, printer);
  await syncAndCheckCatalog(register);
  if (!firstApp.isAlive) {
    register.counts.increment('kills in a first sync');
  }
}

async function runScript(register: Register, steps: Step[]): Promise<void> {
  const { device, server, counts } = register;
  for (const step of steps) {
    const { catalogChange } = step;
    if (catalogChange) {
      counts.increment('catalog changes');
      device.killAtWrite(catalogChange.kill);
      await server.whileRunning(() => changeCatalog(server.current, catalogChange));
    }
    if (step.fault) {
      counts.increment(`step fault ${step.fault.type}`);
      await injectFault(step.fault, register);
    }
    const { command } = step;
    if (command.type === 'close' && command.hasServerClose) {
      await injectFault({ type: 'close_on_server' }, register);
    }
    await runStep(register, step);
    if (command.type === 'recall' && command.hasServerClose) {
      await injectFault({ type: 'close_on_server' }, register);
    }
  }
}

/** Call it before the final close, which releases every claim. */
async function checkClaims(register: Register): Promise<void> {
  const ownedIds = await listOwnedOrders(register);
  for (const cartId of listClaimedIds(register.server.current, register.deviceId)) {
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
    counts.increment(`drawer pulses for ${number ? cause : 'movements and counts'}`);
  }
}

/** Runs `scenario` in a new store, adds to `counts`, and returns the violations. */
export async function runRound(scenario: Scenario, counts: Counts): Promise<string[]> {
  const ledger = new Ledger();
  const server = await startSimulatedServer(scenario, counts);
  const printers = await Promise.all(scenario.scripts.map(() => startFakePrinter()));
  const devices = RETRY_WINDOWS_MS.map(
    retryWindowMs =>
      new SimulatedDevice(createFakeAdapters(), { ...SIMULATION_CONFIG, retryWindowMs }, counts),
  );
  try {
    const apps = await Promise.all(devices.map(device => device.launchApp()));
    const registers = devices.map((device, index): Register => ({
      name: `register ${index + 1}`,
      deviceId: selectDeviceId(apps[index].getState()),
      device,
      otherDevices: devices.filter(other => other !== device),
      server,
      ledger,
      counts,
      lastMovement: null,
    }));
    await waitForAll(
      registers.map((register, index) =>
        setUpRegister(register, printers[index], scenario.firstSyncKills[index]),
      ),
    );

    server.setRequestFaults(scenario.requestFaults);
    await waitForAll(
      registers.map((register, index) => runScript(register, scenario.scripts[index])),
    );

    server.setRequestFaults([]);
    devices.forEach(device => device.clearFaults());
    await waitForAll(registers.map(checkClaims));
    await waitForAll(registers.map(finishShift));
    await server.current.deliverLateRequests();
    // Each register launches once more, so that its last sync starts from what it had stored.
    devices.forEach(device => device.shutDown());
    await waitForAll(registers.map(syncAndCheckCatalog));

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
