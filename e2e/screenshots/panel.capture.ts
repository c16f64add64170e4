import { captureState } from '../support/captureState';
import { pressButtons } from '../support/pressButtons';
import { advanceTime, openPanel, WINDOW_SIZES } from '../support/preview';

// The map loads only while the clock runs, so the sizes that show it come first.
const ALL_SIZES = [...new Set(['tabletPortrait', 'splitScreen', ...Object.keys(WINDOW_SIZES)])];
const TRIMS = { pitchZeroDeg: 2.5, rollOffsetDeg: -1.2, magHeadingOffsetDeg: 4 };

/** `durationS` counts from the end of alignment. */
const PANEL_STATES = {
  climbingTurn: { durationS: 14, settings: { lastAirportCode: 'KPAO' } },
  everyCue: {
    durationS: 14,
    settings: {
      altSource: 'baro',
      pressureUnit: 'inhg',
      windFromDeg: 270,
      windSpeed: 12,
      rollPointer: 'ground',
      headingSource: 'magnetometer',
      headingRef: 'true',
      clockMode: 'local',
    },
    calibration: TRIMS,
    scenario: 'charging',
  },
  metric: { durationS: 14, settings: { units: 'm_kmh' }, scenario: 'lowBattery' },
  gpsLost: { durationS: 12, scenario: 'gpsLost' },
  locationDenied: { durationS: 1, scenario: 'locationDenied', calibration: TRIMS },
  attitudeFailed: { durationS: 6, scenario: 'gyroStopped' },
  spiralDive: { durationS: 18, scenario: 'spiralDive' },
  noseHigh: { durationS: 16, scenario: 'noseHighUpset' },
  inverted: { durationS: 40, scenario: 'aerobatics' },
  highAltitude: { durationS: 2, scenario: 'pressurizedCabin' },
  cabinAltitude: {
    durationS: 2,
    scenario: 'pressurizedCabin',
    settings: { altSource: 'baro' },
  },
  belowSeaLevel: { durationS: 2, scenario: 'belowSeaLevel' },
  crossCheck: { durationS: 4, scenario: 'heavyVibration' },
  deviceMoved: { durationS: 10, scenario: 'deviceMoved' },
  flatMount: { durationS: 10, scenario: 'tableRoll' },
  pitchZeroHint: { durationS: 2, scenario: 'untrimmedMountParked' },
  pitchZeroFlag: { durationS: 25, scenario: 'untrimmedMount' },
};

captureState(
  'panel-besideSheet',
  async (page, colorMode) => {
    await openPanel(page, { scenario: 'gpsLost', settings: { colorMode }, calibration: TRIMS });
    await advanceTime(page, 14);
    await pressButtons(page, 'Edit the wind');
  },
  ALL_SIZES,
);

async function flyToVertical(page, colorMode) {
  await openPanel(page, { scenario: 'aerobatics', settings: { colorMode } });
  const isZenithHidden = () =>
    page.getByTestId('pitch-rung-90').evaluate((rung) => rung.style.opacity === '0');
  while (await isZenithHidden()) await advanceTime(page, 0.2);
}

// The loop passes the vertical faster than the window can be resized.
for (const sizeName of ALL_SIZES) {
  captureState(`panel-vertical-${sizeName}`, flyToVertical, [sizeName]);
}

for (const [stateName, { durationS, settings, ...options }] of Object.entries(PANEL_STATES)) {
  captureState(
    `panel-${stateName}`,
    async (page, colorMode) => {
      await openPanel(page, { ...options, settings: { ...settings, colorMode } });
      await advanceTime(page, durationS);
    },
    ALL_SIZES,
  );
}
