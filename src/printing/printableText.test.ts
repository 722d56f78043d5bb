import { getCharacterSet } from './codePages';
import { isTextPrintable, toPrintableText } from './printableText';

const EPSON = getCharacterSet('epson');

test.each([
  ['keeps the characters of every code page', 'Œuf zł İş Φέτα Їжа №', 'Œuf zł İş Φέτα Їжа №'],
  ['composes a decomposed accent', 'cafe\u0301', 'café'],
  ['drops an accent that no code page has', 'Phở', 'Pho'],
  ['substitutes one character for an emoji', 'Hot 🌶\uFE0F', 'Hot ?'],
  ['substitutes other scripts', '緑茶', '??'],
  ['spells a currency sign that no code page has', '₹5 ₱5 ₺5', 'Rs5 PHP5 TL5'],
  ['replaces control characters with spaces', 'a\x1b\x1d\0\n\x7f\x9db', 'a      b'],
])('%s', (_behavior, text, expectedText) => {
  expect(toPrintableText(text, EPSON)).toBe(expectedText);
});

test('substitutes a script that this make lacks', () => {
  expect(toPrintableText('Φέτα', getCharacterSet('citizen'))).toBe('????');
});

test('substitutes the Latin letter of the same shape for a Cyrillic one that this make lacks', () => {
  expect(toPrintableText('Хл\u0456б', getCharacterSet('citizen'))).toBe('Хл\u0069б');
});

test.each([
  ['Хлеб', true],
  ['Guess Who?', true],
  ['緑茶', false],
])('isTextPrintable of %s is %s', (text, isPrintable) => {
  expect(isTextPrintable(text, EPSON)).toBe(isPrintable);
});
