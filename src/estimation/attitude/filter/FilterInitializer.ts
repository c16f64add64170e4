import { quat, vec3, type ReadonlyVec3 } from 'gl-matrix';

import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import { DOWN, FORWARD, type FlightAxes } from '../FlightAxes';
import { createRotation, createVector } from '../vectors';
import {
  ACCELEROMETER_BIAS,
  AIR_VELOCITY,
  ATTITUDE,
  GPS_LATENCY,
  GROUND_VELOCITY,
  GYRO_BIAS,
  HEADING,
  MEAN_AIRSPEED,
  MOUNT_PITCH,
  MOUNT_YAW,
} from './errorState';
import type { DeferredPriors } from './DeferredPriors';
import type { NavigationFilter } from './NavigationFilter';
import { SparseRow } from './SparseRow';

/** Initial standard deviations. */
const TILT_SIGMA_RAD = 0.12;
const HEADING_SIGMA_RAD = 0.3;
const GYRO_BIAS_SIGMA_RAD_PER_S = 0.01;
const ACCELEROMETER_BIAS_SIGMA_M_PER_S2 = 0.08;
const GPS_LATENCY_SIGMA_S = 0.3;
const MOUNT_PITCH_SIGMA_RAD = 0.15;
const VELOCITY_SIGMA_M_PER_S = 3;
const REST_VELOCITY_SIGMA_M_PER_S = 0.5;
const WIND_SIGMA_M_PER_S = 10;
const AIRSPEED_SIGMA_M_PER_S = 20;

/** The share of an initial standard deviation that is added back when a state is in doubt. */
const RECOVERY_SIGMA_SHARE = 0.5;

const TYPICAL_GPS_LATENCY_S = 0.6;
/** Horizontal acceleration that the load factor cannot rule out. */
const HIDDEN_ACCELERATION_M_PER_S2 = 0.25 * STANDARD_GRAVITY_M_PER_S2;
const HISTORY_DURATION_S = 2;

