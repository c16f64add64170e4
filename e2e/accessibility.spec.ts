import { expect, test } from '@playwright/test';
import { findAccessibilityViolations } from './support/accessibility';
import { pressButtons } from './support/pressButtons';
import { openPanel, WINDOW_SIZES } from './support/preview';

/** The buttons that lead from each view to the next. */
const ROUTE = [
  [],
  ['Edit the wind'],
  ['Close', 'Nearest airport'],
  ['Close', 'Settings'],
  ['About'],
  ['Back', /^Recordings/],
  [/^Steep turns/],
];

test.use({ viewport: WINDOW_SIZES.smallPhone });

for (const colorMode of ['day', 'night', 'nvc']) {
  test(`the main views are accessible in colour mode ${colorMode}`, async ({ page }) => {
    await openPanel(page, { scenario: 'sampleRecordings', settings: { colorMode } });
    for (const buttonNames of ROUTE) {
      await pressButtons(page, ...buttonNames);
      await page.clock.runFor(500);
      expect(await findAccessibilityViolations(page), `after ${buttonNames}`).toEqual([]);
    }
  });
}
