import { expect, test } from '@playwright/test';
import { openApp } from './support/preview';

const MENU_NAME = { name: 'Simulator scenarios' };

test('choosing a scenario closes the menu and records the scenario in the URL', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', MENU_NAME).click();
  await page.getByRole('button', { name: 'GPS lost' }).click();
  await expect(page).toHaveURL(/scenario=gpsLost/);
  await expect(page.getByRole('dialog', MENU_NAME)).toBeHidden();
});

test('menu=off hides the menu', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('button', MENU_NAME)).toBeHidden();
});

test('an unknown scenario opens the menu with a message', async ({ page }) => {
  await page.goto('/?scenario=spin');
  await expect(page.getByText('There is no scenario "spin"')).toBeVisible();
});
