import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { DOWN, FORWARD, RIGHT, type FlightAxes } from '../FlightAxes';
import type { MotionStatistics } from '../monitors/MotionStatistics';
import { createVector } from '../vectors';
import { AIR_VELOCITY, HEADING, MAGNETIC_BEARING, MEAN_AIRSPEED, MOUNT_YAW } from './errorState';
import type { NavigationFilter } from './NavigationFilter';
import { SparseRow } from './SparseRow';

export const MOUNT_YAW_SIGMA_RAD = 0.15;
/** With GPS, straight flight shows the mount yaw, but only as far as the wind is known. */
const STRAIGHT_FLIGHT_YAW_SIGMA_RAD = 0.12;
const AIRSPEED_SIGMA_M_PER_S = 20;
const MIN_MOUNT_YAW_BANK_RAD = 5 * RADIANS_PER_DEGREE;
/** Small, because too low an assumed airspeed makes the estimated bank too shallow. */
const MIN_AIRSPEED_BANK_RAD = 1 * RADIANS_PER_DEGREE;
/** Without GPS, a larger tilt uncertainty lets a wrong mount yaw absorb the tilt error. */
const MAX_UNAIDED_TILT_SIGMA_RAD = 3 * RADIANS_PER_DEGREE;
const MIN_TURN_RATE_RAD_PER_S = 2 * RADIANS_PER_DEGREE;

/**
 * Without GPS, straight flight says nothing about the mount yaw or the airspeed. A linearized
 * filter would still learn both from gusts, and learn them wrongly. Their uncertainty therefore
 * enters the covariance only when the first turn begins.
 */
export class DeferredPriors {
  isAirspeedDeferred = false;

  private isAwaitingFix = true;
  private isAwaitingBank = true;
  private readonly direction = new SparseRow();
  private readonly vector = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly motion: MotionStatistics,
  ) {}

  deferMountYaw(): void {
    this.isAwaitingFix = true;
    this.isAwaitingBank = true;
  }

  /** `flightAxes` must be up to date. */
  update(isGpsAided: boolean): void {
    if (this.isAwaitingFix && isGpsAided) {
      this.isAwaitingFix = false;
      this.addMountYawPrior(STRAIGHT_FLIGHT_YAW_SIGMA_RAD);
    }
    if (this.isAwaitingBank && this.isMountYawObservable(isGpsAided)) {
      this.isAwaitingFix = false;
      this.isAwaitingBank = false;
      this.addMountYawPrior(MOUNT_YAW_SIGMA_RAD);
    }
    if (this.isAirspeedDeferred && (this.isBanked(MIN_AIRSPEED_BANK_RAD) || this.isTurning())) {
      this.addAirspeedPrior();
    }
  }

  private isMountYawObservable(isGpsAided: boolean): boolean {
    const isTiltKnown = isGpsAided || this.filter.getTiltSigmaRad() < MAX_UNAIDED_TILT_SIGMA_RAD;
    return isTiltKnown && this.isBanked(MIN_MOUNT_YAW_BANK_RAD);
  }

  private isBanked(minBankRad: number): boolean {
    const bankSine = Math.abs(this.flightAxes.transformToNed(this.vector, RIGHT)[2]);
    return bankSine > minBankRad + this.filter.getTiltSigmaRad();
  }

  private isTurning(): boolean {
    const { motion } = this;
    return (
      Math.abs(motion.slowVerticalRateRadPerS) >
      MIN_TURN_RATE_RAD_PER_S + motion.getRateDeviationRadPerS()
    );
  }

  /** A mount yaw turns the device, and leaves the true velocity as it is. */
  private addMountYawPrior(sigmaRad: number): void {
    const velocityError = vec3.cross(this.vector, this.filter.airVelocityNedMPerS, DOWN);
    this.direction
      .clear()
      .addTerm(MOUNT_YAW, 1)
      .addTerm(HEADING, 1)
      .addTerm(MAGNETIC_BEARING, 1)
      .addVector(AIR_VELOCITY, velocityError);
    this.filter.covariance.addNoise(this.direction, sigmaRad ** 2);
  }

  private addAirspeedPrior(): void {
    const noseNed = this.flightAxes.transformToNed(this.vector, FORWARD);
    this.direction.clear().addVector(AIR_VELOCITY, noseNed).addTerm(MEAN_AIRSPEED, 1);
    this.filter.covariance.addNoise(this.direction, AIRSPEED_SIGMA_M_PER_S ** 2);
    this.isAirspeedDeferred = false;
  }
}
