import type { Page } from '@playwright/test';

export interface Device {
  viewport: { width: number; height: number };
  /** The status bar, the notch, and the home or navigation bar. */
  insets: { top?: number; bottom?: number; left?: number; right?: number };
}

/** The windows with the least room for a keypad. Android's three-button bar takes 48. */
export const LOW_DEVICES = {
  'phone-small': { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 48 } },
  'phone-landscape': {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  'phone-small-landscape': {
    viewport: { width: 800, height: 360 },
    insets: { top: 24, right: 48 },
  },
  'tablet-small': { viewport: { width: 960, height: 600 }, insets: { top: 24, bottom: 48 } },
} satisfies Record<string, Device>;

export const DEVICES: Record<string, Device> = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  ...LOW_DEVICES,
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

/** Call it before the page loads. */
export async function emulateSafeArea(page: Page, { insets }: Device): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Whether Sell shows the cart beside the catalog, as on a tablet in landscape. */
export function hasCartPane(page: Page): boolean {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  return width > height && height >= 600;
}

export const VIEWPORTS = {
  'a phone': { width: 390, height: 844 },
  'a small phone': { width: 360, height: 640 },
  'a phone in landscape': { width: 844, height: 390 },
  'a tablet in portrait': { width: 820, height: 1180 },
  'a tablet in landscape': { width: 1180, height: 820 },
};
