import type { ReadonlyQuat, ReadonlyVec3 } from 'gl-matrix';

export type AttitudeStatus = 'aligning' | 'valid' | 'degraded' | 'failed';

export type DegradedReason =
  | 'converging'
  | 'unaided'
  | 'gpsInconsistent'
  | 'abruptMotion'
  | 'highVibration'
  | 'lowSampleRate'
  | 'gyroSaturated';

export type FailedReason =
  'noGyroData' | 'noAccelerometerData' | 'frozenSensor' | 'deviceMoved' | 'realigning';

export type AttitudeReason = DegradedReason | FailedReason;

export type MountKind = 'upright' | 'flat';

/** How the device sits in the aircraft, before trims. The object is replaced only on a change. */
export interface Mount {
  readonly kind: MountKind;
  /** Unit vector toward the right wing, in device axes. */
  readonly rightAxisDevice: ReadonlyVec3;
  /** Direction of the nose on the display, clockwise from its upper edge. Null when upright. */
  readonly noseScreenAngleDeg: number | null;
}

/** The pitch and roll that the mount shows in a level aircraft. Applied as a rotation. */
export interface AttitudeTrims {
  readonly pitchZeroDeg: number;
  readonly rollOffsetDeg: number;
}

export interface AlignmentState {
  /** From 0 to 1 over the alignment; 1 afterwards. */
  readonly progress: number;
  readonly hasMotionWarning: boolean;
}

/** The attitude as the panel shows it. The angles are null unless `valid` or `degraded`. */
export interface AttitudeState {
  readonly status: AttitudeStatus;
  /** Null while `aligning` or `valid`. */
  readonly reason: AttitudeReason | null;
  /** Trimmed; right wing down is positive. */
  readonly rollDeg: number | null;
  /** Trimmed; nose up is positive. */
  readonly pitchDeg: number | null;
  /** The `pitchZeroDeg` that makes `pitchDeg` read 0 in the present attitude. */
  readonly levelingPitchZeroDeg: number | null;
  /** Smoothed rate of heading change from the gyro; right is positive. */
  readonly turnRateDegPerS: number | null;
  /** In flight, the learned mount pitch has differed from the trim by over 10° for 10 s. */
  readonly isPitchZeroSuspect: boolean;
  readonly isInFlight: boolean;
  readonly isVibrationHigh: boolean;
  /** Null before the first accelerometer sample. */
  readonly mount: Mount | null;
  readonly alignment: AlignmentState;
}

/** Rotations that the other instruments need. Valid until the next call to the estimator. */
export interface AttitudeFrames {
  /** Device axes to forward-right-down aircraft axes, with trims. Null without a mount. */
  readonly deviceToAircraft: ReadonlyQuat | null;
  /** Aircraft axes to a level frame whose x axis is the heading. Null without an attitude. */
  readonly aircraftToLevel: ReadonlyQuat | null;
}
