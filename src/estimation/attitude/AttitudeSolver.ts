import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../utils/angles';
import { AltitudeAiding } from './aiding/AltitudeAiding';
import { FlightDirectionAiding } from './aiding/FlightDirectionAiding';
import { GpsVelocityAiding } from './aiding/GpsVelocityAiding';
import { GpsVelocityFeed } from './aiding/GpsVelocityFeed';
import { GravityAiding } from './aiding/GravityAiding';
import { MagneticHeadingAiding } from './aiding/MagneticHeadingAiding';
import { MeanAirspeedAiding } from './aiding/MeanAirspeedAiding';
import { ZeroRateAiding } from './aiding/ZeroRateAiding';
import { estimateInitialAirspeedMPerS, TYPICAL_AIRSPEED_M_PER_S } from './filter/assumedAirspeed';
import { DeferredPriors } from './filter/DeferredPriors';
import { FilterInitializer } from './filter/FilterInitializer';
import { FilterPropagator } from './filter/FilterPropagator';
import { LevelingAverage } from './filter/LevelingAverage';
import { NavigationFilter } from './filter/NavigationFilter';
import type { InertialStep } from './filter/StrapdownIntegrator';
import { DOWN, FlightAxes } from './FlightAxes';
import { DeviceMotionMonitor } from './monitors/DeviceMotionMonitor';
import { FlightPhaseMonitor, MIN_FLIGHT_SPEED_M_PER_S } from './monitors/FlightPhaseMonitor';
import { GroundMountMonitor } from './monitors/GroundMountMonitor';
import { MotionStatistics } from './monitors/MotionStatistics';
import { MountModel } from './MountModel';
import { createVector, getDownAxis } from './vectors';

const LEVELING_DURATION_S = 1.5;
const MIN_TAKE_OFF_SPEED_M_PER_S = 10;
const MAX_PARKED_SPEED_M_PER_S = 1;
const MAX_FORCE_ANGLE_RAD = 15 * RADIANS_PER_DEGREE;
/** Beyond this, a linear correction is no longer reliable. */
const MAX_TILT_SIGMA_RAD = 25 * RADIANS_PER_DEGREE;

/** Runs the filter at the step rate: levels it, propagates it and selects its aiding sources. */
export class AttitudeSolver {
  readonly filter = new NavigationFilter();
  readonly mountModel = new MountModel();
  readonly motion = new MotionStatistics();
  readonly gpsFeed = new GpsVelocityFeed();
  private readonly flightAxes = new FlightAxes(this.filter, this.mountModel);
  private readonly deferredPriors = new DeferredPriors(this.filter, this.flightAxes, this.motion);
  private readonly initializer = new FilterInitializer(
    this.filter,
    this.flightAxes,
    this.deferredPriors,
  );
  private readonly propagator = new FilterPropagator(this.filter);
  private readonly levelingAverage = new LevelingAverage();

  readonly gpsAiding = new GpsVelocityAiding(this.filter, this.initializer, this.gpsFeed);
  readonly altitudeAiding = new AltitudeAiding(this.filter);
  readonly magneticAiding = new MagneticHeadingAiding(this.filter, this.motion);
  readonly flightDirectionAiding = new FlightDirectionAiding(
    this.filter,
    this.flightAxes,
    this.motion,
  );
  private readonly meanAirspeedAiding = new MeanAirspeedAiding(
    this.filter,
    this.flightAxes,
    this.initializer,
  );
  private readonly gravityAiding = new GravityAiding(this.filter, this.initializer);
  private readonly zeroRateAiding = new ZeroRateAiding(this.filter, this.motion);

  readonly flightPhase = new FlightPhaseMonitor(this.filter, this.flightAxes, this.motion);
  readonly deviceMotion = new DeviceMotionMonitor(this.filter, this.flightAxes, this.motion);
  readonly groundMount = new GroundMountMonitor(this.mountModel, this.motion);

