import { GLimitDetector } from './GLimitDetector';

/** Feeds each [gLoad, sampleCount] at 100 Hz and returns whether the limit was reported. */
function isLimitReported(...runs) {
  const detector = new GLimitDetector();
  const gLoads = runs.flatMap(([gLoad, sampleCount]) => Array(sampleCount).fill(gLoad));
  return gLoads.some((gLoad, index) => detector.addSample(7 + index / 100, gLoad));
}

test.each([3.01, -1.01])('%d g for 0.2 s exceeds the limit', (gLoad) => {
  expect(isLimitReported([gLoad, 21])).toBe(true);
});

test.each([3, -1])('exactly %d g does not exceed the limit', (gLoad) => {
  expect(isLimitReported([gLoad, 100])).toBe(false);
});

test('0.19 s is too short', () => {
  expect(isLimitReported([5, 20])).toBe(false);
});

test('two short exceedances do not add up', () => {
  expect(isLimitReported([4, 15], [2, 1], [4, 15])).toBe(false);
});

test('a gap between samples does not count as exceedance', () => {
  const detector = new GLimitDetector();
  detector.addSample(0, 4);
  expect(detector.addSample(30, 4)).toBe(false);
});
