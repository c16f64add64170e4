import { computeDestination, computeDistanceM } from '../airports/geodesy';
import { MAXIMUM_TRACK_POINT_COUNT, TrackLine } from './TrackLine';

const DEPARTURE = { latitudeDeg: 37, longitudeDeg: -122 };

function recordFlight({ durationS, speedMPerS }) {
  const trackLine = new TrackLine();
  let maximumPointCount = 0;
  for (let timeS = 0; timeS <= durationS; timeS++) {
    trackLine.addPosition(computeDestination(DEPARTURE, 80, timeS * speedMPerS));
    maximumPointCount = Math.max(maximumPointCount, trackLine.points.length);
  }
  return { points: trackLine.points, maximumPointCount };
}

test('a parked aircraft adds one point', () => {
  expect(recordFlight({ durationS: 600, speedMPerS: 0 }).points).toHaveLength(1);
});

describe('a 10 h flight at 250 kt', () => {
  const { points, maximumPointCount } = recordFlight({ durationS: 36_000, speedMPerS: 129 });
  const spacingsM = points.slice(1).map((point, index) => computeDistanceM(points[index], point));

  test('stays within the point limit', () => {
    expect(maximumPointCount).toBeLessThanOrEqual(MAXIMUM_TRACK_POINT_COUNT);
  });

  test('keeps the whole route', () => {
    expect(computeDistanceM(points[0], DEPARTURE)).toBeLessThan(1);
    expect(Math.max(...spacingsM)).toBeLessThan(15_000);
  });

  test('keeps every fix of the last five minutes', () => {
    expect(Math.max(...spacingsM.slice(-300))).toBeCloseTo(129);
  });
});
