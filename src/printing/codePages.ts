import CodepageEncoder, { type Codepage } from '@point-of-sale/codepage-encoder';
import type { PrinterMake } from '../domain/setup/printerSettings';
import { encodeCodePage, encodeStarCodePage } from './escPosCommands';

/**
 * The `ESC t` number of each code page in use, in order of preference: older models of a make have
 * only the first three. Right-to-left and Thai pages are omitted, because their text needs shaping.
 */
export const CODE_PAGE_NUMBERS: Record<PrinterMake, readonly [Codepage, number][]> = {
  epson: [
    ['windows1252', 16],
    ['cp852', 18],
    ['cp866', 17],
    ['cp857', 13],
    ['cp737', 14],
    ['windows1251', 46],
    ['windows1253', 47],
    ['windows1257', 51],
    ['rk1048', 53],
  ],
  bixolon: [
    ['windows1252', 16],
    ['cp852', 18],
    ['cp866', 17],
    ['cp857', 37],
    ['cp737', 29],
    ['windows1251', 28],
    ['windows1253', 24],
    ['windows1257', 26],
  ],
  citizen: [
    ['windows1252', 16],
    ['cp852', 6],
    ['cp866', 7],
    ['cp857', 8],
  ],
  star: [
    ['windows1252', 16],
    ['cp852', 18],
    ['cp866', 17],
  ],
  xprinter: [
    ['windows1252', 16],
    ['cp852', 18],
    ['cp866', 17],
    ['cp737', 24],
    ['windows1251', 23],
    ['windows1253', 7],
    ['windows1257', 25],
  ],
  generic: [
    ['windows1252', 16],
    ['cp852', 18],
    ['cp866', 17],
    ['cp857', 61],
    ['cp737', 24],
    ['windows1251', 23],
    ['windows1253', 90],
    ['windows1257', 25],
  ],
};

/** The `ESC GS t` numbers of the pages that a Star printer has, but not under `ESC t`. */
export const STAR_CODE_PAGE_NUMBERS: readonly [Codepage, number][] = [
  ['cp737', 15],
  ['windows1251', 34],
];

/** The lower half of a code page is ASCII, and maps some symbols, such as "←", to control bytes. */
const FIRST_EXTENDED_BYTE = 0x80;

interface ExtendedCharacter {
  /** The command that selects its code page. The characters of one page share the array. */
  pageCommand: readonly number[];
  byte: number;
}

/** Each non-ASCII character that a printer has. */
export type CharacterSet = ReadonlyMap<string, ExtendedCharacter>;

const characterSets = new Map<PrinterMake, CharacterSet>();

function listPageCommands(make: PrinterMake): (readonly [Codepage, number[]])[] {
  const starPages = make === 'star' ? STAR_CODE_PAGE_NUMBERS : [];
  return [
    ...CODE_PAGE_NUMBERS[make].map(([page, number]) => [page, encodeCodePage(number)] as const),
    ...starPages.map(([page, number]) => [page, encodeStarCodePage(number)] as const),
  ];
}

function buildCharacterSet(make: PrinterMake): CharacterSet {
  const characterSet = new Map<string, ExtendedCharacter>();
  for (const [codePage, pageCommand] of listPageCommands(make)) {
    // `encode` would clone and scan this table on every call.
    CodepageEncoder.getCodepoints(codePage, true).forEach((codePoint, byte) => {
      const character = String.fromCodePoint(codePoint);
      if (byte >= FIRST_EXTENDED_BYTE && !characterSet.has(character)) {
        characterSet.set(character, { pageCommand, byte });
      }
    });
  }
  return characterSet;
}

export function getCharacterSet(make: PrinterMake): CharacterSet {
  const characterSet = characterSets.get(make) ?? buildCharacterSet(make);
  characterSets.set(make, characterSet);
  return characterSet;
}
