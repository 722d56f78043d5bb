import type { Page } from '@playwright/test';
import { typography } from '../../../src/theme';

/** The variants that follow the system text size. Display amounts shrink to fit instead. */
const SCALING_VARIANTS = ['title', 'amount', 'heading', 'subheading', 'body', 'caption'] as const;

/**
 * Scales text as the system's text size does, which react-native-web ignores. The window's
 * `fontScale` stays 1, so product tiles keep their size here, while on a device they grow.
 */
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
