import { buildCartLine } from '../../../tests/support/builders';
import { createId } from '../../utils/createId';
import { DEFAULT_LOCALE } from '../../utils/locale';
import { createEmptyCart, type LocalHold } from './localCart';
import { createChangedCopy, exceedsHoldLimit } from './localHold';

function buildHold(lineCount: number, label?: string): LocalHold {
  const lines = Array.from({ length: lineCount }, () => buildCartLine({ id: createId() }));
  const cart = { ...createEmptyCart('cart-1', '2027-01-10T10:00:00Z'), lines, label };
  return { cart, cashierName: 'Sam Rivera', total: 0, uploadStarted: false };
}

test.each([
  [100, 30, false],
  [5, 2_000, true],
])('%d holds of %d lines exceed the limit: %s', (holdCount, lineCount, expected) => {
  const holds = Array.from({ length: holdCount }, () => buildHold(lineCount));

  expect(exceedsHoldLimit(holds)).toBe(expected);
});

test('shortens a label so that the mark of a copy fits in 60 characters', () => {
  const copy = createChangedCopy(buildHold(1, 'x'.repeat(60)), 'cart-2', DEFAULT_LOCALE);

  expect(copy.cart.label).toBe(`${'x'.repeat(44)}… (changed copy)`);
});
