import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../src/utils/angles';
import { clampNumber } from '../../src/utils/numbers';
import type { SimulatedMount } from './flightPlan';

// Results go into array literals, because gl-matrix's `create` functions are single precision.

/** Maps device x, y and z to right, forward and up. */
const FLAT_DEVICE_TO_AIRCRAFT: ReadonlyQuat = [Math.SQRT1_2, Math.SQRT1_2, 0, 0];

export interface EulerAngles {
  readonly rollRad: number;
  readonly pitchRad: number;
  readonly yawRad: number;
}

export function createRotation(rollDeg: number, pitchDeg: number, yawDeg: number): quat {
  return quat.fromEuler([0, 0, 0, 1], rollDeg, pitchDeg, yawDeg, 'zyx');
}

export function getEulerAngles(rotation: ReadonlyQuat): EulerAngles {
  const [x, y, z, w] = [rotation[0], rotation[1], rotation[2], rotation[3]];
  return {
    rollRad: Math.atan2(2 * (w * x + y * z), 1 - 2 * (x * x + y * y)),
    pitchRad: Math.asin(clampNumber(2 * (w * y - x * z), -1, 1)),
    yawRad: Math.atan2(2 * (w * z + x * y), 1 - 2 * (y * y + z * z)),
  };
}

export function getDeviceToAircraft(mount: SimulatedMount): quat {
  const rotation = createRotation(mount.rollDeg ?? 0, mount.pitchDeg ?? 0, mount.yawDeg ?? 0);
  quat.multiply(rotation, rotation, FLAT_DEVICE_TO_AIRCRAFT);
  if (mount.kind === 'flat') return rotation;
  quat.rotateX(rotation, rotation, Math.PI / 2);
  return quat.rotateZ(rotation, rotation, mount.screenRotationDeg * RADIANS_PER_DEGREE);
}

/** Turns `rotation` in place at a constant rate about its own axes. */
export function applyAngularRate(rotation: quat, rateRadPerS: ReadonlyVec3, stepS: number): void {
  const axis = vec3.normalize([0, 0, 0], rateRadPerS);
  const increment = quat.setAxisAngle([0, 0, 0, 1], axis, vec3.length(rateRadPerS) * stepS);
  quat.normalize(rotation, quat.multiply(rotation, rotation, increment));
}

/** The inverse of `applyAngularRate`, for the small rotation of one step. */
export function getAngularRate(start: ReadonlyQuat, end: ReadonlyQuat, stepS: number): vec3 {
  const increment = quat.multiply([0, 0, 0, 1], quat.conjugate([0, 0, 0, 1], start), end);
  const scale = 2 / (increment[3] * stepS);
  return [increment[0] * scale, increment[1] * scale, increment[2] * scale];
}

export function rotateInversely(vector: ReadonlyVec3, rotation: ReadonlyQuat): vec3 {
  return vec3.transformQuat([0, 0, 0], vector, quat.conjugate([0, 0, 0, 1], rotation));
}
