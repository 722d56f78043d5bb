import { CASHIER } from '../../dev/fixtures';
import { hasPayment } from '../../src/domain/cart/localCart';
import { selectAppStatus } from '../../src/store/slices/appSlice';
import { selectCashier, selectIsLocked } from '../../src/store/slices/authSlice';
import {
  selectCart,
  selectLocalHolds,
  selectPendingClaims,
  selectPendingDeletions,
} from '../../src/store/slices/cartsSlice';
import { selectClosingResult } from '../../src/store/slices/closingSlice';
import { selectLocalRefund } from '../../src/store/slices/refundSlice';
import {
  selectIsCloseUnconfirmed,
  selectPendingSessionId,
  selectRegisterSession,
} from '../../src/store/slices/registerSlice';
import { submitClosingCount } from '../../src/store/thunks/register/auditThunks';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { syncHolds } from '../../src/store/thunks/heldOrders/holdSyncThunks';
import { probePrinter } from '../../src/store/thunks/printing/printThunks';
import { closeRegister, openRegister } from '../../src/store/thunks/register/registerThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import { sleep } from '../../src/utils/sleep';
import { ProcessKilledError } from './appProcess';
import type { Context, Register } from './commands/context';
import {
  beginImplicitHold,
  chooseRow,
  clearCurrentCart,
  deleteOrder,
  holdCurrentCart,
  recallOrder,
} from './commands/holdCommands';
import { moveCash, resolveMovement } from './commands/movementCommands';
import { advanceRefund, refundSale, returnProduct } from './commands/refundCommands';
import {
  enterOrder,
  removeTenders,
  reprintReceipt,
  resolvePayment,
  sellOrder,
} from './commands/saleCommands';
import type { Command, Step } from './scenario';

const STEP_TIMEOUT_MS = 60_000;
const ACTION_INTERVAL_MS = 1;

type Choices = Omit<Step, 'fault' | 'command'>;

const FINAL_CHOICES: Choices = { resolution: 'try_again', shouldReprint: true, openingFloat: 0 };

/** `advanceRefund` is about to print the slip again, which is an event only if a copy is sent. */
function beginSlipCopy({ app, register }: Context, { resolution }: Choices): void {
  const localRefund = selectLocalRefund(app.getState());
  if (localRefund?.status === 'recorded' && resolution === 'try_again') {
    register.ledger.audit.beginAction(app, 'receipt_reprinted', localRefund.refund.total);
  }
}

async function countFloat({ app, register }: Context, openingFloat: number): Promise<void> {
  const isRetry = selectPendingSessionId(app.getState()) !== null;
  const endAction = register.ledger.audit.beginAction(app, 'float_counted', openingFloat);
  // A retry reuses its session's id, which may already have an event.
  if ((await app.dispatchAsync(openRegister(openingFloat))).ok && !isRetry) {
    endAction(true);
  }
}

/** Takes one action toward an editable cart, and returns whether one was needed. */
async function advanceToSell(context: Context, choices: Choices): Promise<boolean> {
  const { app, register } = context;
  const state = app.getState();
  const session = selectRegisterSession(state);
  const cart = selectCart(state);
  if (selectAppStatus(state) !== 'ready') {
    throw new Error(`${register.name} could not load its stored data`);
  }
  if (selectCashier(state) === null || selectIsLocked(state)) {
    await app.dispatchAsync(signIn({ pin: CASHIER.pin }));
    return true;
  }
  if (session === null) {
    await countFloat(context, choices.openingFloat);
    return true;
  }
  register.ledger.floatsBySessionId.set(session.id, session.openingFloat);

  beginSlipCopy(context, choices);
  if (await advanceRefund(context, choices.resolution)) {
    return true;
  }
  switch (cart.status) {
    case 'active':
      return false;
    case 'submitting':
      if (choices.resolution === 'set_aside') {
        register.counts.increment('command set_aside');
        await holdCurrentCart(context);
      } else {
        await resolvePayment(context, cart.request.attemptId, choices.resolution);
      }
      return true;
    case 'completed':
      register.ledger.recordOutcome(cart.sale.attemptId, 'completed');
      register.ledger.refunds.saleIds.add(cart.sale.id);
      if (choices.shouldReprint) {
        await reprintReceipt(context, cart.sale);
      }
      break;
    case 'already_sold':
      register.ledger.holds.recordSecondOwner(cart.id, 'was paid for twice');
  }
  app.dispatch(startNewSale());
  return true;
}

