import { test } from '@playwright/test';

test('scenarioMenu', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Simulator scenarios' }).click();
  await page.screenshot({ path: 'screenshots/scenarioMenu/phone.png', animations: 'disabled' });
});
