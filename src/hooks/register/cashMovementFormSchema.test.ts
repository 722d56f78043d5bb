import { createCashMovementFormSchema } from './cashMovementFormSchema';

test.each([
  [{ amount: 0, reason: 'Change' }, 'Enter an amount.'],
  [{ amount: 500, reason: '   ' }, 'Choose or type a reason.'],
  [{ amount: 500, reason: 'x'.repeat(121) }, 'Use at most 120 characters.'],
])('rejects invalid cash in fields, case %#', (fields, expectedMessage) => {
  const result = createCashMovementFormSchema('cash_in').safeParse(fields);

  expect(result.error.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

test('trims the reason', () => {
  const fields = createCashMovementFormSchema('cash_out').parse({ amount: 1, reason: ' Milk ' });

  expect(fields.reason).toBe('Milk');
});

test('needs no amount to open the drawer', () => {
  const schema = createCashMovementFormSchema('drawer_open');

  expect(schema.safeParse({ amount: 0, reason: 'Swap bills' }).success).toBe(true);
});
