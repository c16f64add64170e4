const LONG_PRESS_MS = 1000;

/** Presses the buttons with these exact names, in order. */
export async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

export function openQuickTrims(page) {
  return page.getByRole('button', { name: 'Zero the pitch' }).click({ delay: LONG_PRESS_MS });
}