/** Sets groups of states, and their covariance, to initial values. */
export class FilterInitializer {
  private readonly row = new SparseRow();
  private readonly vector = createVector();
  private readonly noseNed = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly deferredPriors: DeferredPriors,
  ) {}

  resetSensorErrors(): void {
    const { filter } = this;
    vec3.zero(filter.gyroBiasRadPerS);
    vec3.zero(filter.accelerometerBiasMPerS2);
    filter.gpsLatencyS = TYPICAL_GPS_LATENCY_S;
    filter.covariance.resetStates(GYRO_BIAS, 3, GYRO_BIAS_SIGMA_RAD_PER_S);
    filter.covariance.resetStates(ACCELEROMETER_BIAS, 3, ACCELEROMETER_BIAS_SIGMA_M_PER_S2);
    filter.covariance.resetStates(GPS_LATENCY, 1, GPS_LATENCY_SIGMA_S);
  }

  resetMountAngles(mountPitchRad: number): void {
    const { filter } = this;
    filter.mountYawRad = 0;
    filter.mountPitchRad = mountPitchRad;
    filter.covariance.resetStates(MOUNT_YAW, 1, 0);
    this.deferredPriors.deferMountYaw();
    filter.covariance.resetStates(MOUNT_PITCH, 1, MOUNT_PITCH_SIGMA_RAD);
  }

  /** The device may have been nudged while no samples arrived. */
  increaseMountUncertainty(): void {
    this.filter.covariance.addVariance(
      MOUNT_PITCH,
      1,
      (RECOVERY_SIGMA_SHARE * MOUNT_PITCH_SIGMA_RAD) ** 2,
    );
  }

  /** Sets the tilt from the mean specific force less the centripetal acceleration, ω × v. */
  resetTilt(forceMPerS2: ReadonlyVec3, rateRadPerS: ReadonlyVec3, speedMPerS: number): void {
    const { filter, vector } = this;
    const flightToDevice = quat.conjugate(
      createRotation(),
      this.flightAxes.update().deviceToFlight,
    );
    const pathRate = vec3.transformQuat(createVector(), FORWARD, flightToDevice);
    vec3.cross(pathRate, rateRadPerS, pathRate);
    // The load factor bounds the acceleration, whatever the assumed speed or a hand's rotation.
    const maxAccelerationMPerS2 = Math.sqrt(
      Math.max(vec3.squaredLength(forceMPerS2) - STANDARD_GRAVITY_M_PER_S2 ** 2, 0) +
        HIDDEN_ACCELERATION_M_PER_S2 ** 2,
    );
    const boundedSpeedMPerS = Math.min(speedMPerS, maxAccelerationMPerS2 / vec3.length(pathRate));
    const acceleration = vec3.scale(pathRate, pathRate, boundedSpeedMPerS);
    const downDevice = vec3.normalize(vector, vec3.subtract(vector, acceleration, forceMPerS2));
    quat.normalize(filter.deviceToNed, quat.rotationTo(filter.deviceToNed, downDevice, DOWN));

    filter.covariance.resetStates(ATTITUDE, 3, TILT_SIGMA_RAD);
    vec3.transformQuat(acceleration, acceleration, filter.deviceToNed);
    filter.velocityHistory.reset(HISTORY_DURATION_S, acceleration);
  }

  /** Tilts the attitude so that `forceNed` points straight up. */
  levelOnForce(forceNed: ReadonlyVec3): void {
    const { deviceToNed, covariance } = this.filter;
    const downNed = vec3.normalize(this.vector, vec3.negate(this.vector, forceNed));
    quat.multiply(deviceToNed, quat.rotationTo(createRotation(), downNed, DOWN), deviceToNed);
    covariance.resetStates(ATTITUDE, 2, TILT_SIGMA_RAD);
  }

  /** Lets the tilt and the gyro bias move again after an unexplained disagreement. */
  increaseUncertainty(): void {
    const { covariance } = this.filter;
    covariance.addVariance(ATTITUDE, 2, (RECOVERY_SIGMA_SHARE * TILT_SIGMA_RAD) ** 2);
    covariance.addVariance(GYRO_BIAS, 3, (RECOVERY_SIGMA_SHARE * GYRO_BIAS_SIGMA_RAD_PER_S) ** 2);
  }

  resetVelocityToRest(): void {
    const { filter } = this;
    vec3.zero(filter.airVelocityNedMPerS);
    filter.covariance.resetStates(AIR_VELOCITY, 3, REST_VELOCITY_SIGMA_M_PER_S);
    vec3.zero(filter.groundVelocityNedMPerS);
    filter.covariance.resetStates(GROUND_VELOCITY, 2, 0);
  }

  /** Sets the air velocity to `speedMPerS` along the direction of flight. */
  resetAirVelocity(speedMPerS: number, source: 'gps' | 'assumed'): void {
    const { filter, noseNed, row, vector } = this;
    const { covariance } = filter;
    const axes = this.flightAxes.update();
    axes.transformToNed(noseNed, FORWARD);
    vec3.scale(filter.airVelocityNedMPerS, noseNed, speedMPerS);
    covariance.resetStates(AIR_VELOCITY, 3, VELOCITY_SIGMA_M_PER_S);
    this.resetMeanAirspeed(speedMPerS);
    this.deferredPriors.isAirspeedDeferred = source === 'assumed';
    if (source === 'gps') {
      covariance.addNoise(
        row.clear().addVector(AIR_VELOCITY, noseNed),
        AIRSPEED_SIGMA_M_PER_S ** 2,
      );
    }

    // An error in a mount angle is an error in the direction of this velocity.
    const rightNed = axes.transformToNed(createVector(), vec3.set(vector, 0, -speedMPerS, 0));
    const downNed = axes.transformToNed(createVector(), vec3.set(vector, 0, 0, speedMPerS));
    for (let axis = 0; axis < 3; axis++) {
      row.clear().addTerm(MOUNT_YAW, rightNed[axis]).addTerm(MOUNT_PITCH, downNed[axis]);
      covariance.applyTransition(AIR_VELOCITY + axis, row);
    }
  }

  /** Turns the solution so that the nose points along `trackRad`. The tilt is kept. */
  resetHeading(trackRad: number): void {
    const noseNed = this.flightAxes.update().transformToNed(this.noseNed, FORWARD);
    this.filter.rotateSolution(0, 0, trackRad - Math.atan2(noseNed[1], noseNed[0]));
    this.filter.covariance.resetStates(HEADING, 1, HEADING_SIGMA_RAD);
  }

  /** Sets the ground velocity to the air velocity, errors included. */
  resetWindToCalm(): void {
    const { filter, row } = this;
    const velocity = filter.airVelocityNedMPerS;
    vec3.set(filter.groundVelocityNedMPerS, velocity[0], velocity[1], 0);
    filter.covariance.resetStates(GROUND_VELOCITY, 2, 0);
    row.clear().addTerm(AIR_VELOCITY, 1).addTerm(HEADING, -velocity[1]);
    filter.covariance.applyTransition(GROUND_VELOCITY, row);
    row
      .clear()
      .addTerm(AIR_VELOCITY + 1, 1)
      .addTerm(HEADING, velocity[0]);
    filter.covariance.applyTransition(GROUND_VELOCITY + 1, row);
  }

  resetWindToUnknown(): void {
    this.resetWindToCalm();
    this.filter.covariance.addVariance(GROUND_VELOCITY, 2, WIND_SIGMA_M_PER_S ** 2);
  }

  /** At take-off the ground velocity stays as it is, and the wind becomes unknown. */
  releaseWind(): void {
    this.filter.covariance.addVariance(AIR_VELOCITY, 2, WIND_SIGMA_M_PER_S ** 2);
  }

  resetMeanAirspeed(speedMPerS: number): void {
    this.filter.meanAirspeedMPerS = speedMPerS;
    this.filter.covariance.resetStates(MEAN_AIRSPEED, 1, VELOCITY_SIGMA_M_PER_S);
  }
}
