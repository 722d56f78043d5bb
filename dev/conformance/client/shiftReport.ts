import { shiftReportSchema } from '../../../src/api/schemas/registerSessions';
import type { ShiftReport } from '../../../src/domain/register/shiftReport';
import { signInManager, type Register } from './register';
import { readBody } from './responses';

/** Reads the report of `register` as a signed-in manager. */
export async function readShiftReport(register: Register): Promise<ShiftReport> {
  const manager = await signInManager(register);
  const response = await manager.sendRequest('GET', `${register.sessionPath}/report`);
  return readBody(response, shiftReportSchema);
}
