import type { Page } from '@playwright/test';
import { typography } from '../../../src/theme';

/** The variants that follow the system text size. Display amounts shrink to fit instead. */
const SCALING_VARIANTS = ['title', 'amount', 'heading', 'subheading', 'body', 'caption'] as const;

/** Scales text as the system's text size does, which react-native-web ignores. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  const rules = SCALING_VARIANTS.map(variant => {
    const { fontSize, lineHeight } = typography[variant];
    return `[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * fontScale}px !important;
      line-height: ${lineHeight * fontScale}px !important;
    }`;
  });
  await page.addStyleTag({ content: rules.join('\n') });
}

function getSafeAreaInsets(layout: string): Record<string, number> {
  switch (layout) {
    case 'phone':
      return { top: 47, bottom: 34 };
    case 'phone-landscape':
      return { left: 47, right: 47, bottom: 21 };
    default:
      return { top: 24, bottom: 20 };
  }
}

/** Applies the insets of a typical device of `layout`. Call it before the page loads. */
export async function emulateSafeArea(page: Page, layout: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(layout) });
}
