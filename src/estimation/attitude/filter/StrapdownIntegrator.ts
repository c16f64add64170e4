import { quat, vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import type { AccelerometerSample, GyroSample } from '../../samples';
import { createRotation, createVector, setFromRotationVector } from '../vectors';
import type { NavigationFilter } from './NavigationFilter';

/** Just under 0.1 s, so that timestamp jitter does not delay a step by one sample. */
const STEP_DURATION_S = 0.095;
/** A fast rotation ends a step early, so that the monitors see it before it grows large. */
const MAX_STEP_ROTATION_RAD = 2 * RADIANS_PER_DEGREE;
/** The attitude is extrapolated to an accelerometer sample's time by at most this. */
const MAX_STREAM_SKEW_S = 0.1;

/** Means of the bias-corrected inertial samples over one filter step of about 0.1 s. */
export class InertialStep {
  durationS = 0;
  endTimestampS = 0;
  /** The longest interval between two samples of either sensor. */
  longestIntervalS = 0;
  readonly rateDeviceRadPerS = createVector();
  readonly forceDeviceMPerS2 = createVector();
  readonly forceNedMPerS2 = createVector();
}

/** Integrates every gyro sample into the attitude, and averages both sensors into steps. */
export class StrapdownIntegrator {
  readonly step = new InertialStep();
  /** Of the latest gyro sample. */
  readonly rateRadPerS = createVector();
  gyroTimestampS = 0;

  private gyroDurationS = 0;
  private accelerometerDurationS = 0;
  private longestIntervalS = 0;

  private readonly rateSumRad = createVector();
  private readonly forceSumDeviceMPerS = createVector();
  private readonly forceSumNedMPerS = createVector();

  private readonly incrementRad = createVector();
  private readonly increment = createRotation();
  private readonly forceMPerS2 = createVector();
  private readonly forceRateMPerS3 = createVector();

  constructor(private readonly filter: NavigationFilter) {}

  /** Returns true when the sample completes `step`. `intervalS` is 0 for a stream's first sample. */
  addGyroSample(sample: GyroSample, intervalS: number): boolean {
    const { incrementRad, rateRadPerS } = this;
    const { deviceToNed, gyroBiasRadPerS } = this.filter;
    vec3.copy(incrementRad, rateRadPerS);
    rateRadPerS[0] = sample.x - gyroBiasRadPerS[0];
    rateRadPerS[1] = sample.y - gyroBiasRadPerS[1];
    rateRadPerS[2] = sample.z - gyroBiasRadPerS[2];
    // Trapezoidal rule.
    vec3.scale(incrementRad, vec3.add(incrementRad, incrementRad, rateRadPerS), intervalS / 2);
    quat.multiply(deviceToNed, deviceToNed, setFromRotationVector(this.increment, incrementRad));

    vec3.add(this.rateSumRad, this.rateSumRad, incrementRad);
    this.gyroTimestampS = sample.timestampS;
    this.gyroDurationS += intervalS;
    if (intervalS > this.longestIntervalS) this.longestIntervalS = intervalS;
    const isComplete =
      this.gyroDurationS >= STEP_DURATION_S ||
      vec3.squaredLength(this.rateSumRad) > MAX_STEP_ROTATION_RAD ** 2;
    if (isComplete) this.completeStep();
    return isComplete;
  }

  /** The true rate may have been twice the clipped one for `intervalS`. */
  registerSaturation(intervalS: number): void {
    const missedRad = vec3.length(this.rateRadPerS) * intervalS;
    // Consecutive misses add up linearly, not as independent noise.
    this.filter.addAttitudeVariance(2 * this.filter.getTiltSigmaRad() * missedRad + missedRad ** 2);
  }

  addAccelerometerSample(sample: AccelerometerSample, intervalS: number): void {
    const { forceMPerS2, forceRateMPerS3, forceSumDeviceMPerS, forceSumNedMPerS } = this;
    const { accelerometerBiasMPerS2, deviceToNed } = this.filter;
    forceMPerS2[0] = sample.x * STANDARD_GRAVITY_M_PER_S2 - accelerometerBiasMPerS2[0];
    forceMPerS2[1] = sample.y * STANDARD_GRAVITY_M_PER_S2 - accelerometerBiasMPerS2[1];
    forceMPerS2[2] = sample.z * STANDARD_GRAVITY_M_PER_S2 - accelerometerBiasMPerS2[2];
    vec3.scaleAndAdd(forceSumDeviceMPerS, forceSumDeviceMPerS, forceMPerS2, intervalS);

    // The two streams are not synchronized: refer the force to the axes at the latest gyro sample.
    const skewS = sample.timestampS - this.gyroTimestampS;
    if (skewS !== 0 && Math.abs(skewS) < MAX_STREAM_SKEW_S) {
      vec3.cross(forceRateMPerS3, this.rateRadPerS, forceMPerS2);
      vec3.scaleAndAdd(forceMPerS2, forceMPerS2, forceRateMPerS3, skewS);
    }
    vec3.transformQuat(forceMPerS2, forceMPerS2, deviceToNed);
    vec3.scaleAndAdd(forceSumNedMPerS, forceSumNedMPerS, forceMPerS2, intervalS);
    this.accelerometerDurationS += intervalS;
    if (intervalS > this.longestIntervalS) this.longestIntervalS = intervalS;
  }

  /** Without an accelerometer sample in the step, the previous specific force is held. */
  private completeStep(): void {
    const { step } = this;
    step.durationS = this.gyroDurationS;
    step.endTimestampS = this.gyroTimestampS;
    step.longestIntervalS = this.longestIntervalS;
    vec3.scale(step.rateDeviceRadPerS, this.rateSumRad, 1 / this.gyroDurationS);
    if (this.accelerometerDurationS > 0) {
      vec3.scale(step.forceDeviceMPerS2, this.forceSumDeviceMPerS, 1 / this.accelerometerDurationS);
      vec3.scale(step.forceNedMPerS2, this.forceSumNedMPerS, 1 / this.accelerometerDurationS);
    }
    this.gyroDurationS = 0;
    this.accelerometerDurationS = 0;
    this.longestIntervalS = 0;
    vec3.zero(this.rateSumRad);
    vec3.zero(this.forceSumDeviceMPerS);
    vec3.zero(this.forceSumNedMPerS);
  }
}
