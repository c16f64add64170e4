import { expect, test } from '@playwright/test';
import { pressButtons } from './support/pressButtons';
import { advanceTime, openPanel } from './support/preview';

test('a flight is recorded, renamed and deleted', async ({ page }) => {
  await openPanel(page, { scenario: 'track360' });
  await pressButtons(page, 'Start recording');
  await advanceTime(page, 3);
  await pressButtons(page, 'Stop recording', 'Settings', /^Recordings/);
  await expect(page.getByText('Stopped by you')).toBeVisible();

  await pressButtons(page, /^Rename Flight/);
  await page.getByLabel('Name', { exact: true }).fill('First solo <3');
  await page.keyboard.press('Enter');
  await pressButtons(page, 'Delete First solo <3', 'Delete');
  await expect(page.getByText(/^No recordings yet/)).toBeVisible();
});

test('the red circle blinks only while recording', async ({ page }) => {
  await openPanel(page, { scenario: 'track360' });
  const indicator = page.getByTestId('record-indicator');
  const readOpacity = () => indicator.evaluate((view) => Number(getComputedStyle(view).opacity));

  await pressButtons(page, 'Start recording');
  await expect.poll(readOpacity, { intervals: [70] }).toBeLessThan(0.6);
  await expect.poll(readOpacity, { intervals: [70] }).toBeGreaterThan(0.8);
  await pressButtons(page, 'Stop recording');
  await expect(indicator).toHaveCSS('opacity', '1');
});

test('the name field and Save stay above a landscape keyboard', async ({ page }) => {
  const keyboardHeight = 209;
  await page.setViewportSize({ width: 667, height: 375 });
  await openPanel(page, { scenario: 'sampleRecordings' });
  await pressButtons(page, 'Settings', /^Recordings/, 'Rename Steep turns');

  const controls = [page.getByRole('textbox'), page.getByRole('button', { name: 'Save' })];
  for (const control of controls) {
    const { y, height } = await control.boundingBox();
    expect(y + height).toBeLessThan(375 - keyboardHeight);
  }
});
