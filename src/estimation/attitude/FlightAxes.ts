import { quat, vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { NavigationFilter } from './filter/NavigationFilter';
import type { MountModel } from './MountModel';
import { createRotation, createVector } from './vectors';

export const FORWARD: ReadonlyVec3 = [1, 0, 0];
export const RIGHT: ReadonlyVec3 = [0, 1, 0];
export const DOWN: ReadonlyVec3 = [0, 0, 1];

/** The mount axes turned by the learned mount angles, so that x is the direction of flight. */
export class FlightAxes {
  readonly deviceToFlight = createRotation();
  readonly airVelocityMPerS = createVector();

  private readonly flightToNed = createRotation();
  private readonly inverse = createRotation();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly mountModel: MountModel,
  ) {}

  /** Recomputes the axes and `airVelocityMPerS` from the filter's present state. */
  update(): this {
    const { deviceToFlight, filter, flightToNed, inverse } = this;
    quat.setAxisAngle(deviceToFlight, DOWN, filter.mountYawRad);
    quat.rotateY(deviceToFlight, deviceToFlight, filter.mountPitchRad);
    quat.multiply(deviceToFlight, deviceToFlight, this.mountModel.deviceToMount);
    quat.multiply(flightToNed, filter.deviceToNed, quat.conjugate(inverse, deviceToFlight));
    quat.conjugate(inverse, flightToNed);
    vec3.transformQuat(this.airVelocityMPerS, filter.airVelocityNedMPerS, inverse);
    return this;
  }

  transformToNed(out: vec3, vectorFlight: ReadonlyVec3): vec3 {
    return vec3.transformQuat(out, vectorFlight, this.flightToNed);
  }

  transformFromDevice(out: vec3, vectorDevice: ReadonlyVec3): vec3 {
    return vec3.transformQuat(out, vectorDevice, this.deviceToFlight);
  }
}
