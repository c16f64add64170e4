import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { TOUCH_TARGET_SIZE } from '../src/theme/tokens';
import { openQuickTrims, pressButtons } from './support/pressButtons';
import { advanceTime, openApp, openPanel, WINDOW_SIZES } from './support/preview';

test.use({ viewport: WINDOW_SIZES.smallPhone });

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

test('the disclaimer is shown once', async ({ page }) => {
  await openApp(page, { scenario: 'parked' });
  await pressButtons(page, 'I understand');
  await expect(page.getByText('Hold the device still')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Hold the device still')).toBeVisible();
});

test('a wind entered on the panel changes the speed tape', async ({ page }) => {
  await openPanel(page, { scenario: 'track360', settings: { headingRef: 'true' } });

  await pressButtons(page, 'Edit the wind', ...'18020', 'Set');
  await advanceTime(page, 3);

  await expect(page.getByTestId('speed-readout')).toHaveValue('80');
});

test('the field and every key fit a small phone at full size', async ({ page }) => {
  await openPanel(page, { scenario: 'track360' });
  await pressButtons(page, 'Edit the altimeter setting');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('textbox')).toBeInViewport({ ratio: 1 });

  for (const key of await sheet.getByRole('button').all()) {
    await expect(key).toBeInViewport({ ratio: 1 });
    const { width, height } = await key.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(TOUCH_TARGET_SIZE);
  }
});

test('a hardware keyboard enters the altimeter setting', async ({ page }) => {
  await openPanel(page, { scenario: 'track360' });
  await pressButtons(page, 'Settings', /^Altimeter setting,/);

  await page.getByRole('textbox', { name: 'QNH' }).pressSequentially(' 30,12\n');

  await expect(page.getByText('30.12 inHg')).toBeVisible();
});

test('a neutral trim has its thumb in the middle of the slider', async ({ page }) => {
  await openPanel(page, { scenario: 'parked' });
  await openQuickTrims(page);
  const slider = page.getByRole('slider', { name: 'Pitch zero' });

  const track = await slider.boundingBox();
  const thumb = await slider.locator('> *').nth(1).boundingBox();

  expect(thumb.x + thumb.width / 2).toBeCloseTo(track.x + track.width / 2, 0);
});

test('dragging the pitch slider to its end trims by 10°', async ({ page }) => {
  await openPanel(page, { scenario: 'parked' });
  await openQuickTrims(page);
  const slider = page.getByRole('slider', { name: 'Pitch zero' });
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog').getByText('+10.0°')).toBeVisible();
});

for (const colorMode of ['day', 'night', 'nvc']) {
  test(`Settings and its keypad meet WCAG AA in ${colorMode} mode`, async ({ page }) => {
    await page.setViewportSize(WINDOW_SIZES.tabletLandscape);
    await openPanel(page, { scenario: 'parked', settings: { colorMode } });
    await pressButtons(page, 'Settings', /^Direction,/, ...'400', 'Set');
    await advanceTime(page, 0.5);

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
