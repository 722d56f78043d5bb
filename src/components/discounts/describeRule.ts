import { formatRate, type Cents } from '../../domain/money/money';
import type { PricingRule } from '../../domain/pricing/pricingRule';

/** Formats what `rule` does: "10% off the order", "$0.25 off each item", "$4.50". */
export function describeRule(rule: PricingRule, formatAmount: (amount: Cents) => string): string {
  const value = rule.mode === 'percent' ? formatRate(rule.value / 100) : formatAmount(rule.value);
  const target = rule.scope === 'line' ? 'each item' : 'the order';
  if (rule.kind === 'discount') {
    return `${value} off ${target}`;
  }
  const fixedFee = rule.scope === 'line' ? `${value} per item` : value;
  const fee = rule.mode === 'percent' ? `${value} of ${target}` : fixedFee;
  return rule.taxRate ? `${fee} plus tax` : fee;
}
