import {
  selectCart,
  selectLocalHolds,
  selectPendingClaims,
} from '../../src/store/slices/cartsSlice';
import { selectIsCloseUnconfirmed } from '../../src/store/slices/registerSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { syncHolds } from '../../src/store/thunks/heldOrders/holdSyncThunks';
import { probePrinter } from '../../src/store/thunks/printing/printThunks';
import type { Context, Register } from './commands/context';
import {
  chooseRow,
  clearCurrentCart,
  deleteOrder,
  holdCurrentCart,
  recallOrder,
} from './commands/holdCommands';
import { moveCash } from './commands/movementCommands';
import { refundSale, returnProduct } from './commands/refundCommands';
import { enterOrder, sellOrder } from './commands/saleCommands';
import { closeOnce, countCash } from './commands/shiftCommands';
import { advanceToClose, advanceToSell, prepareCommand, type Choices } from './pendingScreens';
import { repeatAction } from './repeatAction';
import type { Command, Step } from './scenario';

const FINAL_CHOICES: Choices = { resolution: 'try_again', shouldReprint: true, openingFloat: 0 };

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
      await countCash(context, command);
      return closeOnce(context, command.countedCash);
  }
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
