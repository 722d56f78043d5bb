import { sleep } from '../../src/utils/sleep';
import { ProcessKilledError } from './appProcess';
import { checkCachedCatalog } from './catalogInvariants';
import type { Context, Register } from './commands/context';

const STEP_TIMEOUT_MS = 60_000;
const ACTION_INTERVAL_MS = 1;

/** Repeats `takeAction` while it returns true, and launches the app again after each kill. */
export async function repeatAction(
  register: Register,
  takeAction: (context: Context) => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + STEP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      const app = await register.device.launchApp();
      checkCachedCatalog({ register, app });
      const shouldRepeat = await takeAction({ register, app });
      await register.ledger.audit.confirmActions(app);
      if (!shouldRepeat) {
        return;
      }
    } catch (error) {
      if (!(error instanceof ProcessKilledError)) {
        throw error;
      }
    }
    await sleep(ACTION_INTERVAL_MS);
  }
  throw new Error(`${register.name} did not finish a step within ${STEP_TIMEOUT_MS} ms`);
}
