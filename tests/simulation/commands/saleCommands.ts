import { getResult } from '../../../src/api/apiError';
import { UNCACHED } from '../../../src/api/baseApi';
import { customersApi } from '../../../src/api/customersApi';
import {
  createCardTender,
  createCashTender,
  getReceivedAmount,
  type Tender,
} from '../../../src/domain/payment/tender';
import type { Sale } from '../../../src/domain/sale/sale';
import { selectRulesToApprove } from '../../../src/store/selectors/approvalSelectors';
import {
  selectCartTotals,
  selectPricingMode,
  selectRedeemedReward,
  selectSettlement,
} from '../../../src/store/selectors/cartSelectors';
import { selectCashier } from '../../../src/store/slices/authSlice';
import { selectCart, selectIsSaleUnprinted } from '../../../src/store/slices/cartsSlice';
import { selectIsOffline } from '../../../src/store/slices/connectionSlice';
import { selectReceiptJob } from '../../../src/store/slices/printerSlice';
import { selectRegisterSession } from '../../../src/store/slices/registerSlice';
import { applyRule, removeRule } from '../../../src/store/thunks/cart/ruleThunks';
import { attachCustomer, redeemReward } from '../../../src/store/thunks/customer/loyaltyThunks';
import { printCompletedSale } from '../../../src/store/thunks/sale/saleReceiptThunks';
import { cancelSale, resendSale, submitSale } from '../../../src/store/thunks/sale/saleThunks';
import { addTender, removeTender } from '../../../src/store/thunks/sale/tenderThunks';
import type { RootState } from '../../../src/store/types';
import { approveAsManager } from '../../support/registerActions';
import { waitUntil } from '../../support/waitUntil';
import { listReceivedAmounts, type Payment } from '../ledger';
import type { Command, Order } from '../scenario';
import type { Context } from './context';
import { answerAgeCheck, enterLines, listLineKinds, skipFailedScans } from './lineCommands';

/** Adds `order` to whatever the cart has. The cashier goes on without a part that fails. */
export async function enterOrder(context: Context, order: Order): Promise<void> {
  const { app } = context;
  const { rule, customer, reward } = order;
  await enterLines(context, order);
  if (rule) {
    await app.dispatchAsync(approveAsManager(applyRule(rule)));
  }
  if (customer) {
    const query = customersApi.endpoints.getCustomer.initiate(customer.id, UNCACHED);
    const found = await app.dispatchAsync(dispatch => getResult(dispatch(query)));
    if (found.ok && found.value) {
      app.dispatch(attachCustomer(found.value));
      if (reward) {
        app.dispatch(redeemReward(found.value, reward));
      }
    }
  }
}

export function removeTenders({ app, register }: Context): void {
  for (const tender of selectCart(app.getState()).tenders) {
    const endAction = register.ledger.audit.beginAction(
      app,
      'tender_removed',
      getReceivedAmount(tender),
    );
    endAction(app.dispatch(removeTender(0)).ok);
  }
}

function readPaymentScreen(state: RootState, finalTender: Tender | null): Payment {
  const cart = selectCart(state);
  const { subtotal, discountTotal, total } = selectCartTotals(state);
  return {
    cartId: cart.id,
    registerSessionId: selectRegisterSession(state)?.id ?? '',
    cashierName: selectCashier(state)?.name ?? '',
    lines: cart.lines,
    customerId: cart.customerId ?? null,
    pointsCost: selectRedeemedReward(state)?.pointsCost ?? 0,
    discountedSubtotal: subtotal - discountTotal,
    total,
    cashRoundingIncrement: selectPricingMode(state).cashRoundingIncrement ?? 1,
    receivedAmounts: listReceivedAmounts([...cart.tenders, ...(finalTender ? [finalTender] : [])]),
    outcome: 'unknown',
  };
}

