import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { sizes } from '../../../src/theme';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=checkbox], [role=menuitem], [role=tab]';
/** The preview's own controls, which are no part of the app. */
const SAMPLE_BARCODES_SELECTOR = '.camera-samples';
/** Invisible, and filled by a handheld scanner only. */
const SCANNER_INPUT_SELECTOR = '[aria-label="Barcode scanner input"]';

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page to merge the results of frames, and the app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(SAMPLE_BARCODES_SELECTOR)
    // A browser scrolls with the arrow keys only while focus is inside the region. A native
    // scroll view has scroll actions of its own.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
      .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], { minSize, ignoredSelector }) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest(ignoredSelector))
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(control => {
          const name = control.ariaLabel ?? control.textContent;
          return `"${name}" is ${control.offsetWidth} × ${control.offsetHeight}`;
        }),
    {
      minSize: sizes.touchTarget,
      ignoredSelector: `${SCANNER_INPUT_SELECTOR}, ${SAMPLE_BARCODES_SELECTOR}`,
    },
  );
}

/** Checks the page with soft assertions, so that one run reports every state that fails. */
export async function auditAccessibility(page: Page, stateName: string): Promise<void> {
  expect.soft(await findSmallTargets(page), `small touch targets in ${stateName}`).toEqual([]);
  expect.soft(await findAxeViolations(page), `axe violations in ${stateName}`).toEqual([]);
}