  /** The filter has no attitude, and is averaging the accelerometer for one. */
  isLeveling = true;
  /** Null without a recent fix. */
  groundSpeedMPerS: number | null = null;

  private isMountKnown = false;
  private hasMountChanged = false;
  private readonly vector = createVector();

  constructor() {
    this.initializer.resetSensorErrors();
  }

  /** Discards the attitude. The learned sensor errors and mount angles are kept. */
  restartLeveling(): void {
    this.isLeveling = true;
    this.levelingAverage.reset();
    this.deviceMotion.reset();
    this.groundMount.reset();
    this.gpsAiding.reset();
    this.altitudeAiding.reset();
    this.magneticAiding.reset();
    this.gravityAiding.reset();
    this.flightDirectionAiding.reset();
  }

  /** Discards the attitude and the mount. */
  restartMountDetection(): void {
    this.isMountKnown = false;
    this.restartLeveling();
  }

  /** Discards everything that was learned, except whether the aircraft is in flight. */
  restart(): void {
    this.initializer.resetSensorErrors();
    this.restartMountDetection();
  }

  /** True from the detection of a move until the filter has an attitude in the new mount. */
  hasDeviceMoved(): boolean {
    return this.deviceMotion.isDisplaced || this.hasMountChanged;
  }

  /** Returns the uncertainty that the mount yaw adds to the aircraft's tilt in a bank or climb. */
  getMountYawTiltSigmaRad(mountYawVariance: number): number {
    const tiltCosine = this.flightAxes.transformToNed(this.vector, DOWN)[2];
    return Math.sqrt(mountYawVariance * Math.max(1 - tiltCosine ** 2, 0));
  }

  processStep(step: InertialStep, isAligning: boolean): void {
    const { flightPhase } = this;
    const wasInFlight = flightPhase.isInFlight;
    this.groundSpeedMPerS = this.gpsFeed.getGroundSpeedMPerS(step.endTimestampS);
    this.motion.addStep(step);
    flightPhase.update(step.durationS, this.groundSpeedMPerS);
    const { isInFlight } = flightPhase;
    if (this.isLeveling) {
      this.continueLeveling(step);
    } else {
      this.propagator.propagate(step, this.motion, wasInFlight);
      if (isInFlight && !wasInFlight) this.enterFlight();
      if (!isInFlight && wasInFlight) this.leaveFlight();
      this.gpsAiding.update(step, isInFlight);
      this.altitudeAiding.update(step.durationS);
      if (isInFlight) this.updateInFlight(step);
      else this.updateOnGround(step, isAligning);
      if (this.filter.getTiltSigmaRad() > MAX_TILT_SIGMA_RAD) this.restartLeveling();
    }
  }

  private continueLeveling(step: InertialStep): void {
    const { filter, initializer, levelingAverage, mountModel } = this;
    levelingAverage.addStep(step, filter.deviceToNed);
    if (levelingAverage.durationS < LEVELING_DURATION_S) return;

    const { forceMPerS2, rateRadPerS } = levelingAverage.getMeans(filter.deviceToNed);
    if (this.isMountKnown && !this.contradictsMount(forceMPerS2)) {
      initializer.increaseMountUncertainty();
    } else {
      mountModel.detectKind(forceMPerS2);
      initializer.resetMountAngles(mountModel.getPitchRad(forceMPerS2));
    }
    const { isInFlight } = this.flightPhase;
    const speedMPerS =
      this.groundSpeedMPerS ?? (isInFlight ? estimateInitialAirspeedMPerS(this.motion) : 0);
    initializer.resetTilt(forceMPerS2, rateRadPerS, speedMPerS);
    initializer.resetVelocityToRest();
    if (isInFlight) initializer.resetAirVelocity(speedMPerS, 'assumed');
    this.isMountKnown = true;
    this.hasMountChanged = false;
    this.isLeveling = false;
  }

