import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import { computeLowPassGain } from '../../airData/smoothing';
import { AIR_VELOCITY, MOUNT_PITCH, MOUNT_YAW } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import { DOWN, RIGHT, type FlightAxes } from '../FlightAxes';
import { InnovationMonitor } from '../monitors/InnovationMonitor';
import type { MotionStatistics } from '../monitors/MotionStatistics';
import { createVector } from '../vectors';

const INTERVAL_S = 0.5;
/** A roll into a turn shows the mount yaw just when it starts to matter, so it is sampled faster. */
const ROLLING_INTERVAL_S = 0.15;
const MIN_ROLL_RATE_RAD_PER_S = 8 * RADIANS_PER_DEGREE;
const GATE_SIGMAS = 6;

/** Measurement noise in steady flight, and what lateral load, normal load and turbulence add. */
const LATERAL_SIGMA_M_PER_S = 2;
const VERTICAL_SIGMA_M_PER_S = 1.5;
const LATERAL_SIGMA_M_PER_S_PER_G = 30;
const VERTICAL_SIGMA_M_PER_S_PER_G = 8;
const GUST_SIGMA_M_PER_S_PER_G = 45;

/** Typical of a light aircraft in cruise. */
const SIDESLIP_RAD_PER_G = 0.5;
/** A lateral load that lasts this long comes from a rolled mount, not from a sideslip. */
const MEAN_LATERAL_LOAD_TIME_CONSTANT_S = 120;

/** The share of a gust's flow angle that comes from a swing of the nose, not of the path. */
const NOSE_SWING_SHARE = 0.65;
const MIN_AIRSPEED_M_PER_S = 15;

/**
 * An aircraft flies where its nose points: its air velocity has no lateral and no vertical
 * component in flight axes. This corrects turns without GPS, and reveals the mount angles.
 */
export class FlightDirectionAiding {
  readonly innovations = new InnovationMonitor();

  private elapsedS = 0;
  private totalDurationS = 0;
  private meanLateralLoadG = 0;
  private readonly jacobian = new SparseRow();
  private readonly vector = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly motion: MotionStatistics,
  ) {}

  reset(): void {
    this.innovations.reset();
    this.totalDurationS = 0;
  }

  update(durationS: number): void {
    const { flightAxes, motion, vector } = this;
    this.elapsedS += durationS;
    const rollRateRadPerS = flightAxes.transformFromDevice(vector, motion.rateRadPerS)[0];
    const isRolling = Math.abs(rollRateRadPerS) > MIN_ROLL_RATE_RAD_PER_S;
    if (this.elapsedS < (isRolling ? ROLLING_INTERVAL_S : INTERVAL_S)) return;

    const force = flightAxes.transformFromDevice(vector, motion.forceMPerS2);
    const sideslipLoadG = this.removeMeanLateralLoad(force[1] / STANDARD_GRAVITY_M_PER_S2);
    const excessLoadG = -force[2] / STANDARD_GRAVITY_M_PER_S2 - 1;
    const gustSigmaMPerS = GUST_SIGMA_M_PER_S_PER_G * motion.getTurbulenceG();
    const innovationSigmas = Math.max(
      this.fuseSideslip(sideslipLoadG, gustSigmaMPerS),
      this.fuseAngleOfAttack(excessLoadG, gustSigmaMPerS),
    );
    this.innovations.addInnovation(innovationSigmas, this.elapsedS);
    this.elapsedS = 0;
  }

  private removeMeanLateralLoad(lateralLoadG: number): number {
    const timeConstantS = Math.min(this.totalDurationS, MEAN_LATERAL_LOAD_TIME_CONSTANT_S);
    this.meanLateralLoadG +=
      computeLowPassGain(this.elapsedS, timeConstantS) * (lateralLoadG - this.meanLateralLoadG);
    this.totalDurationS += this.elapsedS;
    return lateralLoadG - this.meanLateralLoadG;
  }

  private fuseSideslip(sideslipLoadG: number, gustSigmaMPerS: number): number {
    const velocity = this.flightAxes.update().airVelocityMPerS;
    const jacobian = this.getVelocityJacobian(RIGHT).addTerm(MOUNT_YAW, velocity[0]);
    const innovationMPerS = -SIDESLIP_RAD_PER_G * sideslipLoadG * velocity[0] - velocity[1];
    const loadSigmaMPerS = LATERAL_SIGMA_M_PER_S_PER_G * sideslipLoadG;
    const sigmaMPerS = Math.hypot(LATERAL_SIGMA_M_PER_S, loadSigmaMPerS, gustSigmaMPerS);
    return this.filter.fuseMeasurement(jacobian, innovationMPerS, sigmaMPerS, GATE_SIGMAS);
  }

  private fuseAngleOfAttack(excessLoadG: number, gustSigmaMPerS: number): number {
    const { filter } = this;
    const velocity = this.flightAxes.update().airVelocityMPerS;
    const pitchGainMPerS = -velocity[0] * Math.cos(filter.mountYawRad);
    const jacobian = this.getVelocityJacobian(DOWN).addTerm(MOUNT_PITCH, pitchGainMPerS);
    const loadSigmaMPerS = VERTICAL_SIGMA_M_PER_S_PER_G * excessLoadG;
    const sigmaMPerS = Math.hypot(VERTICAL_SIGMA_M_PER_S, loadSigmaMPerS, gustSigmaMPerS);
    return filter.fuseMeasurement(jacobian, -velocity[2], sigmaMPerS, GATE_SIGMAS);
  }

  /**
   * A lower airspeed would explain every swing of the nose, and a higher one every swing of the path.
   * Removing the nose's share from the Jacobian keeps gusts from biasing the airspeed.
   */
  private getVelocityJacobian(axisFlight: ReadonlyVec3): SparseRow {
    const velocity = this.filter.airVelocityNedMPerS;
    const axis = this.flightAxes.transformToNed(this.vector, axisFlight);
    const squaredSpeed = Math.max(vec3.squaredLength(velocity), MIN_AIRSPEED_M_PER_S ** 2);
    const scale = (NOSE_SWING_SHARE * vec3.dot(axis, velocity)) / squaredSpeed;
    vec3.scaleAndAdd(axis, axis, velocity, -scale);
    return this.jacobian.clear().addVector(AIR_VELOCITY, axis);
  }
}
