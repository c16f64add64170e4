import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import { computeLowPassGain } from '../../airData/smoothing';
import { AIR_VELOCITY, MOUNT_PITCH, MOUNT_YAW } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import { DOWN, RIGHT, type FlightAxes } from '../FlightAxes';
import { InnovationMonitor } from '../monitors/InnovationMonitor';
import type { MotionStatistics } from '../monitors/MotionStatistics';
import { createVector } from '../vectors';

const INTERVAL_S = 0.45;
const LATERAL_SIGMA_M_PER_S = 2;
const VERTICAL_SIGMA_M_PER_S = 2;
/** Sideslip grows with lateral load, and angle of attack with normal load. */
const LATERAL_SIGMA_M_PER_S_PER_G = 40;
const VERTICAL_SIGMA_M_PER_S_PER_G = 8;
const GUST_SIGMA_M_PER_S_PER_G = 30;
const SIDESLIP_RAD_PER_G = 0.6;
const ANGLE_OF_ATTACK_RAD_PER_G = 0.0;
const MIN_AIRSPEED_M_PER_S = 15;
const SPEED_RATE_TIME_CONSTANT_S = 3;
const SPEED_CHANGE_NOISE_RAD_SQRT_S = 1.5;
const DEADBAND = 0.7;
const GATE_SIGMAS = 6;

/**
 * An aircraft flies where its nose points: its air velocity has no lateral and no vertical
 * component in flight axes. This corrects turns without GPS, and reveals the mount angles.
 */
export class FlightDirectionAiding {
  readonly innovations = new InnovationMonitor();

  private elapsedS = 0;
  /** Relative rate of change of the airspeed. */
  private speedRatePerS = 0;
  private readonly jacobian = new SparseRow();
  private readonly axisNed = createVector();
  private readonly forceFlightMPerS2 = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly motion: MotionStatistics,
  ) {}

  update(step: InertialStep): void {
    this.addAngleOfAttackNoise(step);
    this.elapsedS += step.durationS;
    if (this.elapsedS < INTERVAL_S) return;
    const { flightAxes, motion } = this;
    const force = flightAxes.transformFromDevice(this.forceFlightMPerS2, motion.forceMPerS2);
    const gustSigmaMPerS = GUST_SIGMA_M_PER_S_PER_G * motion.getTurbulenceG();
    const innovationSigmas = Math.max(
      this.fuseSideslip(force[1] / STANDARD_GRAVITY_M_PER_S2, gustSigmaMPerS),
      this.fuseAngleOfAttack(-force[2] / STANDARD_GRAVITY_M_PER_S2 - 1, gustSigmaMPerS),
    );
    this.innovations.addInnovation(innovationSigmas, this.elapsedS);
    this.elapsedS = 0;
  }

  /** The mount pitch includes the angle of attack, which follows the airspeed. */
  private addAngleOfAttackNoise({ durationS, forceNedMPerS2 }: InertialStep): void {
    const { filter } = this;
    const velocity = filter.airVelocityNedMPerS;
    const squaredSpeed = Math.max(vec3.squaredLength(velocity), MIN_AIRSPEED_M_PER_S ** 2);
    const speedRatePerS =
      (vec3.dot(forceNedMPerS2, velocity) + STANDARD_GRAVITY_M_PER_S2 * velocity[2]) / squaredSpeed;
    this.speedRatePerS +=
      computeLowPassGain(durationS, SPEED_RATE_TIME_CONSTANT_S) *
      (speedRatePerS - this.speedRatePerS);
    const tiltRatePerS =
      (DEADBAND * STANDARD_GRAVITY_M_PER_S2 * filter.getTiltSigmaRad()) / Math.sqrt(squaredSpeed);
    const noiseRad =
      SPEED_CHANGE_NOISE_RAD_SQRT_S * Math.max(Math.abs(this.speedRatePerS) - tiltRatePerS, 0);
    filter.covariance.addVariance(MOUNT_PITCH, 1, noiseRad ** 2 * durationS);
  }

  private fuseSideslip(lateralLoadG: number, gustSigmaMPerS: number): number {
    const velocity = this.flightAxes.update().airVelocityMPerS;
    const jacobian = this.getVelocityJacobian(RIGHT).addTerm(MOUNT_YAW, velocity[0]);
    const expectedMPerS = -SIDESLIP_RAD_PER_G * lateralLoadG * velocity[0];
    const sigmaMPerS = Math.hypot(
      LATERAL_SIGMA_M_PER_S,
      LATERAL_SIGMA_M_PER_S_PER_G * lateralLoadG,
      gustSigmaMPerS,
    );
    return this.filter.fuseMeasurement(
      jacobian,
      expectedMPerS - velocity[1],
      sigmaMPerS,
      GATE_SIGMAS,
    );
  }

  private fuseAngleOfAttack(excessLoadG: number, gustSigmaMPerS: number): number {
    const { filter } = this;
    const velocity = this.flightAxes.update().airVelocityMPerS;
    const jacobian = this.getVelocityJacobian(DOWN).addTerm(
      MOUNT_PITCH,
      -velocity[0] * Math.cos(filter.mountYawRad),
    );
    const expectedMPerS = ANGLE_OF_ATTACK_RAD_PER_G * excessLoadG * velocity[0];
    const sigmaMPerS = Math.hypot(
      VERTICAL_SIGMA_M_PER_S,
      VERTICAL_SIGMA_M_PER_S_PER_G * excessLoadG,
      gustSigmaMPerS,
    );
    return filter.fuseMeasurement(jacobian, expectedMPerS - velocity[2], sigmaMPerS, GATE_SIGMAS);
  }

  /**
   * The measurement is an angle, so its Jacobian has no part along the velocity. With one, every
   * gust that swings the nose would be explained by a lower airspeed.
   */
  private getVelocityJacobian(axisFlight: ReadonlyVec3): SparseRow {
    const velocity = this.filter.airVelocityNedMPerS;
    const axis = this.flightAxes.transformToNed(this.axisNed, axisFlight);
    const squaredSpeed = Math.max(vec3.squaredLength(velocity), MIN_AIRSPEED_M_PER_S ** 2);
    vec3.scaleAndAdd(axis, axis, velocity, -vec3.dot(axis, velocity) / squaredSpeed);
    return this.jacobian.clear().addVector(AIR_VELOCITY, axis);
  }
}
