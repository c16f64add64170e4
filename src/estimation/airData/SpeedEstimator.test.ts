import { M_PER_S_PER_KNOT } from '../../utils/units';
import { computeAirspeedMPerS, SpeedEstimator } from './SpeedEstimator';

const GPS_READY = { status: 'ready' };

function createEstimator(groundSpeedsMPerS) {
  const estimator = new SpeedEstimator();
  groundSpeedsMPerS.forEach((groundSpeedMPerS, timestampS) => {
    estimator.addGpsSample({ timestampS, groundSpeedMPerS, trackTrueDeg: 0 });
  });
  return estimator;
}

test.each([
  ['calm', 0, 0, 40],
  ['a headwind', 0, 10, 50],
  ['a tailwind', 180, 10, 30],
  ['a crosswind', 90, 30, 50],
])('airspeed at 40 m/s northbound in %s', (_name, fromTrueDeg, speedMPerS, expectedMPerS) => {
  expect(computeAirspeedMPerS(40, 0, { fromTrueDeg, speedMPerS })).toBeCloseTo(expectedMPerS);
});

test('below 30 kt the speed is ground speed, whatever the wind', () => {
  const estimator = createEstimator([29 * M_PER_S_PER_KNOT]);
  estimator.setWind({ fromTrueDeg: 0, speedMPerS: 10 });
  expect(estimator.getState(GPS_READY)).toMatchObject({
    kind: 'ground',
    speedMPerS: 29 * M_PER_S_PER_KNOT,
  });
});

test('the trend is the rate of change of speed', () => {
  expect(createEstimator([40, 41, 42, 43]).getState(GPS_READY).accelerationMPerS2).toBeCloseTo(1);
});

test('a new wind does not appear as a trend', () => {
  const estimator = createEstimator([40, 40, 40]);
  estimator.setWind({ fromTrueDeg: 0, speedMPerS: 10 });
  estimator.addGpsSample({ timestampS: 3, groundSpeedMPerS: 40, trackTrueDeg: 0 });
  expect(estimator.getState(GPS_READY)).toMatchObject({ speedMPerS: 50, accelerationMPerS2: 0 });
});
