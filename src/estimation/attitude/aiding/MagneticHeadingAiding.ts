import { vec3 } from 'gl-matrix';

import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE, wrapDegrees180 } from '../../../utils/angles';
import type { MagnetometerSample } from '../../samples';
import { ATTITUDE, HEADING, MAGNETIC_BEARING } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import type { MotionStatistics } from '../monitors/MotionStatistics';
import { createVector } from '../vectors';

const INTERVAL_S = 0.95;
const SIGMA_UT = 0.4;
const MIN_HORIZONTAL_FIELD_UT = 8;
const MAX_FIELD_UT = 80;
const GATE_SIGMAS = 3.5;
/** Process noise of the bearing, in rad/√s. */
const BEARING_NOISE_RAD = 0.003;
/** Iron in the cockpit turns with the aircraft: bearing noise in rad/√s per rad/s of rotation. */
const IRON_NOISE_SQRT_S = 0.6;
/** A disturbance that changes the field's strength changes its direction by about as much. */
const STRENGTH_CHANGE_FACTOR = 2;
/** A larger change of strength between two measurements is a step, such as a switched load. */
const MAX_STRENGTH_CHANGE_UT = 1.5;

/**
 * Without GPS, a gyro bias about the vertical looks like a shallow turn. The magnetic field tells
 * the two apart. Only its constancy is used: its bearing is a free state, so neither the variation
 * nor the deviation matters.
 */
export class MagneticHeadingAiding {
  private elapsedS = 0;
  private sampleCount = 0;
  private previousSample: MagnetometerSample | null = null;
  /** Null while the bearing state is unset. */
  private previousStrengthUt: number | null = null;
  private readonly fieldSumNedUt = createVector();
  private readonly fieldUt = createVector();
  private readonly jacobian = new SparseRow();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly motion: MotionStatistics,
  ) {}

  reset(): void {
    this.previousStrengthUt = null;
    this.restartInterval();
  }

  addSample(sample: MagnetometerSample): void {
    const { x, y, z } = sample;
    const previous = this.previousSample;
    this.previousSample = sample;
    // A frozen sensor would deny every turn.
    const isRepeated = x === previous?.x && y === previous.y && z === previous.z;
    if (isRepeated || !Number.isFinite(x + y + z)) return;
    vec3.transformQuat(this.fieldUt, vec3.set(this.fieldUt, x, y, z), this.filter.deviceToNed);
    vec3.add(this.fieldSumNedUt, this.fieldSumNedUt, this.fieldUt);
    this.sampleCount += 1;
  }

  update(durationS: number): void {
    const squaredRate = vec3.squaredLength(this.motion.slowRateRadPerS);
    const density = BEARING_NOISE_RAD ** 2 + IRON_NOISE_SQRT_S ** 2 * squaredRate;
    this.filter.covariance.addVariance(MAGNETIC_BEARING, 1, density * durationS);
    this.elapsedS += durationS;
    if (this.elapsedS < INTERVAL_S) return;
    if (this.sampleCount > 0) {
      this.fuseField(vec3.scale(this.fieldUt, this.fieldSumNedUt, 1 / this.sampleCount));
    }
    this.restartInterval();
  }

  private restartInterval(): void {
    this.elapsedS = 0;
    this.sampleCount = 0;
    vec3.zero(this.fieldSumNedUt);
  }

  private fuseField(fieldNedUt: vec3): void {
    const { filter, jacobian, previousStrengthUt } = this;
    const horizontalUt = Math.hypot(fieldNedUt[0], fieldNedUt[1]);
    const strengthUt = vec3.length(fieldNedUt);
    this.previousStrengthUt = null;
    if (horizontalUt < MIN_HORIZONTAL_FIELD_UT || strengthUt > MAX_FIELD_UT) return;

    const bearingRad = Math.atan2(fieldNedUt[1], fieldNedUt[0]);
    const strengthChangeUt = Math.abs(strengthUt - (previousStrengthUt ?? Infinity));
    if (strengthChangeUt > MAX_STRENGTH_CHANGE_UT) {
      filter.magneticBearingRad = bearingRad;
      filter.covariance.resetStates(MAGNETIC_BEARING, 1, Math.PI);
    } else {
      const disturbanceRad = (STRENGTH_CHANGE_FACTOR * strengthChangeUt) / horizontalUt;
      filter.covariance.addVariance(MAGNETIC_BEARING, 1, disturbanceRad ** 2);
    }

    // A tilt error leaks the vertical field into the horizontal plane.
    const tiltGain = fieldNedUt[2] / horizontalUt ** 2;
    jacobian
      .clear()
      .addTerm(ATTITUDE, tiltGain * fieldNedUt[0])
      .addTerm(ATTITUDE + 1, tiltGain * fieldNedUt[1])
      .addTerm(HEADING, -1)
      .addTerm(MAGNETIC_BEARING, 1);
    const innovationRad =
      wrapDegrees180((bearingRad - filter.magneticBearingRad) * DEGREES_PER_RADIAN) *
      RADIANS_PER_DEGREE;
    const sigmaRad = SIGMA_UT / horizontalUt;
    if (filter.fuseMeasurement(jacobian, innovationRad, sigmaRad, GATE_SIGMAS) <= GATE_SIGMAS) {
      this.previousStrengthUt = strengthUt;
    }
  }
}
