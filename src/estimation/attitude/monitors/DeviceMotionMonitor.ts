import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../../utils/angles';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../../utils/units';
import type { NavigationFilter } from '../filter/NavigationFilter';
import type { InertialStep } from '../filter/StrapdownIntegrator';
import type { FlightAxes } from '../FlightAxes';
import { createVector, getDownAxis } from '../vectors';
import { computeLowPassGain } from '../../airData/smoothing';
import { ConditionTimer } from './ConditionTimer';
import type { MotionStatistics } from './MotionStatistics';

/** Below this airspeed, or on a steeper path, as in a spin, the nose may point anywhere. */
const MIN_AIRSPEED_M_PER_S = 20;
const MAX_PATH_SLOPE = 0.35;
/** Moving the device leaves the load as it was; a maneuver changes it. */
const MAX_LOAD_ERROR_G = 0.35;

const FLOW_RATE_TIME_CONSTANT_S = 0.1;
const MIN_ABRUPT_FLOW_RATE_RAD_PER_S = 12 * RADIANS_PER_DEGREE;
/** In turbulence the limit rises to this multiple of the RMS flow rate. */
const ABRUPT_FLOW_RATE_RMS_FACTOR = 4;
const TURBULENCE_TIME_CONSTANT_S = 20;

const MIN_ABRUPT_LATERAL_LOAD_G = 0.15;
const ABRUPT_LATERAL_LOAD_TURBULENCE_FACTOR = 2;

const MAX_FLOW_ANGLE_RAD = 25 * RADIANS_PER_DEGREE;
const MAX_LATERAL_LOAD_G = 0.5;
const MIN_ROLL_RATE_RAD_PER_S = 20 * RADIANS_PER_DEGREE;
const MIN_DISPLACED_DURATION_S = 0.3;
const MIN_RESTORED_DURATION_S = 1;

const MAX_SETTLED_RATE_DEVIATION_RAD_PER_S = 8 * RADIANS_PER_DEGREE;
const MIN_SETTLED_DURATION_S = 1.5;

/**
 * Detects in flight that the device has turned relative to the aircraft. An aircraft keeps its nose
 * near the airflow and its lift near its own vertical; a device in the hand does neither.
 */
export class DeviceMotionMonitor {
  /** The device is turning against the flight path faster than an aircraft does. */
  isAbrupt = false;
  /** The airflow or the lift comes from a direction that the mount cannot explain. */
  isDisplaced = false;

  private meanSquaredFlowRate = 0;
  private readonly flowRateRadPerS = createVector();
  private readonly changeTimer = new ConditionTimer();
  private readonly settledTimer = new ConditionTimer();
  private readonly vector = createVector();
  private readonly acceleration = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly motion: MotionStatistics,
  ) {}

  reset(): void {
    this.isAbrupt = false;
    this.isDisplaced = false;
    vec3.zero(this.flowRateRadPerS);
    this.changeTimer.reset();
    this.settledTimer.reset();
  }

  /** `flightAxes` must be up to date. */
  update(step: InertialStep): void {
    const { durationS } = step;
    const { motion } = this;
    const airspeedMPerS = vec3.length(this.flightAxes.airVelocityMPerS);
    const isNormalFlight =
      airspeedMPerS > MIN_AIRSPEED_M_PER_S &&
      Math.abs(this.filter.airVelocityNedMPerS[2]) < MAX_PATH_SLOPE * airspeedMPerS &&
      Math.abs(motion.loadG - 1) < MAX_LOAD_ERROR_G;

    const isFlowRateHigh = this.detectHighFlowRate(step, airspeedMPerS);
    this.isAbrupt = isNormalFlight && (isFlowRateHigh || this.hasLateralLoadJumped());
    const isMisaligned = (isNormalFlight || this.isDisplaced) && this.isMisaligned();
    const minDurationS = this.isDisplaced ? MIN_RESTORED_DURATION_S : MIN_DISPLACED_DURATION_S;
    if (this.changeTimer.update(isMisaligned !== this.isDisplaced, durationS) >= minDurationS) {
      this.isDisplaced = isMisaligned;
      this.changeTimer.reset();
    }
    const isSteady = motion.getRateDeviationRadPerS() < MAX_SETTLED_RATE_DEVIATION_RAD_PER_S;
    this.settledTimer.update(this.isDisplaced && isMisaligned && isSteady, durationS);
  }

  /** The device has come to rest in a new position. */
  hasSettled(): boolean {
    return this.settledTimer.durationS >= MIN_SETTLED_DURATION_S;
  }

  /** The flow rate is the rate at which the air velocity turns in device axes: (a − ω × v) / |v|. */
  private detectHighFlowRate(step: InertialStep, airspeedMPerS: number): boolean {
    const { acceleration, flightAxes, flowRateRadPerS, vector } = this;
    getDownAxis(vector, this.filter.deviceToNed);
    vec3.scaleAndAdd(acceleration, step.forceDeviceMPerS2, vector, STANDARD_GRAVITY_M_PER_S2);
    flightAxes.transformFromDevice(acceleration, acceleration);
    flightAxes.transformFromDevice(vector, step.rateDeviceRadPerS);
    vec3.subtract(vector, acceleration, vec3.cross(vector, vector, flightAxes.airVelocityMPerS));
    vec3.scale(vector, vector, 1 / Math.max(airspeedMPerS, MIN_AIRSPEED_M_PER_S));
    const gain = computeLowPassGain(step.durationS, FLOW_RATE_TIME_CONSTANT_S);
    vec3.lerp(flowRateRadPerS, flowRateRadPerS, vector, gain);

    const squaredRate = vec3.squaredLength(flowRateRadPerS);
    const squaredLimit = Math.max(
      MIN_ABRUPT_FLOW_RATE_RAD_PER_S ** 2,
      ABRUPT_FLOW_RATE_RMS_FACTOR ** 2 * this.meanSquaredFlowRate,
    );
    this.meanSquaredFlowRate +=
      computeLowPassGain(step.durationS, TURBULENCE_TIME_CONSTANT_S) *
      (Math.min(squaredRate, squaredLimit) - this.meanSquaredFlowRate);
    return squaredRate > squaredLimit;
  }

  /** Turning the device about the nose leaves the airflow as it was, but moves the lift sideways. */
  private hasLateralLoadJumped(): boolean {
    const { motion, vector } = this;
    vec3.subtract(vector, motion.forceMPerS2, motion.slowForceMPerS2);
    const changeG =
      this.flightAxes.transformFromDevice(vector, vector)[1] / STANDARD_GRAVITY_M_PER_S2;
    const turbulenceLimitG = ABRUPT_LATERAL_LOAD_TURBULENCE_FACTOR * motion.getTurbulenceG();
    return Math.abs(changeG) > Math.max(MIN_ABRUPT_LATERAL_LOAD_G, turbulenceLimitG);
  }

  private isMisaligned(): boolean {
    const velocity = this.flightAxes.airVelocityMPerS;
    const flowAngleRad = Math.atan2(Math.hypot(velocity[1], velocity[2]), velocity[0]);
    const force = this.flightAxes.transformFromDevice(this.vector, this.motion.forceMPerS2);
    const lateralLoadG = Math.abs(force[1]) / STANDARD_GRAVITY_M_PER_S2;
    // A slow roll passes through knife-edge flight, but does not stop there.
    const isRolling = vec3.length(this.motion.rateRadPerS) > MIN_ROLL_RATE_RAD_PER_S;
    return flowAngleRad > MAX_FLOW_ANGLE_RAD || (lateralLoadG > MAX_LATERAL_LOAD_G && !isRolling);
  }
}
