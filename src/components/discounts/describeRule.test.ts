import { buildPricingRule } from '../../../tests/support/builders';
import { DEFAULT_LOCALE } from '../../utils/locale';
import { describeRule } from './describeRule';

test.each([
  ['12.5% off the order', { value: 12.5 }],
  ['10% off each item', { scope: 'line' }],
  ['$5.00 off the order', { mode: 'fixed', value: 500 }],
  ['$0.25 off each item', { mode: 'fixed', scope: 'line', value: 25 }],
  ['10% of the order', { kind: 'service_fee' }],
  ['10% of each item', { kind: 'service_fee', scope: 'line' }],
  ['$4.50', { kind: 'delivery_fee', mode: 'fixed', value: 450 }],
  ['$0.10 per item', { kind: 'service_fee', mode: 'fixed', scope: 'line' }],
  ['$4.50 plus tax', { kind: 'delivery_fee', mode: 'fixed', value: 450, taxRate: 0.1 }],
])('describes a rule as "%s"', (expected, fields) => {
  expect(describeRule(buildPricingRule(fields), DEFAULT_LOCALE)).toBe(expected);
});
