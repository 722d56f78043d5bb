const DLE = 0x10;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

export const LINE_FEED = 0x0a;

/** Resets the printer, leaves double-byte mode and selects font A. */
export const INITIALIZE = [ESC, 0x40, FS, 0x2e, ESC, 0x4d, 0];

export const ALIGN_CENTER = [ESC, 0x61, 1];

/** Feeds the four lines between the print head and the cutter, then cuts partially. */
export const FEED_AND_CUT = [LINE_FEED, LINE_FEED, LINE_FEED, LINE_FEED, GS, 0x56, 1];

/** ESC p: pin 2, 100 ms on and 500 ms off. It waits in the buffer while the printer is offline. */
export const DRAWER_PULSE = [ESC, 0x70, 0, 50, 250];

/** DLE DC4 1: pin 2, 100 ms. It runs on arrival, even offline, but not every model has it. */
export const REAL_TIME_DRAWER_PULSE = [DLE, 0x14, 1, 0, 1];

/** DLE EOT 2 (offline cause) and DLE EOT 4 (paper sensor). Each gets one byte, on arrival. */
export const STATUS_QUERY = [DLE, 0x04, 2, DLE, 0x04, 4];

/** GS r 1. It gets one byte, after all earlier commands have been executed. */
export const COMPLETION_QUERY = [GS, 0x72, 1];

export function encodeCodePage(codePageNumber: number): number[] {
  return [ESC, 0x74, codePageNumber];
}

/** ESC GS t, which only Star printers have. */
export function encodeStarCodePage(codePageNumber: number): number[] {
  return [ESC, GS, 0x74, codePageNumber];
}

export function encodeTextStyle(isBold: boolean, widthScale: 1 | 2, heightScale: 1 | 2): number[] {
  return [ESC, 0x45, Number(isBold), GS, 0x21, (widthScale - 1) * 16 + (heightScale - 1)];
}

/** Code 128 set B, 60 dots high, with the ASCII `value` below. Wider bars would overflow 58 mm. */
export function encodeBarcode(value: string): number[] {
  const data = Array.from(`{B${value}`, character => character.charCodeAt(0));
  return [GS, 0x68, 60, GS, 0x77, 2, GS, 0x48, 2, GS, 0x6b, 73, data.length, ...data];
}
