import { quat, vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import type { AccelerometerSample, GyroSample } from '../../samples';
import { createRotation, createVector, setFromRotationVector } from '../vectors';
import type { NavigationFilter } from './NavigationFilter';

/** Just under 0.2 s, so that timestamp jitter does not delay a step by one sample. */
const STEP_DURATION_S = 0.195;
/** A fast rotation ends a step early, so that the monitors see it before it grows large. */
const MAX_STEP_SQUARED_ROTATION = (1.5 * RADIANS_PER_DEGREE) ** 2;
/** The rotation is extrapolated to an accelerometer sample's time by at most this. */
const MAX_STREAM_SKEW_S = 0.25;

/** Means of the bias-corrected inertial samples over one filter step. */
export class InertialStep {
  durationS = 0;
  endTimestampS = 0;
  /** The longest interval between two samples of either sensor. */
  longestIntervalS = 0;
  readonly rateDeviceRadPerS = createVector();
  readonly forceDeviceMPerS2 = createVector();
  readonly forceNedMPerS2 = createVector();
}

/**
 * Integrates every gyro sample into the attitude, and averages both sensors into steps. The two
 * sample methods are the app's hottest code, so they spell out their vector arithmetic.
 */
export class StrapdownIntegrator {
  readonly step = new InertialStep();
  /** Of the latest gyro sample. */
  readonly rateRadPerS = createVector();
  gyroTimestampS = 0;

  private gyroDurationS = 0;
  private accelerometerDurationS = 0;
  private longestIntervalS = 0;
  /** Integrals since the start of the step: of the rate, the force, and rotation × force. */
  private readonly rotationRad = createVector();
  private readonly forceSumGS = createVector();
  private readonly scullingSumGS = createVector();

  private readonly increment = createRotation();
  private readonly vector = createVector();

  constructor(private readonly filter: NavigationFilter) {}

  /** Returns true when the sample completes `step`. `intervalS` is 0 for a stream's first sample. */
  addGyroSample(sample: GyroSample, intervalS: number): boolean {
    const { rateRadPerS: rate, rotationRad: rotation } = this;
    const { deviceToNed, gyroBiasRadPerS: bias } = this.filter;
    const rateX = sample.x - bias[0];
    const rateY = sample.y - bias[1];
    const rateZ = sample.z - bias[2];
    // Trapezoidal rule.
    const halfIntervalS = intervalS / 2;
    const x = (rate[0] + rateX) * halfIntervalS;
    const y = (rate[1] + rateY) * halfIntervalS;
    const z = (rate[2] + rateZ) * halfIntervalS;
    vec3.set(rate, rateX, rateY, rateZ);
    quat.multiply(deviceToNed, deviceToNed, setFromRotationVector(this.increment, x, y, z));

    rotation[0] += x;
    rotation[1] += y;
    rotation[2] += z;
    this.gyroTimestampS = sample.timestampS;
    this.gyroDurationS += intervalS;
    if (intervalS > this.longestIntervalS) this.longestIntervalS = intervalS;
    const isComplete =
      this.gyroDurationS >= STEP_DURATION_S ||
      vec3.squaredLength(rotation) > MAX_STEP_SQUARED_ROTATION;
    if (isComplete) this.completeStep();
    return isComplete;
  }

  addAccelerometerSample(sample: AccelerometerSample, intervalS: number): void {
    const {
      forceSumGS: forceSum,
      scullingSumGS: scullingSum,
      rateRadPerS: rate,
      rotationRad: rotation,
    } = this;
    // The two streams are not synchronized, so the rotation is referred to this sample's time.
    let skewS = sample.timestampS - this.gyroTimestampS;
    if (skewS > MAX_STREAM_SKEW_S || skewS < -MAX_STREAM_SKEW_S) skewS = 0;
    const rotationX = rotation[0] + rate[0] * skewS;
    const rotationY = rotation[1] + rate[1] * skewS;
    const rotationZ = rotation[2] + rate[2] * skewS;

    const x = sample.x * intervalS;
    const y = sample.y * intervalS;
    const z = sample.z * intervalS;
    forceSum[0] += x;
    forceSum[1] += y;
    forceSum[2] += z;
    scullingSum[0] += rotationY * z - rotationZ * y;
    scullingSum[1] += rotationZ * x - rotationX * z;
    scullingSum[2] += rotationX * y - rotationY * x;
    this.accelerometerDurationS += intervalS;
    if (intervalS > this.longestIntervalS) this.longestIntervalS = intervalS;
  }

  /** The true rate may have been twice the clipped one for `intervalS`. */
  registerSaturation(intervalS: number): void {
    const missedRad = vec3.length(this.rateRadPerS) * intervalS;
    // Consecutive misses add up linearly, not as independent noise.
    this.filter.addAttitudeVariance(2 * this.filter.getTiltSigmaRad() * missedRad + missedRad ** 2);
  }

  private completeStep(): void {
    const { step } = this;
    step.durationS = this.gyroDurationS;
    step.endTimestampS = this.gyroTimestampS;
    step.longestIntervalS = this.longestIntervalS;
    vec3.scale(step.rateDeviceRadPerS, this.rotationRad, 1 / this.gyroDurationS);
    // Without an accelerometer sample in the step, the previous specific force is held.
    if (this.accelerometerDurationS > 0) this.computeMeanForce();
    this.gyroDurationS = 0;
    this.accelerometerDurationS = 0;
    this.longestIntervalS = 0;
    vec3.zero(this.rotationRad);
    vec3.zero(this.forceSumGS);
    vec3.zero(this.scullingSumGS);
  }

  private computeMeanForce(): void {
    const { forceDeviceMPerS2, forceNedMPerS2 } = this.step;
    const { filter, forceSumGS, vector } = this;
    const scale = STANDARD_GRAVITY_M_PER_S2 / this.accelerometerDurationS;
    vec3.scale(forceDeviceMPerS2, forceSumGS, scale);
    vec3.subtract(forceDeviceMPerS2, forceDeviceMPerS2, filter.accelerometerBiasMPerS2);
    // To first order, this refers each sample to the device axes at the end of the step.
    vec3.subtract(vector, this.scullingSumGS, vec3.cross(vector, this.rotationRad, forceSumGS));
    vec3.scaleAndAdd(vector, forceDeviceMPerS2, vector, scale);
    vec3.transformQuat(forceNedMPerS2, vector, filter.deviceToNed);
  }
}