/** Records what the screen says about `attemptId` after Confirm, Try again or Cancel sale. */
function readOutcome({ app, register }: Context, attemptId: string): void {
  const cart = selectCart(app.getState());
  if (cart.status === 'completed') {
    register.ledger.recordOutcome(attemptId, 'completed');
    listLineKinds(cart.sale.lines).forEach(kind => register.counts.increment(kind));
  } else if (cart.status === 'active') {
    const code = cart.rejection?.code;
    register.ledger.recordOutcome(attemptId, code === 'storage_failed' ? 'not_sent' : 'declined');
    register.counts.increment(`attempts ended by ${code}`);
  }
}

async function confirmPayment(context: Context, finalTender: Tender | null): Promise<void> {
  const { app, register } = context;
  const payment = readPaymentScreen(app.getState(), finalTender);
  const submission = app.dispatchAsync(submitSale(payment.total, finalTender));
  const cart = selectCart(app.getState());
  if (cart.status !== 'submitting') {
    await submission;
    return;
  }
  register.ledger.paymentsByAttemptId.set(cart.request.attemptId, payment);
  await submission;
  readOutcome(context, cart.request.attemptId);
}

/** Pay asks again for an approval that the cart has outgrown. After a failure, the rule is removed. */
async function answerRuleApprovals({ app, register }: Context): Promise<void> {
  for (const rule of selectRulesToApprove(app.getState())) {
    register.counts.increment('approvals asked again');
    if (!(await app.dispatchAsync(approveAsManager(applyRule(rule)))).ok) {
      app.dispatch(removeRule(rule.id));
    }
  }
}

export async function sellOrder(context: Context, command: Command<'sell'>): Promise<void> {
  const { app, register } = context;
  const getSettlement = () => selectSettlement(app.getState());
  await enterOrder(context, command.order);
  await waitUntil(() => !selectIsOffline(app.getState()));
  answerAgeCheck(context);
  await answerRuleApprovals(context);
  // A sign-in that expired during one of these requests has replaced the screen with Sign-in.
  if (selectCashier(app.getState()) === null) {
    return;
  }
  skipFailedScans(context);
  // A rejected or set-aside cart still has its tenders.
  if (getSettlement().cardExcess > 0) {
    removeTenders(context);
  }
  if (command.method === 'split') {
    app.dispatch(addTender(createCardTender(Math.floor(getSettlement().remaining / 2))));
  }
  const { remaining, cashRemaining } = getSettlement();
  const tender =
    command.method === 'card'
      ? createCardTender(remaining)
      : createCashTender(cashRemaining + command.overpayment);
  register.counts.increment(`command sell by ${command.method}`);
  await confirmPayment(context, remaining > 0 ? tender : null);
}

/** Presses Try again or Cancel sale on "Payment not confirmed". */
export async function resolvePayment(
  context: Context,
  attemptId: string,
  resolution: 'try_again' | 'cancel',
): Promise<void> {
  const { app, register } = context;
  await waitUntil(() => !selectIsOffline(app.getState()));
  // After "it was not sent", the cashier has returned the money.
  const wasNotSent = register.ledger.getPayment(attemptId).outcome === 'not_sent';
  const shouldCancel = resolution === 'cancel' || wasNotSent;
  register.counts.increment(shouldCancel ? 'command cancel' : 'command try_again');
  await app.dispatchAsync(shouldCancel ? cancelSale() : resendSale());
  readOutcome(context, attemptId);
}

export async function reprintReceipt(
  { app, register }: Context,
  { id: saleId, total }: Sale,
): Promise<void> {
  await waitUntil(() => selectReceiptJob(app.getState(), saleId)?.outcome !== null);
  register.counts.increment('command reprint');
  const isCopy = !selectIsSaleUnprinted(app.getState(), saleId);
  const endAction = register.ledger.audit.beginAction(app, 'receipt_reprinted', total);
  await app.dispatchAsync(printCompletedSale());
  endAction(isCopy && selectReceiptJob(app.getState(), saleId)?.outcome?.document !== 'not_sent');
}
