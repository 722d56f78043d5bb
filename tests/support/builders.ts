import { toWireLine } from '../../src/api/mappers';
import type { CartLine } from '../../src/domain/cart/cart';
import type { Product } from '../../src/domain/catalog/product';
import type { LoyaltyReward } from '../../src/domain/customer/customer';
import type { PricingRule } from '../../src/domain/pricing/pricingRule';
import type { Sale } from '../../src/domain/sale/sale';

export function buildCartLine(overrides: Partial<CartLine> = {}): CartLine {
  const { productId = 'a' } = overrides;
  return {
    id: `line-of-${productId}`,
    productId,
    nameSnapshot: 'Tea',
    unitPrice: 1000,
    qty: 1,
    taxRate: 0,
    ...overrides,
  };
}

export function buildPricingRule(overrides: Partial<PricingRule> = {}): PricingRule {
  return {
    id: 'rule',
    name: 'Rule',
    kind: 'discount',
    mode: 'percent',
    value: 10,
    scope: 'order',
    managerOnly: false,
    active: true,
    ...overrides,
  };
}

export function buildReward(overrides: Partial<LoyaltyReward> = {}): LoyaltyReward {
  return { id: 'reward', name: '$5 off', pointsCost: 50, value: 500, ...overrides };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'a',
    sku: 'SKU-A',
    barcode: [],
    name: 'Tea',
    price: 1000,
    taxRate: 0,
    stockQty: 100,
    trackStock: true,
    active: true,
    updatedAt: '2027-01-04T09:00:00.000Z',
    revision: 1,
    ...overrides,
  };
}

export function buildSale(overrides: Partial<Sale> = {}): Sale {
  return {
    id: 'sale',
    number: '1042',
    attemptId: 'attempt',
    cartId: 'cart',
    registerSessionId: 'register-session',
    cashierName: 'Sam Rivera',
    lines: [toWireLine(buildCartLine())],
    adjustments: [],
    taxes: [],
    subtotal: 1000,
    discountTotal: 0,
    feeTotal: 0,
    taxTotal: 0,
    total: 1000,
    tenders: [{ method: 'cash', amount: 1000, tendered: 1000 }],
    changeDue: 0,
    pointsEarned: 0,
    createdAt: '2027-01-04T14:41:00.000Z',
    ...overrides,
  };
}
