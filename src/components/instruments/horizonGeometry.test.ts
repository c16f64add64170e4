import { computeHorizonOffset } from './horizonGeometry';

test.each([
  [0, 1000, 100],
  [180, -1000, -100],
  [90, 1000, 200],
  [45, 60, 60],
])('at %i° of roll a pitch offset of %i moves the horizon by %i', (rollDeg, offset, expected) => {
  const limits = { horizontal: 200, vertical: 100 };

  expect(computeHorizonOffset(offset, rollDeg, limits)).toBeCloseTo(expected);
});
