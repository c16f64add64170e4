import { expect } from '@playwright/test';
import { pressButtons } from './pressButtons';

const TILE_DELAY_MS = 1200;

export function openAirportSheet(page) {
  return page.getByRole('button', { name: /^(Nearest airport$|Airport \w+,)/ }).click();
}

/** Types `code` on the app's keypad, in the sheet if it is open and else in the map pane. */
export async function typeOnKeypad(page, code) {
  await page.getByRole('textbox', { name: 'Airport code' }).last().click();
  await pressButtons(page, ...code);
}

export async function waitForMap(page) {
  const pane = page.getByRole('region', { name: 'Map' });
  await expect(pane.frameLocator('iframe').locator('canvas').first()).toBeAttached();
  await expect(pane.getByText(/the map…$/)).toBeHidden();
  await page.waitForTimeout(TILE_DELAY_MS);
}
