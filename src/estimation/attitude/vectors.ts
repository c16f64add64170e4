import { quat, vec3, type ReadonlyQuat } from 'gl-matrix';

/** Up to 0.01 rad, the series of sine and cosine are accurate to 3e-11. */
const MAX_SERIES_SQUARED_ANGLE = 1e-4;

const nedToBody = createRotation();

/** gl-matrix allocates single precision by default; the filter needs double precision. */
export function createVector(): vec3 {
  return new Float64Array(3);
}

export function createRotation(): quat {
  return Float64Array.of(0, 0, 0, 1);
}

/** Sets `out` to the rotation about (`x`, `y`, `z`) by that vector's length in radians. */
export function setFromRotationVector(out: quat, x: number, y: number, z: number): quat {
  const squaredAngle = x * x + y * y + z * z;
  let scale = 0.5 - squaredAngle / 48;
  out[3] = 1 - squaredAngle / 8;
  if (squaredAngle > MAX_SERIES_SQUARED_ANGLE) {
    const angleRad = Math.sqrt(squaredAngle);
    scale = Math.sin(angleRad / 2) / angleRad;
    out[3] = Math.cos(angleRad / 2);
  }
  out[0] = x * scale;
  out[1] = y * scale;
  out[2] = z * scale;
  return out;
}

/** Sets `out` to the down axis of the level frame, in the body axes of `bodyToLevel`. */
export function getDownAxis(out: vec3, bodyToLevel: ReadonlyQuat): vec3 {
  const x = bodyToLevel[0];
  const y = bodyToLevel[1];
  const z = bodyToLevel[2];
  const w = bodyToLevel[3];
  out[0] = 2 * (x * z - w * y);
  out[1] = 2 * (y * z + w * x);
  out[2] = 1 - 2 * (x * x + y * y);
  return out;
}

/** Sets `out` to the north (0), east (1) or down (2) axis, in the body axes of `bodyToNed`. */
export function getNedAxis(out: vec3, bodyToNed: ReadonlyQuat, nedAxis: number): vec3 {
  vec3.zero(out)[nedAxis] = 1;
  return vec3.transformQuat(out, out, quat.conjugate(nedToBody, bodyToNed));
}
