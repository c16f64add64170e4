import { METERS_PER_FOOT, M_PER_S_PER_FPM } from '../../utils/units';
import { NEUTRAL_PIPELINE_SETTINGS } from '../FlightPipeline';
import { Altimeter, computeBarometricAltitudeM } from './Altimeter';

const GPS_READY = { status: 'ready' };
const GPS_LOST = { status: 'unavailable' };
const BARO_SETTINGS = { ...NEUTRAL_PIPELINE_SETTINGS, altitudeSource: 'baro' };

function computePressureHpa(altitudeM) {
  return 1013.25 * (1 - altitudeM / 44330) ** (1 / 0.1903);
}

function simulateClimb({ climbRateFpm, rateHz = 1, durationS = 20 }) {
  const altimeter = new Altimeter();
  for (let sampleIndex = 0; sampleIndex <= durationS * rateHz; sampleIndex++) {
    const timestampS = sampleIndex / rateHz;
    const altitudeM = 1000 + climbRateFpm * M_PER_S_PER_FPM * timestampS;
    altimeter.addBarometerSample({ timestampS, pressureHpa: computePressureHpa(altitudeM) });
    altimeter.addGpsSample({ timestampS, altitudeMslM: altitudeM + 80 });
  }
  return altimeter;
}

test('barometric altitude is 0 at the altimeter setting', () => {
  expect(computeBarometricAltitudeM(1002, 1002)).toBe(0);
});

test.each([1, 25])('vertical speed equals a steady climb sampled at %d Hz', (rateHz) => {
  const state = simulateClimb({ climbRateFpm: 700, rateHz }).getState(20, GPS_READY, BARO_SETTINGS);
  expect(state.verticalSpeedMPerS / M_PER_S_PER_FPM).toBeCloseTo(700, 0);
});

test.each([
  ['altimeter setting', { ...BARO_SETTINGS, qnhHpa: 980 }],
  ['source', NEUTRAL_PIPELINE_SETTINGS],
])('a change of %s causes no vertical speed', (_name, changedSettings) => {
  const altimeter = simulateClimb({ climbRateFpm: 0 });
  altimeter.getState(20, GPS_READY, BARO_SETTINGS);
  expect(altimeter.getState(20.1, GPS_READY, changedSettings).verticalSpeedMPerS).toBe(0);
});

test('a pressurised cabin reads cabin altitude and flags the disagreement', () => {
  const altimeter = new Altimeter();
  altimeter.addBarometerSample({ timestampS: 0, pressureHpa: 753 });
  altimeter.addGpsSample({ timestampS: 0, altitudeMslM: 20_000 * METERS_PER_FOOT });
  const state = altimeter.getState(0, GPS_READY, BARO_SETTINGS);
  expect(state.altitudeMslM / METERS_PER_FOOT).toBeCloseTo(7990, -1.5);
  expect(state.hasSourceDisagreement).toBe(true);
});

test('a barometer that is silent for 5 s forces the GPS source', () => {
  const altimeter = new Altimeter();
  expect(altimeter.getState(0, GPS_READY, BARO_SETTINGS).source).toBe('baro');
  expect(altimeter.getState(5.1, GPS_READY, BARO_SETTINGS).source).toBe('gps');
});

test('GPS altitude and vertical speed are removed when GPS is lost', () => {
  const altimeter = simulateClimb({ climbRateFpm: 500 });
  expect(altimeter.getState(24, GPS_LOST, NEUTRAL_PIPELINE_SETTINGS)).toMatchObject({
    altitudeMslM: null,
    verticalSpeedMPerS: null,
  });
});
