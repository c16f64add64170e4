import { wrapDegrees180, wrapDegrees360 } from '../../utils/angles';
import { ReadingsSmoother } from './ReadingsSmoother';

const SNAPSHOT_RATE_HZ = 50;

function buildState(timestampS, values) {
  const { rollDeg = 0, turnRateDegPerS = 0, headingDeg = 0 } = values;
  const {
    altitudeMslM = 0,
    verticalSpeedMPerS = 0,
    speedMPerS = 0,
    accelerationMPerS2 = 0,
  } = values;
  return {
    timestampS,
    attitude: { rollDeg, pitchDeg: 0, turnRateDegPerS },
    speed: { speedMPerS, accelerationMPerS2 },
    altitude: { altitudeMslM, verticalSpeedMPerS },
    heading: { headingDeg },
    load: { gLoad: 1, slipG: 0 },
  };
}

/** `getValues` receives whole seconds, as from a 1 Hz source. */
function collectReadings(durationS, getValues) {
  const smoother = new ReadingsSmoother();
  return Array.from({ length: durationS * SNAPSHOT_RATE_HZ + 1 }, (_, index) => {
    const timeS = index / SNAPSHOT_RATE_HZ;
    return smoother.computeReadings(buildState(timeS, getValues(Math.floor(timeS))));
  });
}

test('a steady climb moves evenly and does not lag', () => {
  const readings = collectReadings(5, (timeS) => ({
    altitudeMslM: 5 * timeS,
    verticalSpeedMPerS: 5,
  }));

  readings.forEach(({ altitudeMslM }, index) => {
    expect(altitudeMslM).toBeCloseTo((5 * index) / SNAPSHOT_RATE_HZ, 3);
  });
});

test('a heading step through north takes the shortest arc', () => {
  const readings = collectReadings(4, (timeS) => ({ headingDeg: timeS === 0 ? 358 : 1 }));
  const offsetsDeg = readings.map(({ headingDeg }) => Math.abs(wrapDegrees180(headingDeg)));

  expect(Math.max(...offsetsDeg)).toBeLessThanOrEqual(2);
  expect(readings.at(-1).headingDeg).toBeCloseTo(1, 2);
});

test('a turn rate cannot carry the heading far from a sample that does not change', () => {
  const readings = collectReadings(60, () => ({ headingDeg: 90, turnRateDegPerS: 3 }));

  expect(wrapDegrees360(readings.at(-1).headingDeg - 90)).toBeLessThan(4);
});

test('braking to a stop never reads a negative speed', () => {
  const readings = collectReadings(2, () => ({ speedMPerS: 0.5, accelerationMPerS2: -2 }));

  expect(readings.at(-1).speedMPerS).toBe(0);
});

test('attitude is not smoothed', () => {
  const readings = collectReadings(1, (timeS) => ({ rollDeg: 30 * timeS }));

  expect(readings.at(-1).rollDeg).toBe(30);
});

test('a value is removed and restored at once', () => {
  const altitudesM = [100, null, 900];
  const readings = collectReadings(2, (timeS) => ({ altitudeMslM: altitudesM[timeS] }));

  expect(readings[SNAPSHOT_RATE_HZ].altitudeMslM).toBeNull();
  expect(readings.at(-1).altitudeMslM).toBe(900);
});

test('after a gap in snapshots the old value is not shown', () => {
  const smoother = new ReadingsSmoother();
  smoother.computeReadings(buildState(0, { altitudeMslM: 100 }));

  expect(smoother.computeReadings(buildState(0.6, { altitudeMslM: 900 })).altitudeMslM).toBe(900);
});
