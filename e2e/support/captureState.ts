import { expect, test } from '@playwright/test';
import { MAXIMUM_FONT_SCALE } from '../../src/theme/tokens';
import { findAccessibilityViolations, scaleText } from './accessibility';
import { WINDOW_SIZES } from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_MODES = ['day', 'night', 'nvc'];
const LAYOUT_STEP_MS = 200;

/**
 * Registers one test per colour mode that checks the state's accessibility and writes
 * `screenshots/<stateName>/<mode>-<size>.png`, and in Day one picture with the largest font.
 * `reachState(page, colorMode)` opens the app in the first of `sizeNames`; the window is then
 * resized for the others.
 */
export function captureState(stateName, reachState, sizeNames = Object.keys(WINDOW_SIZES)) {
  for (const colorMode of COLOR_MODES) {
    test(`${stateName} ${colorMode}`, async ({ page }) => {
      const writeScreenshot = (name) =>
        page.screenshot({ path: `${OUTPUT_DIRECTORY}/${stateName}/${colorMode}-${name}.png` });

      await page.setViewportSize(WINDOW_SIZES[sizeNames[0]]);
      await reachState(page, colorMode);
      // A paused clock keeps toasts and simulated flight from advancing between the captures.
      await pauseClock(page);
      for (const sizeName of sizeNames) {
        await resizeWindow(page, sizeName);
        await writeScreenshot(sizeName);
      }

      await resizeWindow(page, sizeNames[0]);
      if (colorMode === 'day') {
        await scaleText(page, MAXIMUM_FONT_SCALE);
        await writeScreenshot('largestFont');
      }
      await page.clock.resume();
      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  }
}

async function resizeWindow(page, sizeName) {
  await page.setViewportSize(WINDOW_SIZES[sizeName]);
  for (let stepIndex = 0; stepIndex < getLayoutStepCount(page); stepIndex++) {
    await page.waitForTimeout(LAYOUT_STEP_MS);
    await page.clock.runFor(100);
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