  /** In flight the specific force points close to the aircraft's own vertical. */
  private contradictsMount(forceDevice: vec3): boolean {
    const force = this.flightAxes.update().transformFromDevice(this.vector, forceDevice);
    const angleRad = Math.atan2(Math.hypot(force[0], force[1]), -force[2]);
    return this.flightPhase.isInFlight && angleRad > MAX_FORCE_ANGLE_RAD;
  }

  private enterFlight(): void {
    const { filter, initializer, mountModel, vector } = this;
    this.groundMount.reset();
    const rollSpeedMPerS = this.flightAxes.update().airVelocityMPerS[0];
    const isTakingOff = rollSpeedMPerS > MIN_TAKE_OFF_SPEED_M_PER_S;
    // On the take-off roll the specific force leans forward; in a turn the vertical leans sideways.
    const upDevice = isTakingOff
      ? vec3.negate(vector, getDownAxis(vector, filter.deviceToNed))
      : this.motion.slowForceMPerS2;
    initializer.resetMountAngles(mountModel.getPitchRad(upDevice));
    if (this.gpsAiding.isActive()) {
      initializer.releaseWind();
      return;
    }
    this.gpsAiding.reset();
    // Unless it saw an acceleration, gravity aiding was at work in what was already flight.
    if (!this.gravityAiding.isAccelerating) initializer.increaseUncertainty();
    const cruiseSpeedMPerS = this.groundSpeedMPerS ?? TYPICAL_AIRSPEED_M_PER_S;
    initializer.resetAirVelocity(isTakingOff ? rollSpeedMPerS : cruiseSpeedMPerS, 'assumed');
    initializer.resetMeanAirspeed(cruiseSpeedMPerS);
  }

  private leaveFlight(): void {
    // Without GPS the flight was only assumed, and its aiding may have done harm.
    if (!this.gpsAiding.isActive()) this.initializer.increaseUncertainty();
    this.gpsAiding.reset();
    this.deviceMotion.reset();
    this.flightDirectionAiding.reset();
    this.initializer.resetVelocityToRest();
  }

  private updateInFlight(step: InertialStep): void {
    const { deviceMotion, flightDirectionAiding } = this;
    const isGpsAided = this.gpsAiding.isActive();
    if (isGpsAided) this.magneticAiding.reset();
    else this.magneticAiding.update(step.durationS);

    this.flightAxes.update();
    deviceMotion.update(step);
    if (deviceMotion.hasSettled()) {
      this.handleMountChange();
    } else if (isGpsAided && (this.groundSpeedMPerS ?? Infinity) < MIN_FLIGHT_SPEED_M_PER_S) {
      // Taxiing in after the landing, or hovering: the nose need not point into the airflow.
      flightDirectionAiding.innovations.reset();
    } else if (!deviceMotion.isAbrupt && !deviceMotion.isDisplaced) {
      this.deferredPriors.update(isGpsAided);
      flightDirectionAiding.update(step.durationS);
      this.meanAirspeedAiding.update(step.durationS, isGpsAided);
      if (flightDirectionAiding.innovations.hasDiverged()) this.restart();
    }
  }

  private updateOnGround(step: InertialStep, isAligning: boolean): void {
    const { groundSpeedMPerS, motion } = this;
    const isParked = groundSpeedMPerS !== null && groundSpeedMPerS < MAX_PARKED_SPEED_M_PER_S;
    this.magneticAiding.reset();
    if (this.gpsAiding.isActive()) this.gravityAiding.reset();
    else this.gravityAiding.update(step, motion.accelerometerRmsG, isParked);
    const isStationary = groundSpeedMPerS === null ? this.flightPhase.isQuiet() : isParked;
    this.zeroRateAiding.update(step, isStationary, isParked);

    if (isAligning) this.mountModel.detectKind(motion.forceMPerS2);
    else if (this.groundMount.detectChange(step)) this.handleMountChange();
  }

  private handleMountChange(): void {
    this.hasMountChanged = true;
    this.restartMountDetection();
  }
}
