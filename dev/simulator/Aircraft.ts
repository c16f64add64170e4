import { vec3, type quat } from 'gl-matrix';

import { RADIANS_PER_DEGREE, wrapDegrees180 } from '../../src/utils/angles';
import {
  METERS_PER_FOOT,
  METERS_PER_DEGREE,
  M_PER_S_PER_KNOT,
  STANDARD_GRAVITY_M_PER_S2,
} from '../../src/utils/units';
import { getCommandedAcceleration, getCommandedRates } from './autopilot';
import { DEFAULT_INITIAL_STATE, type FlightPlan, type Maneuver } from './flightPlan';
import { applyAngularRate, createRotation, getEulerAngles } from './rotations';

const CONTROL_LAG_S = 0.12;
const GUST_DECAY_S = 3;
const LIFT_OFF_LAG_S = 3;

/**
 * A kinematic aircraft that moves through the air along its nose. Its acceleration is the
 * difference of successive velocities, so every simulated sensor agrees with the path.
 */
export class Aircraft {
  readonly aircraftToNed: quat;
  readonly accelerationNedMPerS2: vec3 = [0, 0, 0];
  velocityNedMPerS: vec3;
  latitudeDeg: number;
  longitudeDeg: number;
  altitudeMslM: number;
  speedMPerS: number;

  private readonly windNedMPerS: vec3;
  private bodyRatesRadPerS: vec3 | null = null;
  private targetSpeedMPerS: number;
  private speedRateMPerS2 = 0;
  private gustUpMPerS = 0;
  private isOnGround: boolean;
  /** Fades the wind and the climb in after lift-off: 0 on the ground, 1 in flight. */
  private airborneFraction: number;

  constructor(plan: FlightPlan) {
    const state = { ...DEFAULT_INITIAL_STATE, ...plan.initialState };
    this.aircraftToNed = createRotation(state.rollDeg, state.pitchDeg, state.headingTrueDeg);
    this.latitudeDeg = state.latitudeDeg;
    this.longitudeDeg = state.longitudeDeg;
    this.altitudeMslM = state.altitudeFt * METERS_PER_FOOT;
    this.speedMPerS = state.speedKt * M_PER_S_PER_KNOT;
    this.targetSpeedMPerS = this.speedMPerS;
    this.isOnGround = state.isOnGround;
    this.airborneFraction = state.isOnGround ? 0 : 1;
    this.windNedMPerS = getWindVelocity(plan.wind);
    this.velocityNedMPerS = this.computeVelocity();
  }

  advance(maneuver: Maneuver, stepS: number): void {
    this.isOnGround = maneuver.isOnGround ?? this.isOnGround;
    this.airborneFraction +=
      ((this.isOnGround ? 0 : 1) - this.airborneFraction) * (stepS / LIFT_OFF_LAG_S);
    this.gustUpMPerS += maneuver.gustLoadG
      ? maneuver.gustLoadG * STANDARD_GRAVITY_M_PER_S2 * stepS
      : -this.gustUpMPerS * (stepS / GUST_DECAY_S);
    this.advanceAttitude(maneuver, stepS);
    this.advanceSpeed(maneuver, stepS);
    this.advancePosition(stepS);
  }

  private advanceAttitude(maneuver: Maneuver, stepS: number): void {
    const commandedRates = getCommandedRates(maneuver, {
      angles: getEulerAngles(this.aircraftToNed),
      speedMPerS: this.speedMPerS,
      isOnGround: this.isOnGround,
    });
    // A flight that starts in a turn is already established in it.
    const rates = this.bodyRatesRadPerS ?? commandedRates;
    this.bodyRatesRadPerS = vec3.lerp(rates, rates, commandedRates, stepS / CONTROL_LAG_S);
    applyAngularRate(this.aircraftToNed, this.bodyRatesRadPerS, stepS);
  }

  private advanceSpeed(maneuver: Maneuver, stepS: number): void {
    if (maneuver.speedKt !== undefined) this.targetSpeedMPerS = maneuver.speedKt * M_PER_S_PER_KNOT;
    const commandedRate = getCommandedAcceleration(
      maneuver,
      this.targetSpeedMPerS - this.speedMPerS,
    );
    this.speedRateMPerS2 += (commandedRate - this.speedRateMPerS2) * (stepS / CONTROL_LAG_S);
    this.speedMPerS += this.speedRateMPerS2 * stepS;
  }

  private advancePosition(stepS: number): void {
    const velocity = this.computeVelocity();
    vec3.subtract(this.accelerationNedMPerS2, velocity, this.velocityNedMPerS);
    vec3.scale(this.accelerationNedMPerS2, this.accelerationNedMPerS2, 1 / stepS);
    this.velocityNedMPerS = velocity;

    const metersPerLongitudeDegree =
      METERS_PER_DEGREE * Math.cos(this.latitudeDeg * RADIANS_PER_DEGREE);
    this.latitudeDeg += (velocity[0] * stepS) / METERS_PER_DEGREE;
    this.longitudeDeg = wrapDegrees180(
      this.longitudeDeg + (velocity[1] * stepS) / metersPerLongitudeDegree,
    );
    this.altitudeMslM -= velocity[2] * stepS;
  }

  private computeVelocity(): vec3 {
    const velocity = vec3.transformQuat([0, 0, 0], [this.speedMPerS, 0, 0], this.aircraftToNed);
    velocity[2] = velocity[2] * this.airborneFraction - this.gustUpMPerS;
    return vec3.scaleAndAdd(velocity, velocity, this.windNedMPerS, this.airborneFraction);
  }
}

function getWindVelocity(wind: FlightPlan['wind']): vec3 {
  if (!wind) return [0, 0, 0];
  const fromRad = wind.fromTrueDeg * RADIANS_PER_DEGREE;
  const speedMPerS = wind.speedKt * M_PER_S_PER_KNOT;
  return [-speedMPerS * Math.cos(fromRad), -speedMPerS * Math.sin(fromRad), 0];
}
