import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openRecording, seekReplay, waitForReplay } from './support/openRecording';
import { pressButtons } from './support/pressButtons';
import { advanceTime, openPanel, WINDOW_SIZES } from './support/preview';

function readDigits(container) {
  const names = ['speed', 'altitude', 'heading'];
  return Promise.all(
    names.map(async (name) => Number(await container.getByTestId(`${name}-readout`).inputValue())),
  );
}

/** Drags across the plots from their middle, past their left or right edge. */
async function dragPlotsToEdge(page, edge) {
  const plots = page.getByRole('slider', { name: 'Position on the plots' });
  const { x, y, width, height } = await plots.boundingBox();
  await page.mouse.move(x + 0.6 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(edge === 'left' ? x : x + width, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await advanceTime(page, 0.1);
}

async function expectDigitsNear(replay, expectedDigits) {
  const [speedKt, altitudeFt, headingDeg] = await readDigits(replay);
  expect(Math.abs(speedKt - expectedDigits[0])).toBeLessThanOrEqual(4);
  expect(Math.abs(altitudeFt - expectedDigits[1])).toBeLessThanOrEqual(20);
  expect(Math.abs(headingDeg - expectedDigits[2])).toBeLessThanOrEqual(3);
}

/** Presses the record button at a standstill of the clock, and returns what the panel showed. */
async function toggleRecording(page, buttonName) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await advanceTime(page, 1);
  const digits = await readDigits(page.getByTestId('instrument-panel'));
  await pressButtons(page, buttonName);
  await advanceTime(page, 0.2);
  await page.clock.resume();
  return digits;
}

test('a recorded flight shows what the panel showed when it is scrubbed', async ({ page }) => {
  await openPanel(page, { scenario: 'default' });
  const startDigits = await toggleRecording(page, 'Start recording');
  await advanceTime(page, 25);
  const endDigits = await toggleRecording(page, 'Stop recording');
  expect(Math.abs(endDigits[2] - startDigits[2])).toBeGreaterThan(10);

  await openRecording(page, 'Flight');
  await page.getByRole('radio', { name: 'Plots' }).click();
  const replay = page.getByTestId('replay-display');
  await expect(replay.getByText('REPLAY')).toBeVisible();
  await dragPlotsToEdge(page, 'right');
  await expectDigitsNear(replay, endDigits);
  await dragPlotsToEdge(page, 'left');
  await expectDigitsNear(replay, startDigits);
  await expect(replay.getByLabel('Recorded time')).toHaveValue(/^17:4\d:\d\d UTC$/);
});

test('playback continues from a tap on the timeline', async ({ page }) => {
  await openPanel(page, { scenario: 'incompleteRecordings' });
  await openRecording(page, 'Loose mount');
  await pressButtons(page, 'Play');
  await seekReplay(page, 0.85);
  await advanceTime(page, 6);
  await expect(page.getByTestId('replay-elapsed')).toHaveValue(/^7:[1-5]\d$/);
});

test('the debrief and the export sheet have no accessibility violations', async ({ page }) => {
  await page.setViewportSize(WINDOW_SIZES.tabletLandscape);
  await openPanel(page, { scenario: 'incompleteRecordings' });
  await openRecording(page, 'Loose mount');
  await waitForReplay(page);
  await pressButtons(page, 'Share this recording');
  await advanceTime(page, 0.5);
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
});
