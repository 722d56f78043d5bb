import { formatMoney, formatRate } from '../../domain/money/money';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import type { Locale } from '../../utils/locale';

/** Formats what `rule` does: "10% off the order", "$0.25 off each item", "$4.50". */
export function describeRule(
  rule: PricingRule,
  locale: Locale,
  pricesIncludeTax?: boolean | null,
): string {
  const value =
    rule.mode === 'percent'
      ? formatRate(rule.value / 100, locale)
      : formatMoney(rule.value, locale);
  const target = rule.scope === 'line' ? 'each item' : 'the order';
  if (rule.kind === 'discount') {
    return `${value} off ${target}`;
  }
  const fixedFee = rule.scope === 'line' ? `${value} per item` : value;
  const fee = rule.mode === 'percent' ? `${value} of ${target}` : fixedFee;
  return rule.taxRate && !pricesIncludeTax ? `${fee} plus tax` : fee;
}
