import { captureState } from '../support/captureState';
import { openQuickTrims, pressButtons } from '../support/pressButtons';
import { advanceTime, openPanel } from '../support/preview';

const ROLL_CORRECTION_ROW = /^Level roll correction,/;
const CALIBRATION = { pitchZeroDeg: 23.5, pitchSliderDeg: -1.5, magHeadingOffsetDeg: 8 };

captureState('trims-pitch-zeroed', async (page, colorMode) => {
  await openPanel(page, { scenario: 'parkedPitch4', settings: { colorMode } });
  await pressButtons(page, 'Zero the pitch');
});

captureState('trims', async (page, colorMode) => {
  const scenario = 'untrimmedMount';
  await openPanel(page, { scenario, settings: { colorMode }, calibration: CALIBRATION });
  await openQuickTrims(page);
});

const ROLL_CORRECTION_STATES = {
  'trims-roll-confirm': { scenario: 'onTable' },
  'trims-roll-measuring': { scenario: 'onTable', measurementS: 0.5 },
  'trims-roll-stored': { scenario: 'onTable', measurementS: 3.5 },
  'trims-roll-refused': { scenario: 'tableRoll', measurementS: 3.5 },
  'trims-roll-in-flight': { scenario: 'track360' },
};

for (const [stateName, { scenario, measurementS }] of Object.entries(ROLL_CORRECTION_STATES)) {
  captureState(stateName, async (page, colorMode) => {
    await openPanel(page, { scenario, settings: { colorMode } });
    await openQuickTrims(page);
    await pressButtons(page, ROLL_CORRECTION_ROW);
    if (measurementS === undefined) return;
    await pressButtons(page, 'Start');
    await advanceTime(page, measurementS);
  });
}
