import { quat, vec3, type mat3, type ReadonlyVec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE, wrapDegrees360 } from '../../utils/angles';
import type { ScreenRotationDeg } from '../samples';
import type { Mount, MountKind } from './types';
import { createRotation, createVector } from './vectors';

export const MAX_FLAT_TILT_RAD = 15 * RADIANS_PER_DEGREE;
const INTO_SCREEN: ReadonlyVec3 = [0, 0, -1];
/** Device +y, turned clockwise in steps of 90° as seen from the front. */
const SCREEN_PLANE_AXES: readonly ReadonlyVec3[] = [
  [0, 1, 0],
  [1, 0, 0],
  [0, -1, 0],
  [-1, 0, 0],
];

function getScreenPlaneAxis(clockwiseAngleDeg: number): ReadonlyVec3 {
  return SCREEN_PLANE_AXES[wrapDegrees360(clockwiseAngleDeg) / 90];
}

/** Returns the angle between the screen's normal and `forceDevice`, which points upward at rest. */
export function getScreenTiltRad(forceDevice: ReadonlyVec3): number {
  return Math.atan2(Math.hypot(forceDevice[0], forceDevice[1]), forceDevice[2]);
}

/** Maps device axes to mount axes: forward, right and down, before trims and learned angles. */
export class MountModel {
  readonly deviceToMount = createRotation();
  /** Null until the first `detectKind` call. */
  mount: Mount | null = null;

  private screenRotationDeg: ScreenRotationDeg = 0;
  /** Clockwise from the top edge of the device. */
  private flatNoseAngleDeg = 0;
  private readonly forceMount = createVector();

  detectKind(forceDevice: ReadonlyVec3): void {
    const kind = getScreenTiltRad(forceDevice) <= MAX_FLAT_TILT_RAD ? 'flat' : 'upright';
    if (kind !== this.mount?.kind) this.updateMapping(kind);
  }

  setScreenRotation(screenRotationDeg: ScreenRotationDeg): void {
    if (screenRotationDeg === this.screenRotationDeg) return;
    this.screenRotationDeg = screenRotationDeg;
    if (this.mount) this.updateMapping(this.mount.kind);
  }

  rotateFlatNose(): void {
    this.flatNoseAngleDeg = wrapDegrees360(this.flatNoseAngleDeg + 90);
    if (this.mount) this.updateMapping(this.mount.kind);
  }

  /** Returns the pitch of the mount axes if `forceDevice` points straight up. */
  getPitchRad(forceDevice: ReadonlyVec3): number {
    const force = vec3.transformQuat(this.forceMount, forceDevice, this.deviceToMount);
    return Math.atan2(force[0], Math.hypot(force[1], force[2]));
  }

  /** Returns the angle in the screen's plane between the display's upward axis and `forceDevice`. */
  getScreenRollRad(forceDevice: ReadonlyVec3): number {
    const upward = vec3.dot(forceDevice, getScreenPlaneAxis(this.screenRotationDeg));
    const sideways = vec3.dot(forceDevice, getScreenPlaneAxis(this.screenRotationDeg + 90));
    return Math.abs(Math.atan2(sideways, upward));
  }

  private updateMapping(kind: MountKind): void {
    const isFlat = kind === 'flat';
    const forward = isFlat ? getScreenPlaneAxis(this.flatNoseAngleDeg) : INTO_SCREEN;
    const down = isFlat ? INTO_SCREEN : getScreenPlaneAxis(this.screenRotationDeg + 180);
    const right = vec3.cross(createVector(), down, forward);
    const mountToDevice: mat3 = Float64Array.of(...forward, ...right, ...down);
    quat.conjugate(this.deviceToMount, quat.fromMat3(this.deviceToMount, mountToDevice));
    this.mount = {
      kind,
      rightAxisDevice: right,
      noseScreenAngleDeg: isFlat
        ? wrapDegrees360(this.flatNoseAngleDeg - this.screenRotationDeg)
        : null,
    };
  }
}
