import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

const nedToBody = createRotation();

/** gl-matrix allocates single precision by default; the filter needs double precision. */
export function createVector(): vec3 {
  return new Float64Array(3);
}

export function createRotation(): quat {
  return Float64Array.of(0, 0, 0, 1);
}

/** Sets `out` to the rotation by `|rotationRad|` about `rotationRad`. */
export function setFromRotationVector(out: quat, rotationRad: ReadonlyVec3): quat {
  const x = rotationRad[0];
  const y = rotationRad[1];
  const z = rotationRad[2];
  const angleRad = Math.sqrt(x * x + y * y + z * z);
  const scale = angleRad > 0 ? Math.sin(angleRad / 2) / angleRad : 0;
  out[0] = x * scale;
  out[1] = y * scale;
  out[2] = z * scale;
  out[3] = Math.cos(angleRad / 2);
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
