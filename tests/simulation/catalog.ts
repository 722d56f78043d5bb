import { CUSTOMERS, LOYALTY_REWARDS, PRICING_RULES, PRODUCTS } from '../../dev/fixtures';

/** Few products and customers, so that the registers compete for the same stock and points. */
export const CATALOG = {
  products: PRODUCTS.filter(product => product.active && product.trackStock).slice(0, 8),
  customers: CUSTOMERS.slice(0, 3),
  rules: PRICING_RULES.filter(rule => rule.active),
  rewards: LOYALTY_REWARDS,
};
