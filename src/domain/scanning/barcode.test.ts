import fc from 'fast-check';
import { expandUpcE, extractGtins, getGtinForms, isValidGtin, normalizeScan } from './barcode';

const SEED = 20_270_110;

function generateDigits(length: number) {
  return fc.string({
    unit: fc.constantFrom(...'0123456789'),
    minLength: length,
    maxLength: length,
  });
}

function appendEachDigit(payload: string): string[] {
  return [...'0123456789'].map(digit => payload + digit);
}

describe('normalizeScan', () => {
  test.each([
    ['an AIM prefix', ']E04006381333931', '4006381333931'],
    ['surrounding whitespace', ' 4006381333931\r\n', '4006381333931'],
    ['a leading group separator', ']C1\u001d0104006381333931', '0104006381333931'],
  ])('strips %s', (_description, scan, expectedCode) => {
    expect(normalizeScan(scan)).toBe(expectedCode);
  });

  test('keeps leading zeros, case and inner spaces', () => {
    expect(normalizeScan('0042 aB')).toBe('0042 aB');
  });
});

describe('isValidGtin', () => {
  test('rejects a length that no GTIN has', () => {
    expect(isValidGtin('0000')).toBe(false);
  });

  test('accepts exactly one check digit for any payload', () => {
    const payloads = fc.constantFrom(7, 11, 12, 13).chain(generateDigits);

    fc.assert(
      fc.property(payloads, payload => {
        expect(appendEachDigit(payload).filter(isValidGtin)).toHaveLength(1);
      }),
      { seed: SEED },
    );
  });
});

describe('expandUpcE', () => {
  test.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands %s to %s', (upcE, expectedUpcA) => {
    expect(expandUpcE(upcE)).toBe(expectedUpcA);
  });

  test('returns null for a wrong check digit', () => {
    expect(expandUpcE('04252615')).toBeNull();
  });
});

describe('extractGtins', () => {
  test.each([
    '036000291452',
    '0036000291452',
    '00036000291452',
    '010003600029145210LOT7\u001d17270101',
    '(01)00036000291452(10)LOT7',
    'https://id.example/01/00036000291452/10/LOT7?17=270101',
    'HTTPS://ID.EXAMPLE/shop/01/036000291452',
  ])('reads the GTIN of %j', code => {
    expect(extractGtins(code)).toEqual(['00036000291452']);
  });

  test('reads no GTIN from a code with a wrong check digit', () => {
    expect(extractGtins('036000291453')).toEqual([]);
  });

  test('reads 8 digits that are valid both ways as an EAN-8 first, then as a UPC-E', () => {
    expect(extractGtins('01234565')).toEqual(['00000001234565', '00012345000065']);
  });
});

describe('getGtinForms', () => {
  test('lists only the forms that drop no significant digit', () => {
    expect(getGtinForms('04006381333931')).toEqual(['4006381333931', '04006381333931']);
  });

  test('includes every UPC-E in the forms of its UPC-A', () => {
    fc.assert(
      fc.property(fc.constantFrom('0', '1'), generateDigits(6), (numberSystem, digits) => {
        const upcE = appendEachDigit(numberSystem + digits).find(expandUpcE) ?? '';

        expect(getGtinForms(`00${expandUpcE(upcE)}`)).toContain(upcE);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});
