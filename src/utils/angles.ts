export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Wraps `angleDeg` into [0, 360). */
export function wrapDegrees360(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `angleDeg` into [-180, 180). Applied to a difference, it gives the shortest arc. */
export function wrapDegrees180(angleDeg: number): number {
  'worklet';
  return wrapDegrees360(angleDeg + 180) - 180;
}

/** Formats a direction as three digits, "000" to "359". */
export function formatDirection(directionDeg: number): string {
  'worklet';
  return String(wrapDegrees360(Math.round(directionDeg))).padStart(3, '0');
}
