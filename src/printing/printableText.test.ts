import { encodePrintableText, toPrintableText } from './printableText';

test.each([
  ['keeps Windows-1252 characters', 'Œuf “café” €', 'Œuf “café” €'],
  ['composes a decomposed accent', 'cafe\u0301', 'café'],
  ['drops an accent that the code page lacks', 'Győr', 'Gyor'],
  ['substitutes one character for an emoji', 'Hot 🌶\uFE0F', 'Hot ?'],
  ['substitutes other scripts', '緑茶', '??'],
  ['replaces control characters with spaces', 'a\x1b\x1d\0\n\x7f\x9db', 'a      b'],
])('%s', (_behavior, text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText);
});

test('encodes ASCII, Latin-1 and extended characters as Windows-1252', () => {
  expect(encodePrintableText('A?é€™Ÿ')).toEqual([0x41, 0x3f, 0xe9, 0x80, 0x99, 0x9f]);
});
