import { applyPitchSlider, NEUTRAL_TRIMS, resolveTrims } from './calibrationStore';

const FLAT_MOUNT = { kind: 'flat', rightAxisDevice: [1, 0, 0] };
const UPRIGHT_MOUNT = { kind: 'upright', rightAxisDevice: [0, -1, 0] };

describe('resolveTrims', () => {
  test.each([
    ['upright', UPRIGHT_MOUNT, FLAT_MOUNT],
    ['flat', FLAT_MOUNT, UPRIGHT_MOUNT],
  ])('applies a pitch zero set %s to that mount only', (pitchZeroMount, mount, otherMount) => {
    const calibration = { ...NEUTRAL_TRIMS, pitchZeroDeg: 8, pitchZeroMount };

    expect(resolveTrims(calibration, mount).pitchZeroDeg).toBe(8);
    expect(resolveTrims(calibration, otherMount).pitchZeroDeg).toBe(0);
  });

  test('takes the roll offset from the axis of the present mount', () => {
    const calibration = { ...NEUTRAL_TRIMS, rollOffsetDeg: -2, levelTilt: { xDeg: 2, yDeg: 1 } };

    expect(resolveTrims(calibration, UPRIGHT_MOUNT).rollOffsetDeg).toBeCloseTo(1);
  });

  test('uses rollOffsetDeg when levelTilt is null', () => {
    const calibration = { ...NEUTRAL_TRIMS, rollOffsetDeg: -2 };

    expect(resolveTrims(calibration, UPRIGHT_MOUNT).rollOffsetDeg).toBe(-2);
  });
});

describe('applyPitchSlider', () => {
  test('adds to the tapped value, not to the previous slider position', () => {
    const tapped = { pitchZeroDeg: 25, pitchSliderDeg: 0, pitchZeroMount: 'upright' };

    expect(applyPitchSlider(applyPitchSlider(tapped, 4), -10).pitchZeroDeg).toBe(15);
  });
});
