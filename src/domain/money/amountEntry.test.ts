import { applyAmountKey, applyDigitKey } from './amountEntry';

describe('applyAmountKey', () => {
  test('shifts a digit in from the right', () => {
    expect(applyAmountKey(12, '5')).toBe(125);
  });

  test('shifts in two zeros for the 00 key', () => {
    expect(applyAmountKey(20, '00')).toBe(2000);
  });

  test('drops the last digit on backspace', () => {
    expect(applyAmountKey(1980, 'backspace')).toBe(198);
  });

  test('returns 0 when backspace removes the only digit', () => {
    expect(applyAmountKey(7, 'backspace')).toBe(0);
  });

  test('accepts the largest amount', () => {
    expect(applyAmountKey(9_999_999, '9')).toBe(99_999_999);
  });

  test('ignores a key that would exceed the largest amount', () => {
    expect(applyAmountKey(1_000_000, '00')).toBe(1_000_000);
  });

  test('ignores a key that would exceed a given maximum', () => {
    expect(applyAmountKey(100, '0', 999)).toBe(100);
  });
});

describe('applyDigitKey', () => {
  test('keeps leading zeros', () => {
    expect(applyDigitKey('00', '4', 8)).toBe('004');
  });

  test('ignores a digit beyond the maximum length', () => {
    expect(applyDigitKey('12345678', '9', 8)).toBe('12345678');
  });

  test('removes every digit on clear', () => {
    expect(applyDigitKey('1234', 'clear', 8)).toBe('');
  });
});
