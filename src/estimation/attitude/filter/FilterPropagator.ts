import { mat3, vec3 } from 'gl-matrix';

import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import type { MotionStatistics } from '../monitors/MotionStatistics';
import { createVector } from '../vectors';
import {
  ACCELEROMETER_BIAS,
  AIR_VELOCITY,
  ALTITUDE,
  ATTITUDE,
  GPS_LATENCY,
  GROUND_VELOCITY,
  GYRO_BIAS,
  MEAN_AIRSPEED,
  MOUNT_PITCH,
  MOUNT_YAW,
} from './errorState';
import type { NavigationFilter } from './NavigationFilter';
import { SparseRow } from './SparseRow';
import { SpeedChangeNoise } from './SpeedChangeNoise';
import type { InertialStep } from './StrapdownIntegrator';

/** Process noise: the standard deviation that a state gains in one second. */
const ATTITUDE_NOISE_RAD = 0.001;
const VELOCITY_NOISE_M_PER_S = 0.05;
const WIND_NOISE_M_PER_S = 0.12;
const GUST_NOISE_M_PER_S_PER_G = 4;
const GYRO_BIAS_NOISE_RAD_PER_S = 8e-5;
const ACCELEROMETER_BIAS_NOISE_M_PER_S2 = 3e-4;
const ALTITUDE_NOISE_M = 0.2;
const GPS_LATENCY_NOISE_S = 0.001;
const MOUNT_YAW_NOISE_RAD = 1e-4;
const MOUNT_PITCH_NOISE_RAD = 0.002;
const MEAN_AIRSPEED_NOISE_M_PER_S = 0.5;
const RANDOM_WALKS = [
  { firstIndex: GYRO_BIAS, stateCount: 3, noise: GYRO_BIAS_NOISE_RAD_PER_S },
  { firstIndex: ACCELEROMETER_BIAS, stateCount: 3, noise: ACCELEROMETER_BIAS_NOISE_M_PER_S2 },
  { firstIndex: ALTITUDE, stateCount: 1, noise: ALTITUDE_NOISE_M },
  { firstIndex: GPS_LATENCY, stateCount: 1, noise: GPS_LATENCY_NOISE_S },
  { firstIndex: MOUNT_YAW, stateCount: 1, noise: MOUNT_YAW_NOISE_RAD },
  { firstIndex: MOUNT_PITCH, stateCount: 1, noise: MOUNT_PITCH_NOISE_RAD },
  { firstIndex: MEAN_AIRSPEED, stateCount: 1, noise: MEAN_AIRSPEED_NOISE_M_PER_S },
];

/** Scale and cross-axis error of the gyro: attitude noise in rad/√s per rad/s of rate. */
const RATE_NOISE_SQRT_S = 0.006;
/** Noise density per unit of vibration RMS. White noise sampled at 100 Hz would give 0.1 √s. */
const GYRO_VIBRATION_NOISE_SQRT_S = 0.04;
const ACCELEROMETER_VIBRATION_NOISE_SQRT_S = 0.04;
/** Unmeasured angular acceleration and jerk between two samples. Matters only across a gap. */
const GAP_ANGULAR_ACCELERATION_RAD_PER_S2 = 0.05;
const GAP_JERK_M_PER_S3 = 1;

/** The prediction half of the Kalman filter. The strapdown integrator predicts the attitude. */
export class FilterPropagator {
  private readonly row = new SparseRow();
  private readonly deviceToNed: mat3 = new Float64Array(9);
  private readonly accelerationNedMPerS2 = createVector();
  private readonly speedChangeNoise: SpeedChangeNoise;

  constructor(private readonly filter: NavigationFilter) {
    this.speedChangeNoise = new SpeedChangeNoise(filter);
  }

  propagate(step: InertialStep, motion: MotionStatistics, isInFlight: boolean): void {
    this.propagateNominalState(step);
    this.propagateErrors(step);
    this.addSensorNoise(step, motion);
    this.addRandomWalks(step.durationS);
    if (!isInFlight) return;
    const gustNoiseMPerS = GUST_NOISE_M_PER_S_PER_G * motion.getTurbulenceG();
    const windDensity = WIND_NOISE_M_PER_S ** 2 + gustNoiseMPerS ** 2;
    this.filter.covariance.addVariance(AIR_VELOCITY, 2, windDensity * step.durationS);
    this.speedChangeNoise.update(step);
  }

  private propagateNominalState({ durationS, forceNedMPerS2 }: InertialStep): void {
    const { accelerationNedMPerS2, filter } = this;
    const velocity = filter.airVelocityNedMPerS;
    vec3.copy(accelerationNedMPerS2, forceNedMPerS2);
    accelerationNedMPerS2[2] += STANDARD_GRAVITY_M_PER_S2;
    filter.altitudeM -= (velocity[2] + (accelerationNedMPerS2[2] * durationS) / 2) * durationS;
    vec3.scaleAndAdd(velocity, velocity, accelerationNedMPerS2, durationS);
    filter.groundVelocityNedMPerS[0] += accelerationNedMPerS2[0] * durationS;
    filter.groundVelocityNedMPerS[1] += accelerationNedMPerS2[1] * durationS;
    filter.velocityHistory.addStep(durationS, accelerationNedMPerS2);
  }

