import { extractScan } from './extractScan';

const KNOWN_CODES = ['412700112097', '11209', 'TOTE-0042', 'TOTE'];
const CRITERIA = { isKnownCode: (text: string) => KNOWN_CODES.includes(text), keyIntervalMs: 60 };
const SCANNER_DURATION_MS = 100;
const TYPING_DURATION_MS = 2_000;

function submitKeys(previousText: string, keys: string, burstDurationMs: number, criteria = {}) {
  return extractScan(
    { text: previousText + keys, previousText, burstDurationMs },
    { ...CRITERIA, ...criteria },
  );
}

describe('at the speed of a scanner', () => {
  test.each([
    ['an unknown code', '', '036000291452'],
    ['a barcode after typed digits', 'Table 4', '412700112097'],
    ['a short code after a word', 'ma', '20041'],
    ['a known code of letters', 'milk', 'TOTE'],
    ['a link', 'Ann', 'https://example.com/a'],
    ['the whole of an unknown barcode that ends in a known one', '', '9412700112097'],
    ['the whole of that barcode after a word', 'milk', '9412700112097'],
    ['the whole of an unknown label that ends in a known code', '', 'XTOTE-0042'],
  ])('finds %s', (_description, typedText, scan) => {
    expect(submitKeys(typedText, scan, SCANNER_DURATION_MS)).toEqual({ scan, typedText });
  });

  test.each(['choclate', 'Table 4', '12'])('reads the queued keys "%s" as typing', keys => {
    expect(submitKeys('', keys, SCANNER_DURATION_MS)).toBeNull();
  });

  test('finds a scan at a caret inside the text', () => {
    const submitted = {
      text: 'Ann20041 Lee',
      previousText: 'Ann Lee',
      burstDurationMs: SCANNER_DURATION_MS,
    };

    expect(extractScan(submitted, CRITERIA)).toEqual({ scan: '20041', typedText: 'Ann Lee' });
  });
});

describe('at the speed of typing', () => {
  test.each(['004417', '5550104477', '11209'])('leaves %s in the field', keys => {
    expect(submitKeys('', keys, TYPING_DURATION_MS)).toBeNull();
  });

  test.each([
    ['after a pause', 'A1', '412700112097', 'A1'],
    ['straight after a word', '', 'milk412700112097', 'milk'],
    ['with a pause inside it', '4127', '00112097', ''],
  ])('finds a catalog barcode %s', (_description, previousText, keys, typedText) => {
    expect(submitKeys(previousText, keys, TYPING_DURATION_MS)).toEqual({
      scan: '412700112097',
      typedText,
    });
  });

  test('leaves a catalog barcode in the field if Enter follows a pause', () => {
    expect(submitKeys('Refund 412700112097', '', TYPING_DURATION_MS)).toBeNull();
  });

  test('finds the whole number in a field that takes typed codes', () => {
    const criteria = { isTypedCode: (text: string) => /^\d+$/.test(text) };

    expect(submitKeys('milk9412700112097', '', TYPING_DURATION_MS, criteria)).toEqual({
      scan: '9412700112097',
      typedText: 'milk',
    });
  });
});
