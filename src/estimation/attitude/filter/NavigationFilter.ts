import { quat, vec3 } from 'gl-matrix';

import { createRotation, createVector, setFromRotationVector } from '../vectors';
import { Covariance } from './Covariance';
import {
  ACCELEROMETER_BIAS,
  AIR_VELOCITY,
  ALTITUDE,
  ATTITUDE,
  GPS_LATENCY,
  GYRO_BIAS,
  MAGNETIC_BEARING,
  MEAN_AIRSPEED,
  MOUNT_PITCH,
  MOUNT_YAW,
  GROUND_VELOCITY,
} from './errorState';
import { SparseRow } from './SparseRow';
import { VelocityHistory } from './VelocityHistory';

/** Below these, adjusting the covariance to a correction changes too little to be worth its time. */
const MIN_COVARIANCE_ROTATION_RAD = 0.005;
const MIN_RELINEARIZED_YAW_SIGMA_RAD = 0.02;

/** The nominal state and the error covariance of an error-state Kalman filter. */
export class NavigationFilter {
  readonly deviceToNed = createRotation();
  /** Velocity relative to the air. On the ground the wind is 0, so this is the ground velocity. */
  readonly airVelocityNedMPerS = createVector();
  readonly gyroBiasRadPerS = createVector();
  readonly accelerometerBiasMPerS2 = createVector();
  /** Horizontal: the down component stays 0. Less the air velocity, it is the wind. */
  readonly groundVelocityNedMPerS = createVector();
  altitudeM = 0;
  gpsLatencyS = 0;
  /** Yaw and pitch of the mount axes relative to the direction of flight. */
  mountYawRad = 0;
  mountPitchRad = 0;
  meanAirspeedMPerS = 0;
  /** Direction of the horizontal magnetic field, clockwise from the filter's north. */
  magneticBearingRad = 0;

  readonly covariance = new Covariance();
  readonly velocityHistory = new VelocityHistory();

  private readonly noiseDirection = new SparseRow();
  private readonly correction = createRotation();

  /**
   * Fuses one scalar measurement, unless it is over `gateSigmas` from the prediction.
   *
   * @param innovation The measured minus the predicted value.
   * @returns The magnitude of the innovation in standard deviations.
   */
  fuseMeasurement(
    jacobian: SparseRow,
    innovation: number,
    sigma: number,
    gateSigmas: number,
  ): number {
    const innovationVariance = this.covariance.projectOnto(jacobian) + sigma * sigma;
    const innovationSigmas = Math.abs(innovation) / Math.sqrt(innovationVariance);
    if (innovationSigmas <= gateSigmas) {
      this.covariance.applyMeasurement(innovationVariance);
      this.injectError(this.covariance.projection, innovation / innovationVariance);
    }
    return innovationSigmas;
  }

  /** Returns what `fuseMeasurement` would return, and fuses nothing. */
  getInnovationSigmas(jacobian: SparseRow, innovation: number, sigma: number): number {
    return Math.abs(innovation) / Math.sqrt(this.covariance.projectOnto(jacobian) + sigma * sigma);
  }

  /** Rotates the attitude and everything that was integrated with it by a vector in NED. */
  rotateSolution(northRad: number, eastRad: number, downRad: number): void {
    const { correction, covariance, deviceToNed } = this;
    setFromRotationVector(correction, northRad, eastRad, downRad);
    quat.normalize(deviceToNed, quat.multiply(deviceToNed, correction, deviceToNed));
    vec3.transformQuat(this.airVelocityNedMPerS, this.airVelocityNedMPerS, correction);
    if (Math.abs(downRad) < MIN_COVARIANCE_ROTATION_RAD) return;
    covariance.rotateHorizontalStates(ATTITUDE, downRad);
    covariance.rotateHorizontalStates(AIR_VELOCITY, downRad);
    this.velocityHistory.rotateHeading(downRad);
  }

  /** Adds `variance` about each axis for a rotation that the gyro missed. */
  addAttitudeVariance(variance: number): void {
    const velocity = this.airVelocityNedMPerS;
    for (let axis = 0; axis < 3; axis++) {
      const next = (axis + 1) % 3;
      const last = (axis + 2) % 3;
      // The true velocity does not turn with the attitude, so its error gains velocity × axis.
      this.noiseDirection
        .clear()
        .addTerm(ATTITUDE + axis, 1)
        .addTerm(AIR_VELOCITY + next, velocity[last])
        .addTerm(AIR_VELOCITY + last, -velocity[next]);
      this.covariance.addNoise(this.noiseDirection, variance);
    }
  }

  /** Adds `variance` along each axis for an acceleration that the accelerometer missed. */
  addVelocityVariance(variance: number): void {
    for (let axis = 0; axis < 3; axis++) {
      this.noiseDirection.clear().addTerm(AIR_VELOCITY + axis, 1);
      if (axis < 2) this.noiseDirection.addTerm(GROUND_VELOCITY + axis, 1);
      this.covariance.addNoise(this.noiseDirection, variance);
    }
  }

  /** Returns the standard deviation of the angle between the true and the estimated vertical. */
  getTiltSigmaRad(): number {
    const { covariance } = this;
    return Math.sqrt(covariance.getVariance(ATTITUDE) + covariance.getVariance(ATTITUDE + 1));
  }

  /** Adds the error `scale` · `error` to the nominal state. */
  private injectError(error: Float64Array, scale: number): void {
    this.rotateSolution(
      scale * error[ATTITUDE],
      scale * error[ATTITUDE + 1],
      scale * error[ATTITUDE + 2],
    );
    for (let axis = 0; axis < 3; axis++) {
      this.airVelocityNedMPerS[axis] += scale * error[AIR_VELOCITY + axis];
      this.gyroBiasRadPerS[axis] += scale * error[GYRO_BIAS + axis];
      this.accelerometerBiasMPerS2[axis] += scale * error[ACCELEROMETER_BIAS + axis];
    }
    this.groundVelocityNedMPerS[0] += scale * error[GROUND_VELOCITY];
    this.groundVelocityNedMPerS[1] += scale * error[GROUND_VELOCITY + 1];
    this.altitudeM += scale * error[ALTITUDE];
    this.gpsLatencyS += scale * error[GPS_LATENCY];
    this.mountYawRad += scale * error[MOUNT_YAW];
    this.mountPitchRad += scale * error[MOUNT_PITCH];
    this.meanAirspeedMPerS += scale * error[MEAN_AIRSPEED];
    this.magneticBearingRad += scale * error[MAGNETIC_BEARING];
    this.relinearizeMountYaw(scale * error[AIR_VELOCITY], scale * error[AIR_VELOCITY + 1]);
  }

  /**
   * A mount yaw error is a sideways velocity error in proportion to the speed. Unless the covariance
   * follows a change of the estimated speed, the filter takes that change as evidence about the yaw.
   */
  private relinearizeMountYaw(northChangeMPerS: number, eastChangeMPerS: number): void {
    const { covariance, noiseDirection: terms } = this;
    if (covariance.getVariance(MOUNT_YAW) < MIN_RELINEARIZED_YAW_SIGMA_RAD ** 2) return;
    covariance.applyTransition(AIR_VELOCITY, terms.clear().addTerm(MOUNT_YAW, eastChangeMPerS));
    covariance.applyTransition(
      AIR_VELOCITY + 1,
      terms.clear().addTerm(MOUNT_YAW, -northChangeMPerS),
    );
  }
}
