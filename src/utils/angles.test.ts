import { formatDirection, wrapDegrees180 } from './angles';

test.each([
  [47, '047'],
  [359.6, '000'],
  [-10, '350'],
])('formatDirection(%d) is %s', (directionDeg, expectedText) => {
  expect(formatDirection(directionDeg)).toBe(expectedText);
});

test('the difference from 359° to 1° is the shortest arc', () => {
  expect(wrapDegrees180(1 - 359)).toBe(2);
});
