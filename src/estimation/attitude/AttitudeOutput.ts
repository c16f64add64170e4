import { quat, vec3 } from 'gl-matrix';

import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../utils/angles';
import type { NavigationFilter } from './filter/NavigationFilter';
import { DOWN, RIGHT } from './FlightAxes';
import type { MountModel } from './MountModel';
import type { AttitudeTrims } from './types';
import { createRotation, createVector, getDownAxis } from './vectors';

/** Turns the device's attitude into the aircraft's, by the mount, the trims and the learned yaw. */
export class AttitudeOutput {
  readonly deviceToAircraft = createRotation();
  trims: AttitudeTrims = { pitchZeroDeg: 0, rollOffsetDeg: 0 };
  rollRad = 0;
  pitchRad = 0;

  private readonly aircraftToLevel = createRotation();
  private readonly downAircraft = createVector();

  /** `mountYawRad` is the learned yaw of the mount relative to the nose. */
  updateMapping(mountModel: MountModel, mountYawRad: number): void {
    const { deviceToAircraft, trims } = this;
    quat.setAxisAngle(deviceToAircraft, DOWN, mountYawRad);
    quat.rotateY(deviceToAircraft, deviceToAircraft, trims.pitchZeroDeg * RADIANS_PER_DEGREE);
    quat.rotateX(deviceToAircraft, deviceToAircraft, trims.rollOffsetDeg * RADIANS_PER_DEGREE);
    quat.multiply(deviceToAircraft, deviceToAircraft, mountModel.deviceToMount);
  }

  updateAngles(filter: NavigationFilter): void {
    const down = getDownAxis(this.downAircraft, filter.deviceToNed);
    vec3.transformQuat(down, down, this.deviceToAircraft);
    this.rollRad = Math.atan2(down[1], down[2]);
    this.pitchRad = Math.atan2(-down[0], Math.sqrt(down[1] * down[1] + down[2] * down[2]));
  }

  /** Returns the pitch zero under which the forward component of the down axis vanishes. */
  getLevelingPitchZeroDeg(mountYawRad: number): number {
    const down = this.downAircraft;
    // Undo the yaw; the pitch zero then turns `forward` and `down[2]` into each other.
    const cosine = Math.cos(mountYawRad);
    const sine = Math.sin(mountYawRad);
    const forward = cosine * down[0] + sine * down[1];
    const right = cosine * down[1] - sine * down[0];
    const radius = Math.sqrt(forward * forward + down[2] * down[2]);
    const targetSine = (right * sine) / cosine / (radius || 1);
    const changeRad =
      Math.asin(Math.max(-1, Math.min(1, targetSine))) - Math.atan2(forward, down[2]);
    return this.trims.pitchZeroDeg + changeRad * DEGREES_PER_RADIAN;
  }

  getAircraftToLevel(): quat {
    const { aircraftToLevel } = this;
    quat.setAxisAngle(aircraftToLevel, RIGHT, this.pitchRad);
    return quat.rotateX(aircraftToLevel, aircraftToLevel, this.rollRad);
  }
}
