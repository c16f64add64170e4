import { test } from '@playwright/test';
import { WINDOW_SIZES } from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_MODES = ['day', 'night', 'nvc'];
const LAYOUT_STEP_MS = 200;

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
        for (let stepIndex = 0; stepIndex < getLayoutStepCount(page); stepIndex++) {
          await page.waitForTimeout(LAYOUT_STEP_MS);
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
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(nowMs);
  await page.clock.pauseAt(nowMs + 1000);
}

/** The map's frame needs longer than the app to load and draw. */
function getLayoutStepCount(page) {
  return page.frames().length > 1 ? 10 : 2;
}
