import { expect, test } from '@playwright/test';
import { openAirportSheet, typeOnKeypad, waitForMap } from './support/airports';
import { openPanel, WINDOW_SIZES } from './support/preview';

test('a portrait tablet shows the map and the bearing of a typed code', async ({ page }) => {
  await page.setViewportSize(WINDOW_SIZES.tabletPortrait);
  await openPanel(page, { scenario: 'parked' });
  await typeOnKeypad(page, 'KSFO');
  await expect(page.getByText('BRG 295° DIST 15.6 NM')).toBeVisible();
  await waitForMap(page);
});

test('a hardware keyboard enters a code after an earlier one', async ({ page }) => {
  await openPanel(page, { scenario: 'parked' });
  await openAirportSheet(page);
  const field = page.getByRole('textbox', { name: 'Airport code' });
  for (const [typedText, expectedCode] of [
    ['ksfo', 'KSFO'],
    ['sql\n', 'KSQL'],
  ]) {
    await field.click();
    await page.keyboard.type(typedText);
    await expect(field).toHaveValue(expectedCode);
  }
});

test('on the smallest phone the keypad shows the field, the horizon and 48 pt keys', async ({
  page,
}) => {
  await page.setViewportSize(WINDOW_SIZES.smallPhone);
  await openPanel(page, { scenario: 'parked' });
  await openAirportSheet(page);
  await typeOnKeypad(page, '');

  const keypad = page.getByRole('group', { name: 'Airport code keypad' });
  await expect(keypad).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Airport code' })).toBeInViewport({ ratio: 1 });
  const keySizes = await keypad
    .getByRole('button')
    .evaluateAll((keys) => keys.flatMap((key) => [key.offsetWidth, key.offsetHeight]));
  expect(Math.min(...keySizes)).toBeGreaterThanOrEqual(48);
  const rightmostInstrument = await page.getByTestId('vertical-speed-readout').boundingBox();
  expect(rightmostInstrument.x + rightmostInstrument.width).toBeLessThanOrEqual(
    (await keypad.boundingBox()).x,
  );
});
