import { vec3 } from 'gl-matrix';

import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import { ACCELEROMETER_BIAS, ATTITUDE } from '../filter/errorState';
import type { FilterInitializer } from '../filter/FilterInitializer';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import { ConditionTimer } from '../monitors/ConditionTimer';
import { createVector, getNedAxis } from '../vectors';

const INTERVAL_S = 0.5;
const SIGMA_M_PER_S2 = 0.02 * STANDARD_GRAVITY_M_PER_S2;
/** The share of the vibration RMS that remains in the mean over one interval. */
const RESIDUAL_VIBRATION_SHARE = 0.1;
/** A running engine means that gentle accelerations, which pass the gate, are likely too. */
const TAXI_VIBRATION_SHARE = 0.5;
/** Beyond this difference from 1 g, the measurement is weighted down. */
const FULL_WEIGHT_LOAD_ERROR_G = 0.1;
const GATE_SIGMAS = 3;
const TILT_ERROR_DURATION_S = 1.5;
/** Longer than the latency and interval of GPS, which would show a real acceleration by then. */
const PARKED_TILT_ERROR_DURATION_S = 4;

/** On the ground the mean specific force points straight up. */
export class GravityAiding {
  /** The latest measurement was rejected. */
  isAccelerating = false;

  private durationS = 0;
  private readonly forceSumNedMPerS = createVector();
  private readonly forceNedMPerS2 = createVector();
  private readonly previousForceNedMPerS2 = createVector();
  private readonly axisDevice = createVector();
  private readonly jacobian = new SparseRow();
  private readonly tiltErrorTimer = new ConditionTimer();
  private readonly parkedTimer = new ConditionTimer();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly initializer: FilterInitializer,
  ) {}

  reset(): void {
    this.durationS = 0;
    vec3.zero(this.forceSumNedMPerS);
  }

  /** `isParked` is true while GPS shows no motion. */
  update(step: InertialStep, vibrationG: number, isParked: boolean): void {
    const { forceSumNedMPerS } = this;
    vec3.scaleAndAdd(forceSumNedMPerS, forceSumNedMPerS, step.forceNedMPerS2, step.durationS);
    this.durationS += step.durationS;
    const { durationS } = this;
    if (durationS < INTERVAL_S) return;
    vec3.copy(this.previousForceNedMPerS2, this.forceNedMPerS2);
    const force = vec3.scale(this.forceNedMPerS2, forceSumNedMPerS, 1 / durationS);
    this.reset();

    const loadErrorG = Math.abs(vec3.length(force) / STANDARD_GRAVITY_M_PER_S2 - 1);
    const sigmaMPerS2 =
      SIGMA_M_PER_S2 + RESIDUAL_VIBRATION_SHARE * vibrationG * STANDARD_GRAVITY_M_PER_S2;
    this.isAccelerating = !this.isWithinGate(sigmaMPerS2);
    if (!this.isAccelerating) {
      const taxiSigmaMPerS2 = isParked
        ? 0
        : TAXI_VIBRATION_SHARE * vibrationG * STANDARD_GRAVITY_M_PER_S2;
      const loadFactor = Math.max(1, (loadErrorG / FULL_WEIGHT_LOAD_ERROR_G) ** 4);
      this.fuseForce((sigmaMPerS2 + taxiSigmaMPerS2) * loadFactor);
      this.initializer.resetVelocityToRest();
    }

    // An acceleration adds to gravity and raises the load; a tilt error leaves the load at 1 g.
    const verticalErrorG = Math.abs(force[2] / STANDARD_GRAVITY_M_PER_S2 + 1);
    const isSteadyOffset =
      this.isAccelerating &&
      vec3.distance(force, this.previousForceNedMPerS2) < GATE_SIGMAS * sigmaMPerS2;
    const isTiltError = isSteadyOffset && loadErrorG < verticalErrorG / 2;
    const tiltErrorS = this.tiltErrorTimer.update(isTiltError, durationS);
    const parkedS = this.parkedTimer.update(isSteadyOffset && isParked, durationS);
    if (tiltErrorS >= TILT_ERROR_DURATION_S || parkedS >= PARKED_TILT_ERROR_DURATION_S) {
      this.initializer.levelOnForce(force);
      this.initializer.resetVelocityToRest();
    }
  }

  private isWithinGate(sigmaMPerS2: number): boolean {
    const { filter, forceNedMPerS2: force } = this;
    const northSigmas = filter.getInnovationSigmas(this.getJacobian(0), force[0], sigmaMPerS2);
    const eastSigmas = filter.getInnovationSigmas(this.getJacobian(1), force[1], sigmaMPerS2);
    return force[2] < 0 && Math.hypot(northSigmas, eastSigmas) <= GATE_SIGMAS;
  }

  private fuseForce(sigmaMPerS2: number): void {
    const { filter, forceNedMPerS2: force } = this;
    const loadErrorMPerS2 = STANDARD_GRAVITY_M_PER_S2 - vec3.length(force);
    filter.fuseMeasurement(this.getJacobian(0), force[0], sigmaMPerS2, Infinity);
    filter.fuseMeasurement(this.getJacobian(1), force[1], sigmaMPerS2, Infinity);
    filter.fuseMeasurement(this.getJacobian(2), loadErrorMPerS2, sigmaMPerS2, GATE_SIGMAS);
  }

  private getJacobian(nedAxis: number): SparseRow {
    const { jacobian } = this;
    getNedAxis(this.axisDevice, this.filter.deviceToNed, nedAxis);
    jacobian.clear().addVector(ACCELEROMETER_BIAS, this.axisDevice);
    if (nedAxis === 0) jacobian.addTerm(ATTITUDE + 1, STANDARD_GRAVITY_M_PER_S2);
    if (nedAxis === 1) jacobian.addTerm(ATTITUDE, -STANDARD_GRAVITY_M_PER_S2);
    return jacobian;
  }
}
