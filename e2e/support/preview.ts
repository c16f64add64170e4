import { expect } from '@playwright/test';

const START_TIME = new Date('2027-01-10T17:42:00Z');
const ALIGNMENT_DURATION_S = 10;

export const WINDOW_SIZES = {
  smallPhone: { width: 667, height: 375 },
  phone: { width: 844, height: 390 },
  largePhone: { width: 932, height: 430 },
  tabletLandscape: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
  splitScreen: { width: 375, height: 820 },
};

/** Advances the page's clock, firing every simulator tick and animation frame. */
export function advanceTime(page, durationS) {
  return page.clock.runFor(durationS * 1000);
}

/** Opens the preview on a controllable clock. Stored state is seeded only on the first load. */
export async function openApp(page, { scenario = 'default', settings, calibration } = {}) {
  await page.clock.install({ time: START_TIME });
  await page.addInitScript(
    (storedStates) => {
      for (const [name, state] of Object.entries(storedStates)) {
        const key = `levelwing.${name}`;
        if (state === undefined || localStorage.getItem(key) !== null) continue;
        localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
      }
    },
    { settings, calibration },
  );
  await page.goto(`/?scenario=${scenario}&menu=off`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

/** Opens the preview with the disclaimer accepted, and waits until the panel shows. */
export async function openPanel(page, { settings = {}, ...options } = {}) {
  await openApp(page, { ...options, settings: { disclaimerAccepted: true, ...settings } });
  await advanceTime(page, ALIGNMENT_DURATION_S + 1);
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
}
