import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { GYRO_BIAS } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import { createVector } from '../vectors';

const INTERVAL_S = 1;
const SIGMA_RAD_PER_S = 0.1 * RADIANS_PER_DEGREE;
const GATE_SIGMAS = 3;
/** The gate allows for a bias well beyond the prior, such as a raw iOS gyro may have. */
const FIRST_GATE_SIGMAS = 8;

/** A device at rest does not rotate, so its mean rate is the gyro bias. */
export class ZeroRateAiding {
  private durationS = 0;
  private hasFused = false;
  private readonly rotationRad = createVector();
  private readonly jacobian = new SparseRow();

  constructor(private readonly filter: NavigationFilter) {}

  update(step: InertialStep, isAtRest: boolean): void {
    if (isAtRest) {
      vec3.scaleAndAdd(this.rotationRad, this.rotationRad, step.rateDeviceRadPerS, step.durationS);
      this.durationS += step.durationS;
      if (this.durationS < INTERVAL_S) return;
      this.fuseMeanRate();
    }
    this.durationS = 0;
    vec3.zero(this.rotationRad);
  }

  private fuseMeanRate(): void {
    const gateSigmas = this.hasFused ? GATE_SIGMAS : FIRST_GATE_SIGMAS;
    for (let axis = 0; axis < 3; axis++) {
      this.jacobian.clear().addTerm(GYRO_BIAS + axis, 1);
      const rateRadPerS = this.rotationRad[axis] / this.durationS;
      this.filter.fuseMeasurement(this.jacobian, rateRadPerS, SIGMA_RAD_PER_S, gateSigmas);
    }
    this.hasFused = true;
  }
}
