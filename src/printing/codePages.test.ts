import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { PRINTER_MAKES } from '../domain/setup/printerSettings';
import { CODE_PAGE_NUMBERS, getCharacterSet, STAR_CODE_PAGE_NUMBERS } from './codePages';

// The fake printer shares CODE_PAGE_NUMBERS, so only this test can find a wrong number.
test.each(PRINTER_MAKES)('numbers the %s code pages as the reference encoder does', make => {
  const codepageMapping = make === 'generic' ? 'pos-5890' : make;

  for (const [codePage, codePageNumber] of CODE_PAGE_NUMBERS[make]) {
    const bytes = new ReceiptPrinterEncoder({ codepageMapping })
      .codepage(codePage)
      .text('a')
      .encode();

    expect([...bytes.slice(0, 3)]).toEqual([0x1b, 0x74, codePageNumber]);
  }
});

test.each(STAR_CODE_PAGE_NUMBERS)(
  "numbers Star's own %s as the reference encoder does",
  (codePage, codePageNumber) => {
    const bytes = new ReceiptPrinterEncoder({ language: 'star-line' })
      .codepage(codePage)
      .text('a')
      .encode();

    expect([...bytes.slice(0, 4)]).toEqual([0x1b, 0x1d, 0x74, codePageNumber]);
  },
);

test.each([
  ['€', 16, 0x80],
  ['ł', 18, 0x88],
  ['Я', 17, 0x9f],
  ['ğ', 13, 0xa7],
  ['Ω', 14, 0x97],
  ['ґ', 46, 0xb4],
])('finds %s in Epson code page %i', (character, codePageNumber, byte) => {
  expect(getCharacterSet('epson').get(character)).toEqual({
    pageCommand: [0x1b, 0x74, codePageNumber],
    byte,
  });
});
