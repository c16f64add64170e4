import { test } from '@playwright/test';
import { WINDOW_SIZES } from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_MODES = ['day', 'night', 'nvc'];
const LAYOUT_DELAY_MS = 400;

/**
 * Registers one test per colour mode that writes `screenshots/<stateName>/<mode>-<size>.png`.
 * `reachState(page, colorMode)` opens the app in the first of `sizeNames`; the window is then
 * resized for the others.
 */
export function captureState(stateName, reachState, sizeNames = Object.keys(WINDOW_SIZES)) {
  for (const colorMode of COLOR_MODES) {
    test(`${stateName} ${colorMode}`, async ({ page }) => {
      await page.setViewportSize(WINDOW_SIZES[sizeNames[0]]);
      await reachState(page, colorMode);
      // A paused clock keeps toasts and simulated flight from advancing between the captures.
      await pauseClock(page);
      for (const sizeName of sizeNames) {
        await page.setViewportSize(WINDOW_SIZES[sizeName]);
        for (let stepIndex = 0; stepIndex < 2; stepIndex++) {
          await page.waitForTimeout(LAYOUT_DELAY_MS / 2);
          await page.clock.runFor(100);
        }
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${stateName}/${colorMode}-${sizeName}.png`,
        });
      }
    });
  }
}

async function pauseClock(page) {
  // Each frame has its own clock, and none can be paused in its past.
  const timesMs = await Promise.all(page.frames().map((frame) => frame.evaluate(() => Date.now())));
  await page.clock.pauseAt(Math.max(...timesMs) + 1000);
}
