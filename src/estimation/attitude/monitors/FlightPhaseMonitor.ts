import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { M_PER_S_PER_KNOT } from '../../../utils/units';
import { GYRO_BIAS } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import type { FlightAxes } from '../FlightAxes';
import { createVector } from '../vectors';
import { ConditionTimer } from './ConditionTimer';
import type { MotionStatistics } from './MotionStatistics';

export const MIN_FLIGHT_SPEED_M_PER_S = 25 * M_PER_S_PER_KNOT;
const MAX_LANDED_SPEED_M_PER_S = 5 * M_PER_S_PER_KNOT;
const LANDED_DURATION_S = 10;
/** Without GPS, flight is assumed this long after the last sign of being on the ground. */
const GROUND_EVIDENCE_TIMEOUT_S = 30;
/** After a longer sample gap, flight is only assumed until GPS shows it again. */
const CONFIRMATION_TIMEOUT_S = 600;

const MAX_QUIET_VIBRATION_G = 0.025;
const MAX_QUIET_LOAD_DEVIATION_G = 0.015;
const MAX_QUIET_LOAD_ERROR_G = 0.06;
const MIN_QUIET_DURATION_S = 1;
/** A take-off roll and a climb may be as quiet as a table. */
const MIN_QUIET_DURATION_AFTER_FLIGHT_S = 120;
/** No aircraft is this still, so a larger rate may be put down to gyro bias. */
const MAX_STILL_VIBRATION_G = 0.006;
const MAX_STILL_LOAD_G = 1.015;
const STILL_GYRO_BIAS_SIGMAS = 8;
const MIN_TURN_RATE_RAD_PER_S = 0.25 * RADIANS_PER_DEGREE;
const GYRO_BIAS_SIGMAS = 3;
/** A faster turn in flight needs a bank, which gravity aiding sees as an acceleration. */
const MAX_SHALLOW_TURN_RATE_RAD_PER_S = 2 * RADIANS_PER_DEGREE;
const MIN_SHALLOW_TURN_DURATION_S = 5;
/** A hand trembles more than this. */
const MAX_SHALLOW_TURN_DEVIATION_RAD_PER_S = 0.3 * RADIANS_PER_DEGREE;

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

  /** Without GPS, the inertial sensors have shown flight; it is not merely assumed. */
  private hasSeenFlight = false;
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

  /** The aircraft may have taken off while no samples arrived, or landed if `gapS` is long. */
  registerSampleGap(gapS: number): void {
    if (gapS > CONFIRMATION_TIMEOUT_S) {
      this.hasSeenFlight ||= this.isConfirmedByGps;
      this.isConfirmedByGps = false;
    }
    this.groundEvidenceAgeS = Infinity;
    this.quietTimer.reset();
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
  private isTurning(): boolean {
    const { motion } = this;
    const force = motion.slowForceMPerS2;
    let weightedVariance = 0;
    for (let axis = 0; axis < 3; axis++) {
      weightedVariance += force[axis] ** 2 * this.filter.covariance.getVariance(GYRO_BIAS + axis);
    }
    const biasSigmaRadPerS = Math.sqrt(weightedVariance / (vec3.squaredLength(force) || 1));
    const isStill =
      motion.accelerometerRmsG < MAX_STILL_VIBRATION_G && motion.slowLoadG < MAX_STILL_LOAD_G;
    const maxBiasRadPerS = (isStill ? STILL_GYRO_BIAS_SIGMAS : GYRO_BIAS_SIGMAS) * biasSigmaRadPerS;
    const tremorRadPerS = motion.getRateDeviationRadPerS() / 2;
    return (
      Math.abs(motion.slowVerticalRateRadPerS) >
      MIN_TURN_RATE_RAD_PER_S + maxBiasRadPerS + tremorRadPerS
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
    const quietS = this.quietTimer.update(this.isQuiet(), durationS);
    const minQuietS = this.hasSeenFlight ? MIN_QUIET_DURATION_AFTER_FLIGHT_S : MIN_QUIET_DURATION_S;
    const hasUnloadedRotation = this.detectUnloadedRotation(durationS);
    if (this.detectFlight(durationS)) {
      this.hasSeenFlight = true;
      this.groundEvidenceAgeS = Infinity;
      this.quietTimer.reset();
    } else if (quietS >= minQuietS || hasUnloadedRotation) {
      this.hasSeenFlight = false;
      this.groundEvidenceAgeS = 0;
    } else {
      this.groundEvidenceAgeS += durationS;
    }
  }

  /** Detects that a device that seemed to be on the ground is accelerating or turning in flight. */
  private detectFlight(durationS: number): boolean {
    const isInShallowTurn =
      !this.isInFlight &&
      Math.abs(this.motion.slowVerticalRateRadPerS) < MAX_SHALLOW_TURN_RATE_RAD_PER_S &&
      this.motion.getRateDeviationRadPerS() < MAX_SHALLOW_TURN_DEVIATION_RAD_PER_S &&
      this.isTurning();
    if (this.turnTimer.update(isInShallowTurn, durationS) >= MIN_SHALLOW_TURN_DURATION_S)
      return true;
    // On the ground the velocity is integrated only while gravity aiding sees an acceleration.
    const velocity = this.filter.airVelocityNedMPerS;
    return !this.isInFlight && Math.hypot(velocity[0], velocity[1]) > MIN_FLIGHT_SPEED_M_PER_S;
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
