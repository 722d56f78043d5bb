import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFakeServer, type FakeServer } from '../../dev/server/fakeServer';
import type { Fault, FaultChooser } from '../../dev/server/faults/fault';
import { createSerialQueue } from '../../src/utils/createSerialQueue';
import { generateProducts } from '../support/catalogSteps';
import { EUROPEAN_SERVER } from '../support/profiles';
import { CATALOG } from './catalog';
import type { Counts } from './counts';
import type { Scenario } from './scenario';

/** The fake server, with a fault for each request and restarts that keep only its state file. */
export interface SimulatedServer {
  /** Replaced by each restart. */
  readonly current: FakeServer;
  /** Applies `faults` to the requests in turn. An empty list ends the faults. */
  setRequestFaults(faults: readonly (Fault | null)[]): void;
  restart(): Promise<void>;
  /** Runs `action` between restarts, which would lose its changes. */
  whileRunning(action: () => void): Promise<void>;
  stop(): Promise<void>;
}

export async function startSimulatedServer(
  { isEuropean, changingProductCount }: Scenario,
  counts: Counts,
): Promise<SimulatedServer> {
  const stateDirectory = mkdtempSync(join(tmpdir(), 'tillway-simulation-'));
  const enqueue = createSerialQueue();
  let requestFaults: readonly (Fault | null)[] = [];
  let requestIndex = 0;
  let restartCount = 0;

  const getStateFile = (): string => join(stateDirectory, `${restartCount}.jsonl`);

  const chooseFault: FaultChooser = ({ method }) => {
    const fault = requestFaults[requestIndex++ % requestFaults.length];
    counts.increment('requests');
    // Repeating a read changes nothing, so it must not count as a fault.
    if (!fault || (fault.type === 'deliver_twice' && method === 'GET')) {
      return undefined;
    }
    counts.increment('requests with a fault');
    counts.increment(`request fault ${fault.type}`);
    return fault;
  };

  async function launchServer(port?: number): Promise<FakeServer> {
    const server = await startFakeServer({
      ...CATALOG,
      extraProducts: generateProducts(changingProductCount),
      storeProfile: isEuropean ? EUROPEAN_SERVER.storeProfile : undefined,
      port,
      stateFile: getStateFile(),
    });
    server.setFaultChooser(chooseFault);
    return server;
  }

  let current = await launchServer();

  async function restartServer(): Promise<void> {
    await current.stop();
    // A copy, because a handler of the stopped server can still append to its file.
    const previousStateFile = getStateFile();
    restartCount += 1;
    copyFileSync(previousStateFile, getStateFile());
    current = await launchServer(current.port);
  }

  return {
    get current() {
      return current;
    },
    setRequestFaults(faults) {
      requestFaults = faults;
    },
    restart: () => enqueue(restartServer),
    whileRunning: action => enqueue(async () => action()),
    stop: () =>
      enqueue(async () => {
        await current.stop();
        rmSync(stateDirectory, { recursive: true });
      }),
  };
}
