import type { AppProcess } from '../appProcess';
import type { Counts } from '../counts';
import type { Ledger, Movement } from '../ledger';
import type { SimulatedDevice } from '../simulatedDevice';
import type { SimulatedServer } from '../simulatedServer';

/** One register, and what outlives its app process. */
export interface Register {
  name: string;
  deviceId: string;
  device: SimulatedDevice;
  otherDevices: SimulatedDevice[];
  server: SimulatedServer;
  ledger: Ledger;
  counts: Counts;
  /** The cashier's last cash movement. */
  lastMovement: Movement | null;
}

/** A register with the app process that one command runs in. */
export interface Context {
  register: Register;
  app: AppProcess;
}
