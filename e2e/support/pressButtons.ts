/** Presses the buttons with these exact names, in order. */
export async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}
