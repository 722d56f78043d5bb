import { z } from 'zod';
import { buildPricingRule, buildProduct, buildSale } from '../../tests/support/builders';
import { receivedProductSchema } from './catalogApi';
import { readResponse } from './readResponse';
import { pricingRuleSchema } from './schemas/catalog';
import { customerListSchema } from './schemas/customers';
import { amountSchema, idSchema, timestampSchema } from './schemas/primitives';
import { cancelAttemptResponseSchema, saleSchema } from './schemas/sales';
import { storeProfileSchema } from './schemas/storeProfile';

const CUSTOMER = { id: 'c1', name: 'Ana', loyaltyPoints: 5 };

describe('another notation', () => {
  test.each([
    ['2027-01-10T09:30:00+0000', '2027-01-10T09:30:00+00:00'],
    ['2027-01-10T09:30:00.123-0530', '2027-01-10T09:30:00.123-05:30'],
    ['2027-01-10 09:30:00+02', '2027-01-10T09:30:00+02:00'],
    ['2027-01-10T09:30:00.123456', '2027-01-10T09:30:00.123456Z'],
  ])('reads the time %s', (text, value) => {
    expect(readResponse(timestampSchema, text)).toEqual({ ok: true, value, problems: [] });
  });

  test.each([{ customers: null }, {}])('reads %j as an empty list', body => {
    expect(readResponse(customerListSchema, body).value).toEqual({ customers: [] });
  });

  test('reads an absent null', () => {
    const reading = readResponse(cancelAttemptResponseSchema, { attemptId: 'a1' });

    expect(reading.value).toEqual({ attemptId: 'a1', sale: null });
  });

  test('reads a numeric id and sale number as text', () => {
    const reading = readResponse(saleSchema, { ...buildSale(), id: 7, number: 1042 });

    expect(reading).toMatchObject({ value: { id: '7', number: '1042' }, problems: [] });
  });

  test('does not read an id that JSON.parse has rounded', () => {
    expect(readResponse(idSchema, 2 ** 60).ok).toBe(false);
  });
});

describe('an unreadable part', () => {
  test('skips a row, and names its field without the value', () => {
    const customers = [{ ...CUSTOMER, loyaltyPoints: 'many' }, CUSTOMER];

    expect(readResponse(customerListSchema, { customers })).toEqual({
      ok: true,
      value: { customers: [CUSTOMER] },
      problems: ['customers[].loyaltyPoints: invalid_type'],
    });
  });

  test('omits an optional field', () => {
    const reading = readResponse(storeProfileSchema, { name: 'Shop', receiptFooter: ['Bye'] });

    expect(reading.value).toEqual({ name: 'Shop' });
  });

  test('reads an unknown tender method as other', () => {
    const tenders = [{ method: 'gift_card', amount: 500 }];

    const reading = readResponse(saleSchema, { ...buildSale(), tenders });

    expect(reading.value.tenders).toEqual([{ method: 'other', amount: 500 }]);
  });

  test('keeps a product without its unreadable barcode', () => {
    const product = {
      ...buildProduct(),
      barcode: [null, '123'],
      stockQty: null,
      trackStock: false,
    };

    expect(readResponse(receivedProductSchema, product).value).toMatchObject({
      stockQty: 0,
      barcode: ['123'],
    });
  });

  test('needs no rule for a schema that is added later', () => {
    const schema = z.object({ refunds: z.array(z.object({ id: idSchema, amount: amountSchema })) });

    const reading = readResponse(schema, { refunds: [{ id: 1, amount: 500 }, { id: 2 }] });

    expect(reading.value).toEqual({ refunds: [{ id: '1', amount: 500 }] });
  });
});

describe('what is never guessed', () => {
  test.each([null, '12.00', 12.5])('the price %j', price => {
    expect(readResponse(receivedProductSchema, { ...buildProduct(), price }).ok).toBe(false);
  });

  test('the optional tax rate of a fee', () => {
    expect(readResponse(pricingRuleSchema, { ...buildPricingRule(), taxRate: '10%' }).ok).toBe(
      false,
    );
  });

  test('the kind of a rule', () => {
    expect(readResponse(pricingRuleSchema, { ...buildPricingRule(), kind: 'bogo' }).ok).toBe(false);
  });

  test('a fixed value that its refinement rejects', () => {
    const rule = { ...buildPricingRule(), id: 1, mode: 'fixed', value: 2.5 };

    expect(readResponse(pricingRuleSchema, rule).ok).toBe(false);
  });

  test('a record without one of its lines', () => {
    const sale = buildSale();

    expect(readResponse(saleSchema, { ...sale, lines: [...sale.lines, {}] }).ok).toBe(false);
  });

  test('no sale, from an unreadable sale', () => {
    expect(readResponse(cancelAttemptResponseSchema, { attemptId: 'a1', sale: 'yes' }).ok).toBe(
      false,
    );
  });

  test('an empty list, from an object of another shape', () => {
    expect(readResponse(customerListSchema, { items: [CUSTOMER] }).ok).toBe(false);
  });
});
