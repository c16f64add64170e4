import { vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../utils/angles';
import { AltitudeAiding } from './aiding/AltitudeAiding';
import { FlightDirectionAiding } from './aiding/FlightDirectionAiding';
import { GpsVelocityAiding } from './aiding/GpsVelocityAiding';
import { GpsVelocityFeed } from './aiding/GpsVelocityFeed';
import { GravityAiding } from './aiding/GravityAiding';
import { MeanAirspeedAiding } from './aiding/MeanAirspeedAiding';
import { ZeroRateAiding } from './aiding/ZeroRateAiding';
import { FilterInitializer, TYPICAL_AIRSPEED_M_PER_S } from './filter/FilterInitializer';
import { FilterPropagator } from './filter/FilterPropagator';
import { LevelingAverage } from './filter/LevelingAverage';
import { NavigationFilter } from './filter/NavigationFilter';
import type { InertialStep } from './filter/StrapdownIntegrator';
import { FlightAxes } from './FlightAxes';
import { DeviceMotionMonitor } from './monitors/DeviceMotionMonitor';
import { FlightPhaseMonitor } from './monitors/FlightPhaseMonitor';
import { MotionStatistics } from './monitors/MotionStatistics';
import type { MountModel } from './MountModel';

const LEVELING_DURATION_S = 1.5;
const MAX_PARKED_SPEED_M_PER_S = 1;
const MAX_REST_RATE_DEVIATION_RAD_PER_S = 0.3 * RADIANS_PER_DEGREE;

/** Runs the filter at the step rate: levels it, propagates it and selects its aiding sources. */
export class AttitudeSolver {
  readonly filter = new NavigationFilter();
  readonly motion = new MotionStatistics();
  readonly gpsFeed = new GpsVelocityFeed();
  readonly altitudeAiding = new AltitudeAiding(this.filter);
  readonly flightPhase: FlightPhaseMonitor;
  readonly deviceMotion: DeviceMotionMonitor;
  readonly gpsAiding: GpsVelocityAiding;
  readonly flightDirectionAiding: FlightDirectionAiding;
  /** The filter has no attitude yet, and is averaging the accelerometer for one. */
  isLeveling = true;

  private isMountKnown = false;
  private readonly flightAxes: FlightAxes;
  private readonly initializer: FilterInitializer;
  private readonly propagator = new FilterPropagator(this.filter);
  private readonly levelingAverage = new LevelingAverage();
  private readonly zeroRateAiding = new ZeroRateAiding(this.filter);
  private readonly gravityAiding: GravityAiding;
  private readonly meanAirspeedAiding: MeanAirspeedAiding;

  constructor(private readonly mountModel: MountModel) {
    const { filter, motion } = this;
    const flightAxes = (this.flightAxes = new FlightAxes(filter, mountModel));
    const initializer = (this.initializer = new FilterInitializer(filter, flightAxes));
    this.flightPhase = new FlightPhaseMonitor(filter, flightAxes, motion);
    this.deviceMotion = new DeviceMotionMonitor(filter, flightAxes, motion);
    this.gpsAiding = new GpsVelocityAiding(filter, initializer, this.gpsFeed);
    this.flightDirectionAiding = new FlightDirectionAiding(filter, flightAxes, motion);
    this.gravityAiding = new GravityAiding(filter, initializer);
    this.meanAirspeedAiding = new MeanAirspeedAiding(filter, flightAxes, initializer);
    initializer.resetSensorErrors();
  }

  /** Discards the attitude. The learned sensor errors and mount angles are kept. */
  restartLeveling(): void {
    this.isLeveling = true;
    this.levelingAverage.reset();
    this.deviceMotion.reset();
    this.gpsAiding.reset();
    this.altitudeAiding.reset();
    this.gravityAiding.reset();
    this.flightDirectionAiding.reset();
  }

  /** Discards the attitude and the mount. */
  restartMountDetection(): void {
    this.isMountKnown = false;
    this.restartLeveling();
  }

  processStep(step: InertialStep): void {
    const { flightPhase } = this;
    const groundSpeedMPerS = this.gpsFeed.getGroundSpeedMPerS(step.endTimestampS);
    const wasInFlight = flightPhase.isInFlight;
    this.motion.addStep(step);
    flightPhase.update(step.durationS, groundSpeedMPerS);
    if (this.isLeveling) {
      this.continueLeveling(step, groundSpeedMPerS);
      return;
    }

    this.propagator.propagate(step, this.motion, wasInFlight);
    if (flightPhase.isInFlight && !wasInFlight) this.enterFlight(groundSpeedMPerS);
    if (!flightPhase.isInFlight && wasInFlight) this.leaveFlight();
    this.gpsAiding.update(step, flightPhase.isInFlight);
    this.altitudeAiding.update(step.durationS);
    if (flightPhase.isInFlight) this.aidInFlight(step);
    else this.aidOnGround(step, groundSpeedMPerS);
  }

  private continueLeveling(step: InertialStep, groundSpeedMPerS: number | null): void {
    const { filter, initializer, levelingAverage, mountModel } = this;
    levelingAverage.addStep(step, filter.deviceToNed);
    if (levelingAverage.durationS < LEVELING_DURATION_S) return;

    const { forceMPerS2, rateRadPerS } = levelingAverage.getMeans(filter.deviceToNed);
    if (!this.isMountKnown) {
      mountModel.detectKind(forceMPerS2);
      initializer.resetMountAngles(mountModel.getPitchRad(forceMPerS2));
      this.isMountKnown = true;
    }
    const { isInFlight } = this.flightPhase;
    const speedMPerS = groundSpeedMPerS ?? (isInFlight ? TYPICAL_AIRSPEED_M_PER_S : 0);
    initializer.resetTilt(forceMPerS2, rateRadPerS, speedMPerS);
    initializer.resetVelocityToRest();
    if (isInFlight) initializer.resetAirVelocity(speedMPerS);
    this.isLeveling = false;
  }

  private enterFlight(groundSpeedMPerS: number | null): void {
    const { initializer } = this;
    initializer.resetMountAngles(this.mountModel.getPitchRad(this.motion.slowForceMPerS2));
    if (this.gpsAiding.isActive()) {
      initializer.releaseWind();
    } else {
      this.gpsAiding.reset();
      initializer.resetAirVelocity(groundSpeedMPerS ?? TYPICAL_AIRSPEED_M_PER_S);
    }
  }

  private leaveFlight(): void {
    this.gpsAiding.reset();
    this.deviceMotion.reset();
    this.flightDirectionAiding.reset();
    this.initializer.resetVelocityToRest();
  }

  private aidInFlight(step: InertialStep): void {
    const { deviceMotion } = this;
    this.flightAxes.update();
    deviceMotion.update(step);
    if (deviceMotion.hasSettled()) this.restartMountDetection();
    if (this.isLeveling || deviceMotion.isAbrupt || deviceMotion.isDisplaced) return;
    this.flightDirectionAiding.update(step.durationS);
    this.meanAirspeedAiding.update(step.durationS, this.gpsAiding.isActive());
  }

  private aidOnGround(step: InertialStep, groundSpeedMPerS: number | null): void {
    const { motion } = this;
    const isParked = groundSpeedMPerS !== null && groundSpeedMPerS < MAX_PARKED_SPEED_M_PER_S;
    if (this.gpsAiding.isActive()) this.gravityAiding.reset();
    else this.gravityAiding.update(step, motion.accelerometerRmsG, isParked);
    const isAtRest =
      (groundSpeedMPerS === null ? this.flightPhase.isQuiet() : isParked) &&
      motion.getRateDeviationRadPerS() < MAX_REST_RATE_DEVIATION_RAD_PER_S &&
      vec3.length(this.filter.airVelocityNedMPerS) < MAX_PARKED_SPEED_M_PER_S;
    this.zeroRateAiding.update(step, isAtRest);
  }
}
