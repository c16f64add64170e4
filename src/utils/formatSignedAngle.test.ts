import { formatSignedAngle } from './formatSignedAngle';

describe('formatSignedAngle', () => {
  test.each([
    [2.54, '+2.5°'],
    [-2.54, '−2.5°'],
    [-0.04, '0.0°'],
  ])('formats %d as %s', (angleDeg, expectedText) => {
    expect(formatSignedAngle(angleDeg, 1)).toBe(expectedText);
  });
});
