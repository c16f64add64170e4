import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { wrapDegrees180 } from '../utils/angles';
import { computeBearingTrueDeg, computeDestination, computeDistanceM } from './geodesy';

const SPHERE = new Geodesic.Geodesic(3440.065 * 1852, 0);
const TENTH_NAUTICAL_MILE_M = 185.2;

const toPosition = (latitudeDeg, longitudeDeg) => ({ latitudeDeg, longitudeDeg });
const numberBetween = (min, max) => fc.double({ min, max, noNaN: true });
const anyPosition = fc.record({
  latitudeDeg: numberBetween(-89.9, 89.9),
  longitudeDeg: numberBetween(-180, 180),
});

/** Solves the direct problem with GeographicLib, and compares the inverse with it. */
function measureErrors(geodesic, from, bearingDeg, distanceM) {
  const { lat2, lon2 } = geodesic.Direct(
    from.latitudeDeg,
    from.longitudeDeg,
    bearingDeg,
    distanceM,
  );
  const to = toPosition(lat2, lon2);
  return {
    bearingErrorDeg: Math.abs(wrapDegrees180(computeBearingTrueDeg(from, to) - bearingDeg)),
    distanceErrorM: Math.abs(computeDistanceM(from, to) - distanceM),
    destinationErrorM: computeDistanceM(computeDestination(from, bearingDeg, distanceM), to),
  };
}

test('agrees with GeographicLib on the same sphere, anywhere and at any distance', () => {
  fc.assert(
    fc.property(anyPosition, numberBetween(0, 360), numberBetween(100, 19e6), (...leg) => {
      const errors = measureErrors(SPHERE, ...leg);
      expect(errors.bearingErrorDeg).toBeLessThan(0.001);
      expect(errors.distanceErrorM).toBeLessThan(1);
      expect(errors.destinationErrorM).toBeLessThan(1);
    }),
    { numRuns: 500 },
  );
});

test('is within 1° and 0.1 NM of the WGS84 geodesic up to 17 NM', () => {
  fc.assert(
    fc.property(anyPosition, numberBetween(0, 360), numberBetween(100, 17 * 1852), (...leg) => {
      const errors = measureErrors(Geodesic.WGS84, ...leg);
      expect(errors.bearingErrorDeg).toBeLessThan(1);
      expect(errors.distanceErrorM).toBeLessThan(TENTH_NAUTICAL_MILE_M);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['eastward across the antimeridian', toPosition(0, 179.5), toPosition(0, -179.5), 90],
  ['westward across the antimeridian', toPosition(0, -179.5), toPosition(0, 179.5), 270],
  ['over the North Pole', toPosition(89.5, 10), toPosition(89.5, -170), 0],
  ['to the South Pole', toPosition(-89, 45), toPosition(-90, 0), 180],
])('takes the short way %s', (_, from, to, expectedBearingDeg) => {
  expect(wrapDegrees180(computeBearingTrueDeg(from, to) - expectedBearingDeg)).toBeCloseTo(0);
  expect(computeDistanceM(from, to) / 1852).toBeCloseTo(60.04, 2);
});

test('measures half the circumference between antipodes', () => {
  const distanceM = computeDistanceM(toPosition(37.1, -122), toPosition(-37.1, 58));
  expect(distanceM / 1852).toBeCloseTo(Math.PI * 3440.065, 2);
});
