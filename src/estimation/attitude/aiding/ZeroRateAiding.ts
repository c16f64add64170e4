import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { GYRO_BIAS } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import type { MotionStatistics } from '../monitors/MotionStatistics';
import { createVector } from '../vectors';

const INTERVAL_S = 1;
const SIGMA_RAD_PER_S = 0.1 * RADIANS_PER_DEGREE;
const MAX_RATE_DEVIATION_RAD_PER_S = 0.3 * RADIANS_PER_DEGREE;
/** The force turns by this between its fast and slow average when tilting at about 0.3°/s. */
const MAX_FORCE_CHANGE_M_PER_S2 = 0.06;
const MAX_BIAS_RAD_PER_S = 6 * RADIANS_PER_DEGREE;
const GATE_SIGMAS = 3;
/** After this many rejections the bias is beyond its prior, or the system has recalibrated it. */
const MAX_REJECTION_COUNT = 2;

/** A device at rest does not rotate, so its mean rate is the gyro bias. */
export class ZeroRateAiding {
  private durationS = 0;
  private rejectionCount = 0;
  private hasLearnedBias = false;
  private readonly rotationRad = createVector();
  private readonly jacobian = new SparseRow();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly motion: MotionStatistics,
  ) {}

  /** `isStationary` tells that the device is not travelling; it may still be turned by hand. */
  update(step: InertialStep, isStationary: boolean, isConfirmedByGps: boolean): void {
    if (isStationary && this.isSteady()) {
      vec3.scaleAndAdd(this.rotationRad, this.rotationRad, step.rateDeviceRadPerS, step.durationS);
      this.durationS += step.durationS;
      if (this.durationS < INTERVAL_S) return;
      const rateRadPerS = vec3.scale(this.rotationRad, this.rotationRad, 1 / this.durationS);
      // Without GPS, a later change of rate may be a gentle turn in smooth flight.
      if (
        this.rejectionCount >= MAX_REJECTION_COUNT &&
        (isConfirmedByGps || !this.hasLearnedBias)
      ) {
        this.filter.covariance.resetStates(
          GYRO_BIAS,
          3,
          vec3.length(rateRadPerS) + SIGMA_RAD_PER_S,
        );
      }
      this.fuseMeanRate(rateRadPerS);
    } else {
      this.rejectionCount = 0;
    }
    this.durationS = 0;
    vec3.zero(this.rotationRad);
  }

  private isSteady(): boolean {
    const { motion } = this;
    return (
      motion.getRateDeviationRadPerS() < MAX_RATE_DEVIATION_RAD_PER_S &&
      vec3.length(motion.slowRateRadPerS) < MAX_BIAS_RAD_PER_S &&
      vec3.distance(motion.forceMPerS2, motion.slowForceMPerS2) < MAX_FORCE_CHANGE_M_PER_S2
    );
  }

  private fuseMeanRate(rateRadPerS: vec3): void {
    const { filter, jacobian } = this;
    let isRejected = false;
    for (let axis = 0; axis < 3; axis++) {
      jacobian.clear().addTerm(GYRO_BIAS + axis, 1);
      const sigmas = filter.fuseMeasurement(
        jacobian,
        rateRadPerS[axis],
        SIGMA_RAD_PER_S,
        GATE_SIGMAS,
      );
      isRejected ||= sigmas > GATE_SIGMAS;
    }
    this.rejectionCount = isRejected ? this.rejectionCount + 1 : 0;
    this.hasLearnedBias ||= !isRejected;
  }
}
