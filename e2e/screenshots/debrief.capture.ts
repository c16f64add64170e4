import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { openRecording, seekReplay, waitForReplay } from '../support/openRecording';
import { pressButtons } from '../support/pressButtons';
import { openPanel } from '../support/preview';

const TABBED_SIZES = ['smallPhone', 'phone', 'largePhone', 'splitScreen'];
const SHARE_BUTTON = 'Share this recording';

function captureDebrief(stateName, scenario, recordingName, reachState, sizeNames = undefined) {
  captureState(
    `debrief-${stateName}`,
    async (page, colorMode) => {
      await openPanel(page, { scenario, settings: { colorMode } });
      await reachState(page, () => openRecording(page, recordingName));
    },
    sizeNames,
  );
}

function showReplay(fraction, tabName) {
  return async (page, openDetail) => {
    await openDetail();
    await waitForReplay(page);
    await page.getByRole('radio', { name: tabName }).click();
    await seekReplay(page, fraction);
  };
}

function showAfterPresses(...buttonNames) {
  return async (page, openDetail) => {
    await openDetail();
    await waitForReplay(page);
    await pressButtons(page, SHARE_BUTTON);
    for (const name of buttonNames) await page.getByRole('button', { name }).click();
  };
}

/** Stops chunked work for good once its progress passes 30 %, by dropping its next yield. */
async function freezeProgress(page) {
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => {
      const percentage = document.querySelector('[role=progressbar]')?.ariaValueNow;
      // A yield's callback is a promise's own resolve function.
      const isYield = delayMs === 0 && String(callback).includes('[native code]');
      if (!isYield || !(percentage > 30)) return setTimeout(callback, delayMs);
      window.setTimeout = setTimeout;
      return 0;
    };
  });
}

async function waitForProgress(page) {
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[3-9]\d/);
}

const SAMPLES = 'sampleRecordings';
const INCOMPLETE = 'incompleteRecordings';

captureDebrief('summary', SAMPLES, 'Departure', showReplay(0.17, 'Summary'));
captureDebrief('plots', SAMPLES, 'Steep turns', showReplay(0.35, 'Plots'));
captureDebrief('track', SAMPLES, 'Circuits', showReplay(0.42, 'Track'));
captureDebrief('parked', SAMPLES, 'Engine run-up', showReplay(0.5, 'Track'));
captureDebrief('gap', INCOMPLETE, 'Loose mount', showReplay(0.25, 'Plots'));
captureDebrief('no-attitude', INCOMPLETE, 'Loose mount', showReplay(0.54, 'Summary'), TABBED_SIZES);
captureDebrief('flags', INCOMPLETE, 'Loose mount', showReplay(0.7, 'Track'));
captureDebrief('no-positions', INCOMPLETE, 'No GPS', showReplay(0.2, 'Track'));
captureDebrief('export', INCOMPLETE, 'Loose mount', showAfterPresses());
captureDebrief('export-no-positions', INCOMPLETE, 'No GPS', showAfterPresses(/^GPX/));

captureDebrief('unreadable', INCOMPLETE, 'Edited', async (page, openDetail) => {
  await openDetail();
  await expect(page.getByText('This recording cannot be opened')).toBeVisible();
});

captureDebrief('loading', INCOMPLETE, 'Holding', async (page, openDetail) => {
  await freezeProgress(page);
  await openDetail();
  await waitForProgress(page);
});

captureDebrief('export-progress', INCOMPLETE, 'Holding', async (page, openDetail) => {
  await showAfterPresses()(page, openDetail);
  await freezeProgress(page);
  await page.getByRole('button', { name: /^Garmin/ }).click();
  await waitForProgress(page);
});