/** Takes one action on what blocks closing, and returns whether one was needed. */
async function advanceToClose(context: Context, choices: Choices): Promise<boolean> {
  const resolution = choices.resolution === 'set_aside' ? 'try_again' : choices.resolution;
  if (
    (await advanceToSell(context, { ...choices, resolution })) ||
    (await resolveMovement(context))
  ) {
    return true;
  }
  removeTenders(context);
  const setAside = selectLocalHolds(context.app.getState()).find(hold => hasPayment(hold.cart));
  if (setAside) {
    await recallOrder(context, setAside.cart);
  }
  return setAside !== undefined;
}

async function countCash({ app, register }: Context, countedCash: number): Promise<void> {
  register.ledger.audit.beginAction(app, 'cash_counted', countedCash)(true);
  await app.dispatchAsync(submitClosingCount(countedCash));
}

async function closeOnce(context: Context, countedCash: number): Promise<boolean> {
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

async function prepareCommand(context: Context, step: Step): Promise<boolean> {
  if (step.command.type === 'close') {
    return advanceToClose(context, step);
  }
  const isRefund = step.command.type === 'refund' || step.command.type === 'return';
  if (isRefund && step.resolution === 'set_aside') {
    return advanceToSell(context, { ...step, resolution: 'try_again' });
  }
  const needsMovementResolved = step.command.type === 'move_cash';
  return (
    (await advanceToSell(context, step)) || (needsMovementResolved && resolveMovement(context))
  );
}

async function runCommand(context: Context, command: Command): Promise<unknown> {
  switch (command.type) {
    case 'sell':
      return sellOrder(context, command);
    case 'hold':
      await enterOrder(context, command.order);
      return holdCurrentCart(context);
    case 'recall': {
      const row = await chooseRow(context, command.rowIndex);
      return row && recallOrder(context, row, command.scannedProduct?.id);
    }
    case 'delete': {
      const row = await chooseRow(context, command.rowIndex);
      return row && deleteOrder(context, row);
    }
    case 'clear':
      return clearCurrentCart(context);
    case 'switch_cashier':
      return context.app.dispatchAsync(signIn({ pin: command.login.pin }));
    case 'refund':
      return refundSale(context, command);
    case 'return':
      return returnProduct(context, command);
    case 'move_cash':
      return moveCash(context, command);
    case 'close':
      await countCash(context, command.countedCash);
      return closeOnce(context, command.countedCash);
  }
}

/** Repeats `takeAction` while it returns true, and launches the app again after each kill. */
async function repeatAction(
  register: Register,
  takeAction: (context: Context) => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + STEP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      const app = await register.device.launchApp();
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

/** Runs the step's command once, after whatever the screen asks for first. */
export function runStep(register: Register, step: Step): Promise<void> {
  let hasStarted = false;
  return repeatAction(register, async context => {
    if (hasStarted) {
      return false;
    }
    if (await prepareCommand(context, step)) {
      return true;
    }
    hasStarted = true;
    register.counts.increment(`command ${step.command.type}`);
    await runCommand(context, step.command);
    return false;
  });
}

/** Sends the waiting holds and releases, and returns the ids of the orders that the app still has. */
export async function listOwnedOrders(register: Register): Promise<string[]> {
  await repeatAction(
    register,
    async context =>
      (await advanceToSell(context, FINAL_CHOICES)) ||
      !(await context.app.dispatchAsync(syncHolds())).ok,
  );
  const state = (await register.device.launchApp()).getState();
  const carts = [selectCart(state), ...selectLocalHolds(state).map(hold => hold.cart)];
  const claimsLeftToClose = selectIsCloseUnconfirmed(state) ? selectPendingClaims(state) : [];
  return [...carts, ...claimsLeftToClose].map(({ id }) => id);
}

/** Resolves everything pending, closes the register, and waits for its print jobs. */
export function finishShift(register: Register): Promise<void> {
  return repeatAction(register, async context => {
    if ((await advanceToClose(context, FINAL_CHOICES)) || !(await closeOnce(context, 0))) {
      return true;
    }
    await context.app.dispatchAsync(probePrinter());
    return false;
  });
}
