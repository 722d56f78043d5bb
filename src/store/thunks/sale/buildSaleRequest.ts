import { toWireLine, toWireTotals } from '../../../api/mappers';
import type { SaleRequest } from '../../../api/schemas/sales';
import { MAX_AMOUNT, type Cents } from '../../../domain/money/money';
import { isValidTender, settleTenders, type Tender } from '../../../domain/payment/tender';
import { createId } from '../../../utils/createId';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { selectRulesToApprove } from '../../selectors/approvalSelectors';
import {
  selectAppliedRules,
  selectCartTotals,
  selectPricingMode,
  selectRedeemedReward,
  selectSettlement,
} from '../../selectors/cartSelectors';
import { selectAgeCheck } from '../../selectors/lineSelectors';
import { selectWriteOrigin } from '../../selectors/registerSelectors';
import { selectCart } from '../../slices/cartsSlice';
import { selectHasFeature, selectLocale } from '../../slices/catalogSlice';
import type { RootState } from '../../types';
import { CARD_EXCEEDS_REMAINING, createTotalTooLargeFailure, REGISTER_NOT_OPEN } from '../failures';

/** Snapshots the current cart under a new attemptId, if its tenders settle `confirmedTotal`. */
export function buildSaleRequest(
  state: RootState,
  confirmedTotal: Cents,
  finalTender: Tender | null,
): Result<SaleRequest> {
  const origin = selectWriteOrigin(state);
  const cart = selectCart(state);
  const totals = selectCartTotals(state);
  if (origin === null) {
    return REGISTER_NOT_OPEN;
  }
  if (cart.lines.length === 0) {
    return createFailure('empty_cart', 'Add an item before taking payment.');
  }
  if (selectAgeCheck(state)) {
    return createFailure('age_check_required', "Go back and check the customer's ID first.");
  }
  if (totals.total > MAX_AMOUNT) {
    return createTotalTooLargeFailure(selectLocale(state));
  }
  if (totals.total !== confirmedTotal) {
    return createFailure('total_changed', 'The total changed. Check it, then confirm again.');
  }

  const { pricesIncludeTax, cashRoundingIncrement } = selectPricingMode(state);
  const tenders = cart.tenders.concat(finalTender ?? []);
  if (selectRulesToApprove(state).length > 0) {
    return createFailure(
      'approval_required',
      'A discount or fee needs a new approval. Go back and press Pay.',
    );
  }

  const settlement = settleTenders(totals.total, tenders, cashRoundingIncrement);
  const isCardTooLarge =
    finalTender?.method === 'card' && finalTender.amount > selectSettlement(state).remaining;
  if (isCardTooLarge || settlement.cardExcess > 0) {
    return CARD_EXCEEDS_REMAINING;
  }
  if (settlement.remaining > 0) {
    return createFailure('amount_remaining', 'The payments do not cover the total yet.');
  }

  const shouldSendLineIds =
    selectHasFeature(state, 'sale_details') || selectHasFeature(state, 'refunds');
  const request: SaleRequest = {
    attemptId: createId(),
    ...origin,
    lines: cart.lines.map(line => toWireLine(line, shouldSendLineIds)),
    note: cart.note,
    checkedAge: cart.checkedAge,
    rules: selectAppliedRules(state),
    approvals: cart.approvals,
    reward: selectRedeemedReward(state),
    customerId: cart.customerId,
    totals: toWireTotals(totals),
    tenders: settlement.tenders,
    ...(pricesIncludeTax && { pricesIncludeTax }),
    ...(cashRoundingIncrement
      ? { cashRoundingIncrement, cashRounding: settlement.cashRounding }
      : null),
  };
  return request.tenders.every(isValidTender)
    ? createSuccess(request)
    : createFailure('invalid_tender', 'Check the amount and the card reference.');
}
