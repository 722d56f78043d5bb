import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import {
  DOUBLE_TAP_INTERVAL_MS,
  isAccidentalTap,
  type Tap,
} from '../../../src/components/ui/doubleTap';
import { runThrottled } from './runThrottled';

/** Covers the rounding of timers and of event timestamps. */
const CLOCK_MARGIN_MS = 20;

type Point = Pick<Tap, 'x' | 'y'>;

const lastTaps = new WeakMap<Page, Tap>();

/** Waits until `control` is enabled, at rest and in view, and returns its center. */
async function getCenter(control: Locator): Promise<Point> {
  await control.click({ trial: true });
  return control.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Returns the center of `control` once a tap there would no longer complete a double tap. */
async function waitUntilTappable(control: Locator): Promise<Point> {
  const point = await getCenter(control);
  const lastTap = lastTaps.get(control.page());
  const timestampMs = Date.now() - CLOCK_MARGIN_MS;
  if (lastTap && isAccidentalTap({ ...point, timestampMs }, lastTap)) {
    await sleep(lastTap.timestampMs + DOUBLE_TAP_INTERVAL_MS - timestampMs);
  }
  return point;
}

/** Sends a tap whose events carry `timestampMs`, however late the page receives them. */
async function sendTap(page: Page, { x, y, timestampMs }: Tap): Promise<void> {
  await sleep(Math.max(0, timestampMs - Date.now()));
  const session = await page.context().newCDPSession(page);
  const event = { x, y, timestamp: timestampMs / 1000, button: 'left', clickCount: 1 } as const;
  await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
  await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
  await session.detach();
  lastTaps.set(page, { x, y, timestampMs });
}

/** Taps `control`. Like a cashier, it pauses first if the previous tap was at the same point. */
export async function tapLocator(control: Locator): Promise<void> {
  const point = await waitUntilTappable(control);
  await control.click();
  lastTaps.set(control.page(), { ...point, timestampMs: Date.now() });
}

/**
 * Taps the center of `control` twice on a slow device, `intervalMs` apart by the events'
 * timestamps. The second tap is delivered once `firstTapResult` is visible, so that it always meets
 * the changed screen.
 */
export async function doubleTapLocator(
  control: Locator,
  firstTapResult: Locator,
  intervalMs: number,
): Promise<void> {
  const point = await waitUntilTappable(control);
  const page = control.page();
  await runThrottled(page, async () => {
    const timestampMs = Date.now();
    await sendTap(page, { ...point, timestampMs });
    await expect(firstTapResult).toBeVisible();
    await sendTap(page, { ...point, timestampMs: timestampMs + intervalMs });
  });
}
