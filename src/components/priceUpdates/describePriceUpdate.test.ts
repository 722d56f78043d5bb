import { buildCartLine, buildProduct } from '../../../tests/support/builders';
import { DEFAULT_LOCALE } from '../../utils/locale';
import { describePriceUpdate } from './describePriceUpdate';

test.each([
  [{ price: 1200 }, '$10.00 to $12.00'],
  [{ taxRate: 0.0725 }, 'Tax 0% to 7.25%'],
  [{ price: 900, taxRate: 0.05 }, '$10.00 to $9.00, tax 0% to 5%'],
])('describes the change %j as "%s"', (fields, expectedText) => {
  const text = describePriceUpdate(buildCartLine(), buildProduct(fields), DEFAULT_LOCALE);

  expect(text).toBe(expectedText);
});
