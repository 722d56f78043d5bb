import { compareStrings } from '../../utils/compareStrings';
import { getLineTotal, type Line } from '../cart/cart';
import type { LoyaltyReward } from '../customer/customer';
import { allocateAmount, applyRate, extractTax, sumAmounts, type Cents } from '../money/money';
import type { PricingRule } from './pricingRule';
import {
  groupTaxesByRate,
  type Adjustment,
  type PricingMode,
  type TaxByRate,
  type Totals,
} from './totals';

export interface PricingInput extends Pick<PricingMode, 'pricesIncludeTax'> {
  lines: readonly Line[];
  rules: readonly PricingRule[];
  reward?: LoyaltyReward | null;
}

export interface CartTotals extends Totals {
  /** Each discount, the reward and each fee, in the order applied. */
  adjustments: Adjustment[];
  /** In the order of the input lines. */
  lines: { net: Cents; tax: Cents }[];
  /** Each fee rule, by ascending id. */
  fees: { id: string; amount: Cents; tax: Cents }[];
  taxes: TaxByRate[];
}

/** A line with what remains of its amount after the discounts applied so far. */
interface NetLine {
  line: Line;
  net: Cents;
}

const RULE_ORDER = ['line percent', 'line fixed', 'order percent', 'order fixed'];

function compareRules(a: PricingRule, b: PricingRule): number {
  const getRank = (rule: PricingRule): number => RULE_ORDER.indexOf(`${rule.scope} ${rule.mode}`);
  return getRank(a) - getRank(b) || compareStrings(a.id, b.id);
}

function sumNets(netLines: readonly NetLine[]): Cents {
  return sumAmounts(netLines.map(({ net }) => net));
}

function getRuleAmount(rule: PricingRule, base: Cents, unitCount: number): Cents {
  return rule.mode === 'percent' ? applyRate(base, rule.value / 100) : rule.value * unitCount;
}

/** Reduces each net by the line-scope `rule`, and returns the sum of the reductions. */
function applyLineDiscount(netLines: readonly NetLine[], rule: PricingRule): Cents {
  let discountSum = 0;
  for (const netLine of netLines) {
    const discount = Math.min(getRuleAmount(rule, netLine.net, netLine.line.qty), netLine.net);
    netLine.net -= discount;
    discountSum += discount;
  }
  return discountSum;
}

/** Spreads `amount` over the nets, capped at their sum, and returns the amount applied. */
function applyOrderDiscount(netLines: readonly NetLine[], amount: Cents): Cents {
  const discount = Math.min(amount, sumNets(netLines));
  // Ties go to the lower productId, so scan order matters only among the lines of one product.
  const sortedLines = [...netLines].sort((a, b) =>
    compareStrings(a.line.productId, b.line.productId),
  );
  const shares = allocateAmount(
    discount,
    sortedLines.map(({ net }) => net),
  );
  sortedLines.forEach((netLine, index) => {
    netLine.net -= shares[index] ?? 0;
  });
  return discount;
}

function applyDiscount(netLines: readonly NetLine[], rule: PricingRule): Cents {
  return rule.scope === 'line'
    ? applyLineDiscount(netLines, rule)
    : applyOrderDiscount(netLines, getRuleAmount(rule, sumNets(netLines), 1));
}

function calculateFee(netLines: readonly NetLine[], rule: PricingRule): Cents {
  return rule.scope === 'line'
    ? sumAmounts(netLines.map(({ line, net }) => getRuleAmount(rule, net, line.qty)))
    : getRuleAmount(rule, sumNets(netLines), 1);
}

function calculateTax(base: Cents, rate: number, { pricesIncludeTax }: PricingInput): TaxByRate {
  if (!pricesIncludeTax) {
    return { rate, amount: applyRate(base, rate) };
  }
  const amount = extractTax(base, rate);
  return { rate, amount, net: base - amount };
}

/** The one place where totals are computed, for every screen, the receipt and the server. */
export function calculateTotals(input: PricingInput): CartTotals {
  const { lines, rules, reward, pricesIncludeTax } = input;

  const netLines = lines.map(line => ({ line, net: getLineTotal(line) }));
  const ruleLines = netLines.filter(({ line }) => !line.isExemptFromRules);
  const subtotal = sumNets(netLines);
  const sortedRules = [...rules].sort(compareRules);
  const adjustments: Adjustment[] = [];

  for (const rule of sortedRules.filter(({ kind }) => kind === 'discount')) {
    const amount = applyDiscount(ruleLines, rule);
    adjustments.push({ id: rule.id, kind: 'discount', name: rule.name, amount });
  }
  if (reward) {
    const amount = applyOrderDiscount(ruleLines, reward.value);
    adjustments.push({ id: reward.id, kind: 'reward', name: reward.name, amount });
  }

  const taxes: TaxByRate[] = [];
  const lineTotals = netLines.map(({ line, net }) => {
    const tax = calculateTax(net, line.taxRate, input);
    taxes.push(tax);
    return { net, tax: tax.amount };
  });

  const fees: CartTotals['fees'] = [];
  for (const rule of sortedRules.filter(({ kind }) => kind !== 'discount')) {
    const amount = lines.length > 0 ? calculateFee(ruleLines, rule) : 0;
    const rate = rule.taxRate ?? 0;
    adjustments.push({ id: rule.id, kind: 'fee', name: rule.name, amount });
    const tax = calculateTax(amount, rate, input);
    taxes.push(tax);
    fees.push({ id: rule.id, amount, tax: tax.amount });
  }

  const netTotal = sumNets(netLines);
  const feeTotal = sumAmounts(fees.map(fee => fee.amount));
  const taxTotal = sumAmounts(taxes.map(tax => tax.amount));
  return {
    subtotal,
    discountTotal: subtotal - netTotal,
    feeTotal,
    taxTotal,
    total: netTotal + feeTotal + (pricesIncludeTax ? 0 : taxTotal),
    adjustments,
    lines: lineTotals,
    fees: fees.sort((a, b) => compareStrings(a.id, b.id)),
    taxes: groupTaxesByRate(taxes),
  };
}
