import { CASHIER } from '../../dev/fixtures';
import { hasPayment } from '../../src/domain/cart/localCart';
import { selectAppStatus } from '../../src/store/slices/appSlice';
import { selectCashier, selectIsLocked } from '../../src/store/slices/authSlice';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { selectLocalRefund } from '../../src/store/slices/refundSlice';
import { selectRegisterSession } from '../../src/store/slices/registerSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import type { Context } from './commands/context';
import { holdCurrentCart, recallOrder } from './commands/holdCommands';
import { resolveMovement } from './commands/movementCommands';
import { advanceRefund } from './commands/refundCommands';
import { removeTenders, reprintReceipt, resolvePayment } from './commands/saleCommands';
import { countFloat } from './commands/shiftCommands';
import type { Step } from './scenario';

/** What the cashier answers on the screens that come before a command. */
export type Choices = Omit<Step, 'fault' | 'catalogChange' | 'command'>;

/** `advanceRefund` is about to print the slip again, which is an event only if a copy is sent. */
function beginSlipCopy({ app, register }: Context, { resolution }: Choices): void {
  const localRefund = selectLocalRefund(app.getState());
  if (localRefund?.status === 'recorded' && resolution === 'try_again') {
    register.ledger.audit.beginAction(app, 'receipt_reprinted', localRefund.refund.total);
  }
}

/** Takes one action toward an editable cart, and returns whether one was needed. */
export async function advanceToSell(context: Context, choices: Choices): Promise<boolean> {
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
export async function advanceToClose(context: Context, choices: Choices): Promise<boolean> {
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

export async function prepareCommand(context: Context, step: Step): Promise<boolean> {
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
