import type { vec3 } from 'gl-matrix';

import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE, wrapDegrees180 } from '../../src/utils/angles';
import { clampNumber } from '../../src/utils/numbers';
import { M_PER_S_PER_FPM, STANDARD_GRAVITY_M_PER_S2 } from '../../src/utils/units';
import type { Maneuver } from './flightPlan';
import type { EulerAngles } from './rotations';

const TRACKING_GAIN_PER_S = 1.5;
const DEFAULT_ROLL_RATE_DEG_PER_S = 20;
const DEFAULT_ACCELERATION_G = 0.1;
const MAXIMUM_PITCH_RATE_DEG_PER_S = 6;
/** Bounds the pitch rate near 90° of bank, where no load holds the nose up. */
const MINIMUM_SQUARED_ROLL_COSINE = 0.06;
/** The limit load factors of the normal category. */
const MINIMUM_LOAD_G = -1.52;
const MAXIMUM_LOAD_G = 3.8;
/** Keeps divisions by the speed finite. */
const MINIMUM_SPEED_M_PER_S = 10;

export interface AutopilotInput {
  readonly angles: EulerAngles;
  readonly speedMPerS: number;
  readonly isOnGround: boolean;
}

/** Returns the roll, pitch and yaw rates, in rad/s, that fly `maneuver`. */
export function getCommandedRates(maneuver: Maneuver, input: AutopilotInput): vec3 {
  if (maneuver.bodyRatesDegPerS) {
    const { roll = 0, pitch = 0, yaw = 0 } = maneuver.bodyRatesDegPerS;
    return [roll * RADIANS_PER_DEGREE, pitch * RADIANS_PER_DEGREE, yaw * RADIANS_PER_DEGREE];
  }
  return input.isOnGround ? getGroundRates(maneuver, input) : getFlightRates(maneuver, input);
}

export function getCommandedAcceleration(maneuver: Maneuver, speedErrorMPerS: number): number {
  const limitMPerS2 =
    (maneuver.accelerationG ?? DEFAULT_ACCELERATION_G) * STANDARD_GRAVITY_M_PER_S2;
  return clampNumber(TRACKING_GAIN_PER_S * speedErrorMPerS, -limitMPerS2, limitMPerS2);
}

function getGroundRates(maneuver: Maneuver, { angles }: AutopilotInput): vec3 {
  const { rollRad, pitchRad } = angles;
  const rollRate = getRollRate(maneuver, maneuver.rollDeg ?? 0, rollRad);
  const pitchRate = getTrackingRate(maneuver.pitchDeg ?? 0, pitchRad, MAXIMUM_PITCH_RATE_DEG_PER_S);
  const turnRate = (maneuver.turnRateDegPerS ?? 0) * RADIANS_PER_DEGREE;
  return [
    rollRate - turnRate * Math.sin(pitchRad),
    pitchRate * Math.cos(rollRad) + turnRate * Math.cos(pitchRad) * Math.sin(rollRad),
    turnRate * Math.cos(pitchRad) * Math.cos(rollRad) - pitchRate * Math.sin(rollRad),
  ];
}

function getFlightRates(maneuver: Maneuver, input: AutopilotInput): vec3 {
  const { rollRad, pitchRad } = input.angles;
  const speedMPerS = Math.max(input.speedMPerS, MINIMUM_SPEED_M_PER_S);
  const rollRate = getRollRate(maneuver, getTargetRollDeg(maneuver, speedMPerS), rollRad);
  const targetPitchDeg = getTargetPitchDeg(maneuver, speedMPerS);
  const pitchRate = getTrackingRate(targetPitchDeg, pitchRad, MAXIMUM_PITCH_RATE_DEG_PER_S);

  const rollSine = Math.sin(rollRad);
  const rollCosine = Math.cos(rollRad);
  // This yaw rate cancels the lateral component of gravity, which centers the ball.
  const bodyYawRate = (STANDARD_GRAVITY_M_PER_S2 * rollSine * Math.cos(pitchRad)) / speedMPerS;
  const unlimitedPitchRate =
    ((pitchRate + bodyYawRate * rollSine) * rollCosine) /
    Math.max(rollCosine ** 2, MINIMUM_SQUARED_ROLL_COSINE);
  const bodyPitchRate = limitLoad(unlimitedPitchRate, input.angles, speedMPerS);
  const bodyRollRate =
    rollRate - (bodyPitchRate * rollSine + bodyYawRate * rollCosine) * Math.tan(pitchRad);
  return [bodyRollRate, bodyPitchRate, bodyYawRate];
}

function limitLoad(pitchRateRadPerS: number, angles: EulerAngles, speedMPerS: number): number {
  const gravityLoadG = Math.cos(angles.rollRad) * Math.cos(angles.pitchRad);
  const pitchRatePerG = STANDARD_GRAVITY_M_PER_S2 / speedMPerS;
  return clampNumber(
    pitchRateRadPerS,
    (MINIMUM_LOAD_G - gravityLoadG) * pitchRatePerG,
    (MAXIMUM_LOAD_G - gravityLoadG) * pitchRatePerG,
  );
}

function getTargetRollDeg(maneuver: Maneuver, speedMPerS: number): number {
  const turnRateRadPerS = (maneuver.turnRateDegPerS ?? 0) * RADIANS_PER_DEGREE;
  const rollRad = Math.atan((turnRateRadPerS * speedMPerS) / STANDARD_GRAVITY_M_PER_S2);
  return maneuver.rollDeg ?? rollRad * DEGREES_PER_RADIAN;
}

function getTargetPitchDeg(maneuver: Maneuver, speedMPerS: number): number {
  const verticalSpeedMPerS = (maneuver.verticalSpeedFpm ?? 0) * M_PER_S_PER_FPM;
  const pitchRad = Math.asin(clampNumber(verticalSpeedMPerS / speedMPerS, -1, 1));
  return maneuver.pitchDeg ?? pitchRad * DEGREES_PER_RADIAN;
}

function getRollRate(maneuver: Maneuver, targetRollDeg: number, rollRad: number): number {
  const limitDegPerS = maneuver.rollRateDegPerS ?? DEFAULT_ROLL_RATE_DEG_PER_S;
  return getTrackingRate(targetRollDeg, rollRad, limitDegPerS);
}

/** Returns the rate, in rad/s, that brings `angleRad` to `targetDeg` along the shortest arc. */
function getTrackingRate(targetDeg: number, angleRad: number, limitDegPerS: number): number {
  const errorDeg = wrapDegrees180(targetDeg - angleRad * DEGREES_PER_RADIAN);
  const rateDegPerS = clampNumber(TRACKING_GAIN_PER_S * errorDeg, -limitDegPerS, limitDegPerS);
  return rateDegPerS * RADIANS_PER_DEGREE;
}
