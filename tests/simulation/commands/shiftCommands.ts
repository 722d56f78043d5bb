import { selectPendingDeletions } from '../../../src/store/slices/cartsSlice';
import { selectClosingResult } from '../../../src/store/slices/closingSlice';
import {
  selectPendingSessionId,
  selectRegisterSession,
} from '../../../src/store/slices/registerSlice';
import { openDrawerForCount } from '../../../src/store/thunks/printing/printThunks';
import { submitClosingCount } from '../../../src/store/thunks/register/closingCountThunks';
import { closeRegister } from '../../../src/store/thunks/register/closingThunks';
import { openRegister } from '../../../src/store/thunks/register/openingThunks';
import type { Command } from '../scenario';
import type { Context } from './context';
import { beginImplicitHold } from './holdCommands';

export async function countFloat({ app, register }: Context, openingFloat: number): Promise<void> {
  const isRetry = selectPendingSessionId(app.getState()) !== null;
  const endAction = register.ledger.audit.beginAction(app, 'float_counted', openingFloat);
  // A retry reuses its session's id, which may already have an event.
  if ((await app.dispatchAsync(openRegister(openingFloat))).ok && !isRetry) {
    endAction(true);
  }
}

export async function countCash(
  { app, register }: Context,
  { countedCash, shouldOpenDrawer }: Command<'close'>,
): Promise<void> {
  if (shouldOpenDrawer) {
    register.ledger.drawerOpeningCount += 1;
    register.ledger.audit.beginAction(app, 'count_drawer_opened', 0)(true);
    await app.dispatchAsync(openDrawerForCount());
  }
  register.ledger.audit.beginAction(app, 'cash_counted', countedCash)(true);
  await app.dispatchAsync(submitClosingCount(countedCash));
}

export async function closeOnce(context: Context, countedCash: number): Promise<boolean> {
  const { app, register } = context;
  const registerSessionId = selectRegisterSession(app.getState())?.id ?? '';
  beginImplicitHold(context);
  const { ok } = await app.dispatchAsync(closeRegister(countedCash));
  register.counts.increment(ok ? 'closes' : 'closes without a confirmation');
  if (ok) {
    const shownCount = selectClosingResult(app.getState())?.recordedCash;
    register.ledger.shownCountsBySessionId.set(registerSessionId, shownCount);
    register.counts.increment(shownCount === countedCash ? 'counts used' : 'counts not used');
    // The register closes despite a deletion that got a 4xx, and that releases the order.
    selectPendingDeletions(app.getState()).forEach(({ id }) =>
      register.ledger.holds.recordLostClaim(id),
    );
  }
  return ok;
}
