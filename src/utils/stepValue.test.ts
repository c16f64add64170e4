import { stepValue } from './stepValue';

const RANGE = { minimum: -10, maximum: 1080 };

describe('stepValue', () => {
  test.each([
    [1, 1014],
    [-1, 1013],
  ])('moves an intermediate value in direction %d to the next multiple', (direction, expected) => {
    expect(stepValue(1013.25, direction, 1, RANGE)).toBe(expected);
  });

  test('takes a whole step from a value with a rounding error', () => {
    expect(stepValue(11.9999999, 1, 1, RANGE)).toBe(13);
  });

  test('stops at the limit of the range', () => {
    expect(stepValue(-10, -1, 0.5, RANGE)).toBe(-10);
  });
});
