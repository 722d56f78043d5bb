import { isSamePhone, isValidPhone, normalizePhone } from './phone';

test.each([
  [' 555  010\u00A04477\n', '555 010 4477'],
  ['555\u2011010\u20134477', '555-010-4477'],
  ['\u202A+1 (555) 010-4477\u202C', '+1 (555) 010-4477'],
  ['＋１５５５０１０４４７７', '+15550104477'],
  ['٠٥٥٥٠١٠٤٤٧٧', '05550104477'],
  ['tel:+15550104477', '+15550104477'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each([
  '5550104477',
  '(555) 010-4477',
  '555.010.4477',
  '+44 (0)20 7946 0958',
  '030/901820-0',
  '(+34) 612 345 678',
])('accepts %j', phone => {
  expect(isValidPhone(phone)).toBe(true);
});

test.each(['', '555 010', '0000000000', '1234567890123456', '555-CALL-NOW', '555+0104477'])(
  'rejects %j',
  phone => {
    expect(isValidPhone(phone)).toBe(false);
  },
);

test.each([
  ['(555) 010-4477', '555.010.4477'],
  ['(555) 010-4477', '+1 555 010 4477'],
  ['1-555-010-4477', '5550104477'],
  ['0170 1234567', '+49 170 1234567'],
  ['0049 170 1234567', '+49 (0)170 1234567'],
])('%j is the same number as %j', (a, b) => {
  expect(isSamePhone(a, b)).toBe(true);
});

test.each([
  ['(555) 010-4477', '(556) 010-4477'],
  ['(555) 210-4477', '210-4477'],
  ['+49 170 1234567', '+43 170 1234567'],
  ['', ''],
])('%j is not the same number as %j', (a, b) => {
  expect(isSamePhone(a, b)).toBe(false);
});
