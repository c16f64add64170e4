import { RADIANS_PER_DEGREE } from '../../utils/angles';
import { clampNumber } from '../../utils/numbers';

/** Half-axes, in points, of the ellipse that the horizon line always touches or crosses. */
export interface HorizonLimits {
  readonly horizontal: number;
  readonly vertical: number;
}

/**
 * Returns the horizon's distance below the aircraft symbol, in the rolled frame. It stops at
 * `limits`, so that some sky and some ground stay visible at every attitude.
 */
export function computeHorizonOffset(
  pitchOffset: number,
  rollDeg: number,
  limits: HorizonLimits,
): number {
  'worklet';
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  const limit = Math.hypot(
    limits.horizontal * Math.sin(rollRad),
    limits.vertical * Math.cos(rollRad),
  );
  return clampNumber(pitchOffset, -limit, limit);
}

/** The outside world turns against the aircraft's roll. */
export function formatWorldRotation(rollDeg: number | null): string {
  'worklet';
  // Without a fixed precision a tiny angle prints with an exponent, which is not a valid angle.
  return `${(-(rollDeg ?? 0)).toFixed(2)}deg`;
}
