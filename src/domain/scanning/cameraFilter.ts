import { extractGtins, normalizeScan } from './barcode';

/** The radius of the aiming frame on a small phone, in the unit of `distanceFromCenter`. */
const MAX_DISTANCE_FROM_CENTER = 0.4;
/** A decoder misses a code in some frames, during which a neighboring code must not be selected. */
const MAX_DECODE_GAP_MS = 300;
/** A QR code often decodes before the barcode on the same pack. */
const UNKNOWN_2D_DELAY_MS = 600;

export interface DetectedCode {
  value: string;
  /** True for QR, Data Matrix, PDF417 and Aztec. */
  is2D: boolean;
  /** From the center of the image, as a fraction of its shorter side. */
  distanceFromCenter: number;
}

/** Takes the codes of a camera frame and its time, and returns the one that counts as a scan. */
export type CameraFilter = (codes: readonly DetectedCode[], nowMs: number) => string | null;

interface CameraFilterOptions {
  /** How long a product must be out of view before it counts again. */
  repeatIntervalMs: number;
  findProductIds(code: string): string[];
}

/** A product, or an unknown code, for as long as it stays in view. */
interface Detection {
  code: DetectedCode;
  isKnown: boolean;
  firstSeenMs: number;
  lastSeenMs: number;
  /** True once it was counted, or ignored until it leaves the view. */
  isHandled: boolean;
}

/** Orders catalog matches first, then by distance. */
function compareDetections(a: Detection, b: Detection): number {
  return (
    Number(b.isKnown) - Number(a.isKnown) || a.code.distanceFromCenter - b.code.distanceFromCenter
  );
}

function isUnknown2D({ isKnown, code }: Detection): boolean {
  return !isKnown && code.is2D;
}

/** A camera reports every code in its image, in every frame. The filter selects the intended one. */
export function createCameraFilter(options: CameraFilterOptions): CameraFilter {
  const { repeatIntervalMs, findProductIds } = options;
  const detectionsByKey = new Map<string, Detection>();

  function recordCode(code: DetectedCode, nowMs: number): void {
    const productIds = findProductIds(code.value);
    const isKnown = productIds.length > 0;
    // A pack's EAN and its GS1 QR code share a key, whether or not the catalog has the product.
    const key = isKnown
      ? `product ${productIds.join()}`
      : `code ${extractGtins(normalizeScan(code.value))[0] ?? code.value}`;
    const { firstSeenMs = nowMs, isHandled = false } = detectionsByKey.get(key) ?? {};
    // Reinserted, so that the map stays in the order of the last detection.
    detectionsByKey.delete(key);
    detectionsByKey.set(key, { code, isKnown, firstSeenMs, lastSeenMs: nowMs, isHandled });
  }

  function selectDetection(nowMs: number): Detection | undefined {
    // The most recent first, which decides a tie.
    const detections = [...detectionsByKey.values()].reverse();
    const isPackInView = detections.some(detection => detection.isKnown);
    if (isPackInView) {
      detections.filter(isUnknown2D).forEach(detection => (detection.isHandled = true));
    }
    return detections
      .filter(({ lastSeenMs }) => nowMs - lastSeenMs <= MAX_DECODE_GAP_MS)
      .filter(({ code }) => code.distanceFromCenter <= MAX_DISTANCE_FROM_CENTER)
      .sort(compareDetections)[0];
  }

  return (codes, nowMs) => {
    for (const [key, { lastSeenMs }] of detectionsByKey) {
      if (nowMs - lastSeenMs >= repeatIntervalMs) {
        detectionsByKey.delete(key);
      }
    }
    // The farthest first, so that a product with two codes keeps the nearer one.
    [...codes]
      .sort((a, b) => b.distanceFromCenter - a.distanceFromCenter)
      .forEach(code => recordCode(code, nowMs));

    const detection = selectDetection(nowMs);
    if (!detection || detection.isHandled) {
      return null;
    }
    if (isUnknown2D(detection) && nowMs - detection.firstSeenMs < UNKNOWN_2D_DELAY_MS) {
      return null;
    }
    detection.isHandled = true;
    return detection.code.value;
  };
}
