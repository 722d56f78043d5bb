import { createCameraFilter, type DetectedCode } from './cameraFilter';

const PRODUCT_IDS: Record<string, string[]> = { TEA: ['tea'], TEA_QR: ['tea'], MILK: ['milk'] };

function build1D(value: string, distanceFromCenter = 0): DetectedCode {
  return { value, is2D: false, distanceFromCenter };
}

function build2D(value: string, distanceFromCenter = 0): DetectedCode {
  return { value, is2D: true, distanceFromCenter };
}

/** Returns the scans of the frames, which are keyed by their time in milliseconds. */
function filterFrames(codesByTime: Record<number, DetectedCode[]>): string[] {
  const filterCodes = createCameraFilter({
    repeatIntervalMs: 1000,
    findProductIds: code => PRODUCT_IDS[code] ?? [],
  });
  return Object.entries(codesByTime).flatMap(
    ([nowMs, codes]) => filterCodes(codes, Number(nowMs)) ?? [],
  );
}

describe('repeats', () => {
  const tea = [build1D('TEA')];

  test('counts a code once for as long as it stays in view', () => {
    expect(filterFrames({ 0: tea, 900: tea, 1800: tea, 2700: tea })).toEqual(['TEA']);
  });

  test('counts a code again after it was out of view for the interval', () => {
    expect(filterFrames({ 0: tea, 1000: tea })).toEqual(['TEA', 'TEA']);
  });

  test('counts another product at once', () => {
    expect(filterFrames({ 0: tea, 30: [build1D('MILK')] })).toEqual(['TEA', 'MILK']);
  });

  test('counts the barcode and the QR code of one product once', () => {
    expect(filterFrames({ 0: tea, 500: [build2D('TEA_QR')] })).toEqual(['TEA']);
  });

  test('reports the barcode and the GS1 QR code of an unknown product once', () => {
    const qrCode = [build2D('https://id.gs1.org/01/04006381333931')];

    const scans = filterFrames({ 0: [build1D('4006381333931')], 500: qrCode, 1200: qrCode });

    expect(scans).toEqual(['4006381333931']);
  });
});

describe('several codes in view', () => {
  const teaCentered = [build1D('MILK', 0.3), build1D('TEA', 0.1)];
  const milkCentered = [build1D('MILK', 0.1), build1D('TEA', 0.3)];

  test('counts only the code nearest the center', () => {
    expect(filterFrames({ 0: teaCentered, 500: teaCentered })).toEqual(['TEA']);
  });

  test('prefers a catalog match to a nearer unknown code', () => {
    expect(filterFrames({ 0: [build1D('SERIAL'), build1D('TEA', 0.3)] })).toEqual(['TEA']);
  });

  test('ignores a product outside the frame', () => {
    expect(filterFrames({ 0: [build1D('UNKNOWN'), build1D('TEA', 0.6)] })).toEqual(['UNKNOWN']);
  });

  test('does not count the neighbor when a frame misses the centered code', () => {
    expect(filterFrames({ 0: teaCentered, 60: [build1D('MILK', 0.3)] })).toEqual(['TEA']);
  });

  test('counts each product once while the camera moves between them', () => {
    const scans = filterFrames({ 0: teaCentered, 500: milkCentered, 1000: teaCentered });

    expect(scans).toEqual(['TEA', 'MILK']);
  });

  test('locates a product by the nearer of its codes', () => {
    const codes = [build1D('TEA', 0.1), build1D('MILK', 0.2), build2D('TEA_QR', 0.3)];

    expect(filterFrames({ 0: codes })).toEqual(['TEA']);
  });
});

describe('an unknown 2D code', () => {
  const promotion = [build2D('PROMOTION')];

  test('is ignored on a recognized pack, for as long as it stays in view', () => {
    const scans = filterFrames({ 0: [build1D('TEA')], 500: promotion, 1400: promotion });

    expect(scans).toEqual(['TEA']);
  });

  test('is ignored when it decodes before the barcode of its pack', () => {
    const scans = filterFrames({ 0: promotion, 200: [build1D('TEA', 0.2)], 900: promotion });

    expect(scans).toEqual(['TEA']);
  });

  test('is reported after it was alone in view', () => {
    expect(filterFrames({ 0: promotion, 600: promotion })).toEqual(['PROMOTION']);
  });
});
