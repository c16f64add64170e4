import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../utils/angles';
import { clampNumber } from '../../utils/numbers';
import { DOWN, RIGHT } from './FlightAxes';
import type { MountModel } from './MountModel';
import type { AttitudeTrims, Mount } from './types';
import { createRotation, createVector, getDownAxis } from './vectors';

/** Typical group delay of a gyro's own low-pass filter. */
const GYRO_DELAY_S = 0.01;
const MAX_EXTRAPOLATION_S = 0.03;

/** Turns the device's attitude into the aircraft's, by the mount, the trims and the learned yaw. */
export class AttitudeOutput {
  readonly deviceToAircraft = createRotation();
  trims: AttitudeTrims = { pitchZeroDeg: 0, rollOffsetDeg: 0 };
  rollRad = 0;
  pitchRad = 0;

  /** The inputs from which `deviceToAircraft` was computed. */
  private mappedMount: Mount | null = null;
  private mappedTrims: AttitudeTrims | null = null;
  private mappedYawRad = 0;

  private readonly aircraftToLevel = createRotation();
  private readonly downAircraft = createVector();
  private readonly downRatePerS = createVector();

  /** `mountYawRad` is the learned yaw of the mount relative to the nose. */
  updateMapping({ mount, deviceToMount }: MountModel, mountYawRad: number): void {
    const { deviceToAircraft, trims } = this;
    if (
      mount === this.mappedMount &&
      trims === this.mappedTrims &&
      mountYawRad === this.mappedYawRad
    ) {
      return;
    }
    this.mappedMount = mount;
    this.mappedTrims = trims;
    this.mappedYawRad = mountYawRad;
    quat.setAxisAngle(deviceToAircraft, DOWN, mountYawRad);
    quat.rotateY(deviceToAircraft, deviceToAircraft, trims.pitchZeroDeg * RADIANS_PER_DEGREE);
    quat.rotateX(deviceToAircraft, deviceToAircraft, trims.rollOffsetDeg * RADIANS_PER_DEGREE);
    quat.multiply(deviceToAircraft, deviceToAircraft, deviceToMount);
  }

  /** Extrapolates the attitude at `rateDeviceRadPerS` over the age of the latest gyro sample. */
  updateAngles(deviceToNed: ReadonlyQuat, rateDeviceRadPerS: ReadonlyVec3, ageS: number): void {
    const down = getDownAxis(this.downAircraft, deviceToNed);
    const leadS = clampNumber(ageS + GYRO_DELAY_S, 0, MAX_EXTRAPOLATION_S);
    vec3.scaleAndAdd(down, down, vec3.cross(this.downRatePerS, down, rateDeviceRadPerS), leadS);
    vec3.transformQuat(down, down, this.deviceToAircraft);
    this.rollRad = Math.atan2(down[1], down[2]);
    this.pitchRad = Math.atan2(-down[0], Math.sqrt(down[1] * down[1] + down[2] * down[2]));
  }

  /** Returns the pitch zero under which the down axis has no forward component. */
  getLevelingPitchZeroDeg(): number {
    const down = this.downAircraft;
    // With the yaw undone, the pitch zero turns `forward` and `down[2]` into each other.
    const cosine = Math.cos(this.mappedYawRad);
    const sine = Math.sin(this.mappedYawRad);
    const forward = cosine * down[0] + sine * down[1];
    const right = cosine * down[1] - sine * down[0];
    const radius = Math.sqrt(forward * forward + down[2] * down[2]) || 1;
    const levelAngleRad = Math.asin(clampNumber((right * sine) / cosine / radius, -1, 1));
    const changeRad = levelAngleRad - Math.atan2(forward, down[2]);
    return this.trims.pitchZeroDeg + changeRad * DEGREES_PER_RADIAN;
  }

  getAircraftToLevel(): quat {
    const { aircraftToLevel } = this;
    quat.setAxisAngle(aircraftToLevel, RIGHT, this.pitchRad);
    return quat.rotateX(aircraftToLevel, aircraftToLevel, this.rollRad);
  }
}
