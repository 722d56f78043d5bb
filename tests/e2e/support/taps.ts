import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import {
  DOUBLE_TAP_INTERVAL_MS,
  isAccidentalTap,
  type Tap,
} from '../../../src/components/ui/doubleTap';

/** Covers the rounding of timers and of event timestamps. */
const CLOCK_MARGIN_MS = 20;

const lastTaps = new WeakMap<Page, Tap>();

/** Waits until `control` is enabled, at rest and in view, and returns its center. */
async function getCenter(control: Locator): Promise<{ x: number; y: number }> {
  await control.click({ trial: true });
  return control.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Taps `control`. Like a cashier, it pauses first if the previous tap was at the same point. */
export async function tapLocator(control: Locator): Promise<void> {
  const point = await getCenter(control);
  const lastTap = lastTaps.get(control.page());
  if (
    lastTap &&
    isAccidentalTap({ ...point, timestampMs: Date.now() - CLOCK_MARGIN_MS }, lastTap)
  ) {
    await sleep(lastTap.timestampMs + DOUBLE_TAP_INTERVAL_MS + CLOCK_MARGIN_MS - Date.now());
  }
  await control.click();
  lastTaps.set(control.page(), { ...point, timestampMs: Date.now() });
}
