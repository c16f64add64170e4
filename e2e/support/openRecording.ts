import { expect } from '@playwright/test';
import { pressButtons } from './pressButtons';

/** From the panel, opens the recording whose name starts with `name`. */
export async function openRecording(page, name) {
  await pressButtons(page, 'Settings');
  await page.getByRole('button', { name: /^Recordings/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export async function waitForReplay(page) {
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
}

/** Taps the replay's timeline at `fraction` of the recording. */
export async function seekReplay(page, fraction) {
  const thumbRadius = 8;
  const timeline = page.getByRole('slider', { name: 'Replay position' });
  const { width, height } = await timeline.boundingBox();
  const x = thumbRadius + fraction * (width - 2 * thumbRadius);
  await timeline.click({ position: { x, y: height / 2 } });
}
