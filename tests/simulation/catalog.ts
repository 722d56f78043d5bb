import {
  CUSTOMERS,
  getProductByName,
  LOYALTY_REWARDS,
  PRICING_RULES,
  PRODUCTS,
} from '../../dev/fixtures';

const PLAIN_PRODUCTS = PRODUCTS.filter(product => product.active && product.trackStock).slice(0, 6);

/** The products that a cashier picks. Smoked Turkey is weighed, and has a stock that must stay. */
export const PICKED_PRODUCTS = {
  plain: PLAIN_PRODUCTS,
  other: ['Smoked Turkey', 'Other grocery', 'Pinot Noir 750 ml', 'Mineral Water 1 L'].map(
    getProductByName,
  ),
};

/** Few products and customers, so that the registers compete for the same stock and points. */
export const CATALOG = {
  products: [
    ...PLAIN_PRODUCTS,
    ...PICKED_PRODUCTS.other,
    ...['Yellow Onions', 'Bottle deposit'].map(getProductByName),
  ],
  customers: CUSTOMERS.slice(0, 3),
  rules: PRICING_RULES.filter(rule => rule.active),
  rewards: LOYALTY_REWARDS,
};
