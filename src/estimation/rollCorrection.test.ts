import { RADIANS_PER_DEGREE } from '../utils/angles';
import { computeRollOffsetDeg, measureLevelTilt } from './rollCorrection';

const FLAT_MOUNT = { kind: 'flat', rightAxisDevice: [1, 0, 0] };
const TOP_EDGE_LEFT_MOUNT = { kind: 'upright', rightAxisDevice: [0, -1, 0] };
const TOP_EDGE_RIGHT_MOUNT = { kind: 'upright', rightAxisDevice: [0, 1, 0] };

const computeSine = (angleDeg) => Math.sin(angleDeg * RADIANS_PER_DEGREE);

function createSamples(getForceG, durationS = 3) {
  return Array.from({ length: durationS * 100 }, (_, sampleIndex) => {
    const timestampS = sampleIndex / 100;
    const [x, y, z] = getForceG(timestampS);
    return { timestampS, x, y, z };
  });
}

describe('measureLevelTilt', () => {
  test('measures both axes of a flat device', () => {
    const samples = createSamples(() => [computeSine(2), computeSine(-3), 1]);

    expect(measureLevelTilt(samples, TOP_EDGE_LEFT_MOUNT, null)).toEqual({
      xDeg: expect.closeTo(2, 1),
      yDeg: expect.closeTo(-3, 1),
    });
  });

  test('measures only the lateral axis of an upright device', () => {
    const samples = createSamples(() => [1, computeSine(3), 0]);

    expect(measureLevelTilt(samples, TOP_EDGE_LEFT_MOUNT, { xDeg: 1, yDeg: -1 })).toEqual({
      xDeg: 1,
      yDeg: expect.closeTo(3, 1),
    });
  });

  test('measures through engine vibration', () => {
    const samples = createSamples((timeS) => [
      computeSine(2) + 0.3 * Math.sin(2 * Math.PI * 37 * timeS),
      0,
      1,
    ]);

    expect(measureLevelTilt(samples, FLAT_MOUNT, null).xDeg).toBeCloseTo(2, 1);
  });

  test('reports a device that tilts by 3° during the measurement', () => {
    const samples = createSamples((timeS) => [computeSine(timeS), 0, 1]);

    expect(measureLevelTilt(samples, FLAT_MOUNT, null)).toBe('moved');
  });

  test('reports a device that is shaken about its level position', () => {
    const samples = createSamples((timeS) => [0.2 * Math.sin(2 * Math.PI * 2 * timeS), 0, 1]);

    expect(measureLevelTilt(samples, FLAT_MOUNT, null)).toBe('moved');
  });

  test('reports a tilt above 10°', () => {
    const samples = createSamples(() => [computeSine(12), 0, 1]);

    expect(measureLevelTilt(samples, FLAT_MOUNT, null)).toBe('notLevel');
  });

  test.each([0, 1])('reports samples that end after %d s', (durationS) => {
    const samples = createSamples(() => [0, 0, 1], durationS);

    expect(measureLevelTilt(samples, FLAT_MOUNT, null)).toBe('noData');
  });
});

describe('computeRollOffsetDeg', () => {
  test.each([
    ['flat', FLAT_MOUNT, -2],
    ['upright, top edge left', TOP_EDGE_LEFT_MOUNT, 3],
    ['upright, top edge right', TOP_EDGE_RIGHT_MOUNT, -3],
  ])('uses the lateral axis of the mount: %s', (_, mount, expectedDeg) => {
    expect(computeRollOffsetDeg({ xDeg: 2, yDeg: 3 }, mount, 0)).toBeCloseTo(expectedDeg);
  });

  test('increases with the lean of the mount', () => {
    expect(computeRollOffsetDeg({ xDeg: 0, yDeg: 3 }, TOP_EDGE_LEFT_MOUNT, 45)).toBeCloseTo(
      4.24,
      1,
    );
  });
});
