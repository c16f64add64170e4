import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { M_PER_S_PER_KNOT } from '../../../utils/units';
import { GYRO_BIAS } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import type { FlightAxes } from '../FlightAxes';
import { createVector } from '../vectors';
import { ConditionTimer } from './ConditionTimer';
import type { MotionStatistics } from './MotionStatistics';

const MIN_FLIGHT_SPEED_M_PER_S = 25 * M_PER_S_PER_KNOT;
const MAX_LANDED_SPEED_M_PER_S = 5 * M_PER_S_PER_KNOT;
const LANDED_DURATION_S = 10;
/** Without GPS, flight is assumed this long after the last sign of being on the ground. */
const GROUND_EVIDENCE_TIMEOUT_S = 30;

const MAX_QUIET_VIBRATION_G = 0.025;
const MAX_QUIET_LOAD_DEVIATION_G = 0.015;
const MAX_QUIET_LOAD_ERROR_G = 0.06;
const MIN_QUIET_DURATION_S = 1;
const MIN_TURN_RATE_RAD_PER_S = 0.4 * RADIANS_PER_DEGREE;
const GYRO_BIAS_SIGMAS = 3;
const MIN_TURN_DURATION_S = 10;

/** At any flying speed, this pitch or yaw rate changes the load by more than the limit below. */
const MIN_UNLOADED_RATE_RAD_PER_S = 10 * RADIANS_PER_DEGREE;
const MAX_UNLOADED_LOAD_ERROR_G = 0.04;
const MIN_HAND_ROTATION_DURATION_S = 1;
/** With an engine running, a shorter rotation may be the device being moved in flight. */
const MIN_TAXI_TURN_DURATION_S = 5;

/** Decides between flight and ground. In doubt it chooses flight: gravity aiding levels a turn. */
export class FlightPhaseMonitor {
  isInFlight = true;
  /** GPS has shown flight, and only GPS can end it. */
  isConfirmedByGps = false;

  private groundEvidenceAgeS = Infinity;
  private readonly landedTimer = new ConditionTimer();
  private readonly quietTimer = new ConditionTimer();
  private readonly turnTimer = new ConditionTimer();
  private readonly unloadedRotationTimer = new ConditionTimer();
  private readonly rateFlightRadPerS = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly motion: MotionStatistics,
  ) {}

  /** `groundSpeedMPerS` is null without a recent fix. */
  update(durationS: number, groundSpeedMPerS: number | null): void {
    if (groundSpeedMPerS !== null) this.updateFromGps(durationS, groundSpeedMPerS);
    else if (!this.isConfirmedByGps) this.updateFromInertialSensors(durationS);
    this.isInFlight = this.isConfirmedByGps || this.groundEvidenceAgeS > GROUND_EVIDENCE_TIMEOUT_S;
  }

  /** Neither vibration, nor a changing load, nor a turn: a table or a steady hand. */
  isQuiet(): boolean {
    const { motion } = this;
    return (
      motion.accelerometerRmsG < MAX_QUIET_VIBRATION_G &&
      motion.getLoadDeviationG() < MAX_QUIET_LOAD_DEVIATION_G &&
      Math.abs(motion.slowLoadG - 1) < MAX_QUIET_LOAD_ERROR_G &&
      !this.isTurning()
    );
  }

  /** The rate about the vertical is more than the remaining gyro bias can explain. */
  isTurning(): boolean {
    const force = this.motion.slowForceMPerS2;
    let weightedVariance = 0;
    for (let axis = 0; axis < 3; axis++) {
      weightedVariance += force[axis] ** 2 * this.filter.covariance.getVariance(GYRO_BIAS + axis);
    }
    const biasSigmaRadPerS = Math.sqrt(weightedVariance / (vec3.squaredLength(force) || 1));
    return (
      Math.abs(this.motion.slowVerticalRateRadPerS) >
      MIN_TURN_RATE_RAD_PER_S + GYRO_BIAS_SIGMAS * biasSigmaRadPerS
    );
  }

  private updateFromGps(durationS: number, groundSpeedMPerS: number): void {
    // The ground speed is also low on a vertical flight path.
    const isSlow =
      Math.hypot(groundSpeedMPerS, this.filter.airVelocityNedMPerS[2]) < MAX_LANDED_SPEED_M_PER_S;
    if (groundSpeedMPerS > MIN_FLIGHT_SPEED_M_PER_S) this.isConfirmedByGps = true;
    if (this.landedTimer.update(isSlow, durationS) >= LANDED_DURATION_S) {
      this.isConfirmedByGps = false;
    }
    this.groundEvidenceAgeS = 0;
  }

  private updateFromInertialSensors(durationS: number): void {
    const isQuiet = this.quietTimer.update(this.isQuiet(), durationS) >= MIN_QUIET_DURATION_S;
    const hasUnloadedRotation = this.detectUnloadedRotation(durationS);
    const isInSustainedTurn =
      this.turnTimer.update(this.isTurning() && !hasUnloadedRotation, durationS) >=
      MIN_TURN_DURATION_S;
    // On the ground the velocity is integrated only while gravity aiding sees an acceleration.
    const velocity = this.filter.airVelocityNedMPerS;
    const hasAccelerated =
      !this.isInFlight && Math.hypot(velocity[0], velocity[1]) > MIN_FLIGHT_SPEED_M_PER_S;

    if (hasAccelerated || isInSustainedTurn) this.groundEvidenceAgeS = Infinity;
    else if (isQuiet || hasUnloadedRotation) this.groundEvidenceAgeS = 0;
    else this.groundEvidenceAgeS += durationS;
  }

  private detectUnloadedRotation(durationS: number): boolean {
    const { motion } = this;
    const rate = this.flightAxes.transformFromDevice(this.rateFlightRadPerS, motion.rateRadPerS);
    const isUnloaded =
      Math.hypot(rate[1], rate[2]) > MIN_UNLOADED_RATE_RAD_PER_S &&
      Math.abs(motion.loadG - 1) < MAX_UNLOADED_LOAD_ERROR_G;
    const minDurationS =
      motion.accelerometerRmsG < MAX_QUIET_VIBRATION_G
        ? MIN_HAND_ROTATION_DURATION_S
        : MIN_TAXI_TURN_DURATION_S;
    return this.unloadedRotationTimer.update(isUnloaded, durationS) >= minDurationS;
  }
}
