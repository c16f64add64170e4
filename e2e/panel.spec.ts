import { expect, test } from '@playwright/test';
import { advanceTime, openPanel, WINDOW_SIZES } from './support/preview';

const MAXIMUM_TEXTURE_SIZE_PX = 4096;

function getAircraft(page) {
  return page.getByRole('button', { name: 'Zero the pitch' });
}

test('a tap on the aircraft zeroes the pitch', async ({ page }) => {
  await openPanel(page, { scenario: 'parkedPitch4' });
  await expect(page.getByRole('img', { name: /nose 4° up/ })).toBeVisible();
  await getAircraft(page).click();

  await expect(page.getByRole('img', { name: /nose level/ })).toBeVisible();
});

test('a long press opens Quick trims and stores no pitch zero', async ({ page }) => {
  await openPanel(page, { scenario: 'parkedPitch4' });
  await getAircraft(page).hover();
  await page.mouse.down();
  await advanceTime(page, 0.8);
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: 'Quick trims' })).toBeVisible();
  await expect(page.getByTestId('pitch-trim')).toHaveCount(0);
});

test('an open sheet covers no instrument at any window size', async ({ page }) => {
  await openPanel(page);
  await page.getByRole('button', { name: 'Edit the wind' }).click();

  for (const size of Object.values(WINDOW_SIZES)) {
    await page.setViewportSize(size);
    await expect(async () => {
      const panel = await page.getByTestId('attitude').boundingBox();
      const sheet = await page.getByRole('dialog').boundingBox();
      const edgeGap = Math.max(sheet.x - panel.width, sheet.y - panel.height);
      expect(edgeGap).toBeGreaterThanOrEqual(-1);
    }).toPass();
  }
});

test('steady flight causes at most 5 React commits a second', async ({ page }) => {
  const durationS = 10;
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  await openPanel(page, { settings: { lastAirportCode: 'KPAO' } });
  await advanceTime(page, 8);
  const readProgress = () => page.evaluate(() => [window.commitCount, performance.now() / 1000]);
  const [startCount, startS] = await readProgress();
  await advanceTime(page, durationS);
  const [endCount, endS] = await readProgress();

  const commitsPerS = (endCount - startCount) / (endS - startS);
  expect(commitsPerS).toBeGreaterThan(0);
  expect(commitsPerS).toBeLessThanOrEqual(5);
});

for (const { width, height, pixelRatio } of [
  { width: 956, height: 440, pixelRatio: 3 },
  { width: 1376, height: 1032, pixelRatio: 2 },
]) {
  test(`no view exceeds the texture limit at ${width}×${height}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openPanel(page, { settings: { colorMode: 'night' } });
    const largestSize = await page
      .getByTestId('instrument-panel')
      .locator('div, svg')
      .evaluateAll((views) =>
        Math.max(...views.flatMap((view) => [view.clientWidth, view.clientHeight])),
      );

    expect(largestSize * pixelRatio).toBeLessThanOrEqual(MAXIMUM_TEXTURE_SIZE_PX);
  });
}
