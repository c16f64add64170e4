import { TrackOutline } from './TrackOutline';

function formatOutline(positions) {
  const outline = new TrackOutline();
  for (const [latitudeDeg, longitudeDeg] of positions)
    outline.addPosition(latitudeDeg, longitudeDeg);
  return outline.formatPoints();
}

test('north is up, and a mile east is as long as a mile north', () => {
  const positions = [
    [60, 10],
    [60.1, 10],
    [60.1, 10.2],
  ];
  expect(formatOutline(positions)).toBe('0,100 0,0 100,0');
});

test('a track across the antimeridian is continuous', () => {
  expect(formatOutline([179.9, -180, -179.9].map((longitudeDeg) => [0, longitudeDeg]))).toBe(
    '0,50 100,50',
  );
});

test('an out-and-back track keeps its turning point', () => {
  expect(formatOutline([0, 1, 0.5].map((latitudeDeg) => [latitudeDeg, 0]))).toBe(
    '50,100 50,0 50,50',
  );
});

test('a parked aircraft has no outline', () => {
  expect(formatOutline([37.4, 37.40002].map((latitudeDeg) => [latitudeDeg, -122]))).toBe('');
});

test('a long and winding track has at most 96 points', () => {
  const positions = Array.from({ length: 50_000 }, (_, index) => [
    Math.sin(index / 300),
    Math.cos(index / 470),
  ]);
  const pointCount = formatOutline(positions).split(' ').length;
  expect(pointCount).toBeGreaterThan(30);
  expect(pointCount).toBeLessThanOrEqual(96);
});