  /**
   * Each error is propagated before those that it depends on. Below, R is the attitude, u the air
   * velocity, f the specific force and g gravity; a state's name stands for its error.
   */
  private propagateErrors(step: InertialStep): void {
    const { durationS } = step;
    mat3.fromQuat(this.deviceToNed, this.filter.deviceToNed);
    this.propagateAltitudeError(durationS);
    for (let axis = 0; axis < 2; axis++) this.propagateGroundVelocityError(axis, step);
    for (let axis = 0; axis < 3; axis++) this.propagateAirVelocityError(axis, durationS);
    for (let axis = 0; axis < 3; axis++) this.propagateAttitudeError(axis, durationS);
  }

  /** Rate: the upward component of (air velocity + attitude × u). */
  private propagateAltitudeError(durationS: number): void {
    const { covariance, airVelocityNedMPerS: velocity } = this.filter;
    this.row
      .clear()
      .addTerm(AIR_VELOCITY + 2, -durationS)
      .addTerm(ATTITUDE, -velocity[1] * durationS)
      .addTerm(ATTITUDE + 1, velocity[0] * durationS);
    covariance.applyTransition(ALTITUDE, this.row);
  }

  /** Rate: attitude × f − R · accelerometer bias. */
  private propagateGroundVelocityError(axis: number, step: InertialStep): void {
    const { durationS, forceNedMPerS2: force } = step;
    const next = (axis + 1) % 3;
    const last = (axis + 2) % 3;
    this.row
      .clear()
      .addTerm(ATTITUDE + next, force[last] * durationS)
      .addTerm(ATTITUDE + last, -force[next] * durationS);
    this.addBiasTerms(ACCELEROMETER_BIAS, axis, durationS);
    this.filter.covariance.applyTransition(GROUND_VELOCITY + axis, this.row);
  }

  /** Rate: g × attitude − u × (R · gyro bias) − R · accelerometer bias. */
  private propagateAirVelocityError(axis: number, durationS: number): void {
    const { deviceToNed, row } = this;
    const { covariance, airVelocityNedMPerS: velocity } = this.filter;
    const next = (axis + 1) % 3;
    const last = (axis + 2) % 3;
    row.clear();
    if (axis === 0) row.addTerm(ATTITUDE + 1, -STANDARD_GRAVITY_M_PER_S2 * durationS);
    if (axis === 1) row.addTerm(ATTITUDE, STANDARD_GRAVITY_M_PER_S2 * durationS);
    for (let deviceAxis = 0; deviceAxis < 3; deviceAxis++) {
      const column = 3 * deviceAxis;
      const crossProduct =
        velocity[next] * deviceToNed[column + last] - velocity[last] * deviceToNed[column + next];
      row.addTerm(GYRO_BIAS + deviceAxis, -crossProduct * durationS);
    }
    this.addBiasTerms(ACCELEROMETER_BIAS, axis, durationS);
    covariance.applyTransition(AIR_VELOCITY + axis, row);
  }

  /** Rate: −R · gyro bias. */
  private propagateAttitudeError(axis: number, durationS: number): void {
    this.row.clear();
    this.addBiasTerms(GYRO_BIAS, axis, durationS);
    this.filter.covariance.applyTransition(ATTITUDE + axis, this.row);
  }

  /** Adds the `nedAxis` component of −R · bias · `durationS` to `row`. */
  private addBiasTerms(biasIndex: number, nedAxis: number, durationS: number): void {
    for (let deviceAxis = 0; deviceAxis < 3; deviceAxis++) {
      this.row.addTerm(
        biasIndex + deviceAxis,
        -this.deviceToNed[3 * deviceAxis + nedAxis] * durationS,
      );
    }
  }

  private addSensorNoise(step: InertialStep, motion: MotionStatistics): void {
    const { durationS, longestIntervalS } = step;
    const forceRmsMPerS2 = motion.accelerometerRmsG * STANDARD_GRAVITY_M_PER_S2;
    const gapRateRadPerS = GAP_ANGULAR_ACCELERATION_RAD_PER_S2 * longestIntervalS;
    const gapForceMPerS2 = GAP_JERK_M_PER_S3 * longestIntervalS;

    const attitudeDensity =
      ATTITUDE_NOISE_RAD ** 2 +
      RATE_NOISE_SQRT_S ** 2 * vec3.squaredLength(step.rateDeviceRadPerS) +
      (GYRO_VIBRATION_NOISE_SQRT_S * motion.gyroRmsRadPerS) ** 2;
    const attitudeGapVariance =
      (gapRateRadPerS ** 2 + motion.gyroRmsRadPerS ** 2 / 2) * longestIntervalS ** 2;
    this.filter.addAttitudeVariance(attitudeDensity * durationS + attitudeGapVariance);

    const velocityDensity =
      VELOCITY_NOISE_M_PER_S ** 2 + (ACCELEROMETER_VIBRATION_NOISE_SQRT_S * forceRmsMPerS2) ** 2;
    const velocityGapVariance = (gapForceMPerS2 ** 2 + forceRmsMPerS2 ** 2) * longestIntervalS ** 2;
    this.filter.addVelocityVariance(velocityDensity * durationS + velocityGapVariance);
  }

  private addRandomWalks(durationS: number): void {
    for (const { firstIndex, stateCount, noise } of RANDOM_WALKS) {
      this.filter.covariance.addVariance(firstIndex, stateCount, noise * noise * durationS);
    }
  }
}
