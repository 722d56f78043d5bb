import { buildCartLine } from '../../../tests/support/builders';
import { DEFAULT_LOCALE } from '../../utils/locale';
import { quoteHeldCartTitle, summarizeHeldCart } from './heldCartSummary';

const HELD_CART = {
  label: 'Table 4',
  lines: [],
  cashierName: 'Sam Rivera',
  updatedAt: new Date(2020, 0, 4, 14, 38).toISOString(),
};

test('names the first two lines and counts the rest', () => {
  const lines = [
    buildCartLine({ nameSnapshot: 'Coffee', qty: 2 }),
    buildCartLine({ nameSnapshot: 'Bread' }),
    buildCartLine({ nameSnapshot: 'Milk', qty: 5 }),
  ];

  const summary = summarizeHeldCart({ ...HELD_CART, lines }, DEFAULT_LOCALE);

  expect(summary).toMatchObject({ lineNames: '2 × Coffee, Bread', unnamedLineCount: 1 });
});

test('lists the time, the cashier and the customer', () => {
  const summary = summarizeHeldCart({ ...HELD_CART, customerName: 'Maya Okafor' }, DEFAULT_LOCALE);

  expect(summary.details).toBe('Jan 4, 2:38 PM · Sam · Maya Okafor');
});

test('leaves out a customer who is already the title', () => {
  const summary = summarizeHeldCart(
    { ...HELD_CART, label: null, customerName: 'Maya Okafor' },
    DEFAULT_LOCALE,
  );

  expect(summary.details).toBe('Jan 4, 2:38 PM · Sam');
});

test('leaves out a time that is already the title', () => {
  const cart = { ...HELD_CART, label: null, updatedAt: new Date().toISOString() };

  expect(summarizeHeldCart(cart, DEFAULT_LOCALE).details).toBe('Sam');
});

test('titles a cart without a label or customer by its time', () => {
  expect(summarizeHeldCart({ ...HELD_CART, label: null }, DEFAULT_LOCALE).title).toBe('2:38 PM');
});

test('shortens a quoted title without splitting a surrogate pair', () => {
  const title = quoteHeldCartTitle({ ...HELD_CART, label: '🌶'.repeat(61) }, DEFAULT_LOCALE);

  expect(title).toBe(`“${'🌶'.repeat(59)}…”`);
});
