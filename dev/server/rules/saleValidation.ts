import { randomUUID } from 'node:crypto';
import { totalsSchema } from '../../../src/api/schemas/pricing';
import type { SaleRequest } from '../../../src/api/schemas/sales';
import {
  canAffordReward,
  type Customer,
  type LoyaltyReward,
} from '../../../src/domain/customer/customer';
import type { Cents } from '../../../src/domain/money/money';
import {
  getReceivedAmount,
  settleTenders,
  type Settlement,
} from '../../../src/domain/payment/tender';
import { getRuleSubtotal } from '../../../src/domain/pricing/getRuleSubtotal';
import { calculateTotals } from '../../../src/domain/pricing/pricing';
import type { PricingRule } from '../../../src/domain/pricing/pricingRule';
import type { Sale } from '../../../src/domain/sale/sale';
import { ApiError, requireRow } from '../errors';
import type { ServerState } from '../state/serverState';
import { requireApproval } from './approvals';
import { requireUnsoldCart } from './heldCarts';
import { requirePriceApprovals } from './priceChanges';
import { requireOpenRegister } from './registers';
import { requireDistinctProducts } from './saleLines';

const FIRST_SALE_NUMBER = 1001;

const CENTS_PER_POINT = 100;

export interface ValidatedSale {
  sale: Sale;
  /** The attached customer, with the points balance after the sale. */
  customer: Customer | undefined;
}

/** Returns the server's own record of each applied rule, since a snapshot can be stale. */
function requireRules(state: ServerState, cartId: string, request: SaleRequest): PricingRule[] {
  const rules = request.rules.map(({ id, name }) => {
    const rule = state.rules.get(id);
    if (!rule?.active) {
      throw new ApiError('rule_unavailable', { message: `${name} is no longer available.` });
    }
    if (rule.managerOnly) {
      const approvalId = request.approvals.findLast(({ ruleId }) => ruleId === id)?.approvalId;
      const subtotal = getRuleSubtotal(request.lines);
      requireApproval(
        state,
        approvalId,
        { approvalType: 'rule', ruleId: id, cartId, subtotal },
        rule.name,
      );
    }
    return rule;
  });
  return Array.from(new Set(rules));
}

function requireReward(
  state: ServerState,
  rewardId: string,
  customer: Customer | undefined,
): LoyaltyReward {
  const reward = requireRow(state.rewards.get(rewardId), 'reward_unavailable');
  if (!customer) {
    throw new ApiError('unknown_customer', { message: 'Attach a customer to redeem a reward.' });
  }
  if (!canAffordReward(customer, reward)) {
    const balance = `${customer.name} has ${customer.loyaltyPoints} points`;
    const message = `${balance}, and ${reward.name} needs ${reward.pointsCost}.`;
    throw new ApiError('insufficient_points', { message });
  }
  return reward;
}

function requireSettlement(total: Cents, request: SaleRequest): Settlement {
  const { tenders, cashRoundingIncrement, cashRounding } = request;
  const settlement = settleTenders(total, tenders, cashRoundingIncrement);
  const hasCorrectAmounts = tenders.every((tender, index) =>
    tender.method === 'card'
      ? getReceivedAmount(tender) === tender.amount
      : settlement.tenders[index]?.amount === tender.amount,
  );
  const hasCorrectRounding = settlement.cashRounding === (cashRounding ?? 0);
  if (
    !hasCorrectAmounts ||
    !hasCorrectRounding ||
    settlement.remaining > 0 ||
    settlement.cardExcess > 0
  ) {
    throw new ApiError('invalid_tenders');
  }
  return settlement;
}

/** Builds the sale that `request` describes, or throws its rejection. It changes no state. */
export function validateSale(
  state: ServerState,
  deviceId: string,
  cartId: string,
  request: SaleRequest,
): ValidatedSale {
  requireUnsoldCart(state, cartId);
  const register = requireOpenRegister(state, deviceId, request.registerSessionId);
  const cashier = requireRow(state.cashiers.get(request.cashierId), 'unknown_cashier');
  const customer = request.customerId
    ? requireRow(state.customers.get(request.customerId), 'unknown_customer')
    : undefined;
  requirePriceApprovals(state, cartId, request.lines);
  requireDistinctProducts(state, request.lines);
  const rules = requireRules(state, cartId, request);
  const reward = request.reward ? requireReward(state, request.reward.id, customer) : undefined;

  // The customer paid in the mode of the request, even if the store has changed its own since.
  const { pricesIncludeTax, cashRoundingIncrement, cashRounding } = request;
  const totals = calculateTotals({ lines: request.lines, rules, reward, pricesIncludeTax });
  if (totalsSchema.keyof().options.some(field => totals[field] !== request.totals[field])) {
    throw new ApiError('totals_mismatch');
  }
  const { tenders, changeDue } = requireSettlement(totals.total, request);
  const discountedSubtotal = totals.subtotal - totals.discountTotal;
  const pointsEarned = customer ? Math.floor(discountedSubtotal / CENTS_PER_POINT) : 0;
  const pointsSpent = reward?.pointsCost;
  const updatedCustomer = customer && {
    ...customer,
    loyaltyPoints: customer.loyaltyPoints - (pointsSpent ?? 0) + pointsEarned,
  };

  return {
    sale: {
      ...totals,
      id: randomUUID(),
      number: String(FIRST_SALE_NUMBER + state.sales.rows.size),
      attemptId: request.attemptId,
      cartId,
      registerSessionId: register.id,
      cashierName: cashier.name,
      customerName: customer?.name,
      lines: request.lines.map((line, index) => ({
        ...line,
        id: line.id ?? `line-${index + 1}`,
        ...totals.lines[index],
      })),
      fees: totals.fees.map(fee => {
        const { name, taxRate } = requireRow(state.rules.get(fee.id));
        return { ...fee, name, taxRate: taxRate ?? 0 };
      }),
      note: request.note,
      checkedAge: request.checkedAge,
      tenders,
      changeDue,
      pricesIncludeTax,
      cashRoundingIncrement,
      cashRounding,
      pointsEarned,
      pointsSpent,
      pointsBalance: updatedCustomer?.loyaltyPoints,
      createdAt: new Date().toISOString(),
    },
    customer: updatedCustomer,
  };
}
