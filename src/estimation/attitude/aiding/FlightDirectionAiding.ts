import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import { AIR_VELOCITY, MOUNT_PITCH, MOUNT_YAW } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import { DOWN, RIGHT, type FlightAxes } from '../FlightAxes';
import type { MotionStatistics } from '../monitors/MotionStatistics';
import { createVector } from '../vectors';
import { computeLowPassGain } from '../../airData/smoothing';

const INTERVAL_S = 0.45;
const LATERAL_SIGMA_M_PER_S = 3;
const VERTICAL_SIGMA_M_PER_S = 3;
/** Sideslip grows with lateral load, and angle of attack with normal load. */
const LATERAL_SIGMA_M_PER_S_PER_G = 40;
const VERTICAL_SIGMA_M_PER_S_PER_G = 8;
const GATE_SIGMAS = 6;
const INNOVATION_TIME_CONSTANT_S = 3;

/**
 * An aircraft flies where its nose points: its air velocity has no lateral and no vertical
 * component in flight axes. This corrects turns without GPS, and reveals the mount angles.
 */
export class FlightDirectionAiding {
  /** Low-passed square of the larger innovation, in standard deviations. */
  meanSquaredInnovation = 0;

  private elapsedS = 0;
  private readonly jacobian = new SparseRow();
  private readonly axisNed = createVector();
  private readonly forceFlightMPerS2 = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly motion: MotionStatistics,
  ) {}

  reset(): void {
    this.meanSquaredInnovation = 0;
  }

  update(durationS: number): void {
    this.elapsedS += durationS;
    if (this.elapsedS < INTERVAL_S) return;
    const force = this.flightAxes.transformFromDevice(
      this.forceFlightMPerS2,
      this.motion.forceMPerS2,
    );
    const lateralLoadG = Math.abs(force[1]) / STANDARD_GRAVITY_M_PER_S2;
    const excessLoadG = Math.abs(force[2] / STANDARD_GRAVITY_M_PER_S2 + 1);
    const innovationSigmas = Math.max(
      this.fuseLateral(
        Math.hypot(LATERAL_SIGMA_M_PER_S, LATERAL_SIGMA_M_PER_S_PER_G * lateralLoadG),
      ),
      this.fuseVertical(
        Math.hypot(VERTICAL_SIGMA_M_PER_S, VERTICAL_SIGMA_M_PER_S_PER_G * excessLoadG),
      ),
    );
    this.meanSquaredInnovation +=
      computeLowPassGain(this.elapsedS, INNOVATION_TIME_CONSTANT_S) *
      (Math.min(innovationSigmas, GATE_SIGMAS) ** 2 - this.meanSquaredInnovation);
    this.elapsedS = 0;
  }

  private fuseLateral(sigmaMPerS: number): number {
    const { filter, jacobian } = this;
    const axes = this.flightAxes.update();
    const velocity = axes.airVelocityMPerS;
    jacobian
      .clear()
      .addVector(AIR_VELOCITY, axes.transformToNed(this.axisNed, RIGHT))
      .addTerm(MOUNT_YAW, velocity[0]);
    return filter.fuseMeasurement(jacobian, -velocity[1], sigmaMPerS, GATE_SIGMAS);
  }

  private fuseVertical(sigmaMPerS: number): number {
    const { filter, jacobian } = this;
    const axes = this.flightAxes.update();
    const velocity = axes.airVelocityMPerS;
    jacobian
      .clear()
      .addVector(AIR_VELOCITY, axes.transformToNed(this.axisNed, DOWN))
      .addTerm(MOUNT_PITCH, -velocity[0] * Math.cos(filter.mountYawRad));
    return filter.fuseMeasurement(jacobian, -velocity[2], sigmaMPerS, GATE_SIGMAS);
  }
}
