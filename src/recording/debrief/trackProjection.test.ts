import { fitTrackProjection, projectPosition, roundDownScaleLength } from './trackProjection';

const BOX = { width: 220, height: 120 };

function projectTrack(...coordinates) {
  const positions = coordinates.map(([latitudeDeg, longitudeDeg]) => ({
    latitudeDeg,
    longitudeDeg,
  }));
  const projection = fitTrackProjection({ segments: [positions] }, BOX, 10);
  return positions
    .map((position) => projectPosition(projection, position))
    .map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

test('draws north up, with equal distances at equal lengths', () => {
  expect(projectTrack([59.5, 10], [60.5, 12])).toEqual([
    [60, 110],
    [160, 10],
  ]);
});

test('crosses the antimeridian', () => {
  expect(projectTrack([0, 179.5], [0, -179.5])).toEqual([
    [10, 60],
    [210, 60],
  ]);
});

test('centres a single position', () => {
  expect(projectTrack([37, -122])).toEqual([[110, 60]]);
});

test.each([
  [0.34, 0.2],
  [1, 1],
  [87, 50],
])('rounds a scale length of %d down to %d', (limit, expectedLength) => {
  expect(roundDownScaleLength(limit)).toBe(expectedLength);
});
