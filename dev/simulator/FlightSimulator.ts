import type { GeoPosition, GpsSample, LocationFix } from '../../src/estimation/samples';
import type { SensorListener } from '../../src/services/deviceServices';
import { DEGREES_PER_RADIAN, wrapDegrees360 } from '../../src/utils/angles';
import type { FlightPlan, Maneuver, SensorName, SimulatedMount } from './flightPlan';
import { getEulerAngles } from './rotations';
import { ScriptedMotion, TIME_TOLERANCE_S } from './ScriptedMotion';
import { SensorModels } from './SensorModels';

const MAGNETOMETER_INTERVAL_S = 0.1;
const BAROMETER_INTERVAL_S = 1;
const GPS_INTERVAL_S = 1;

export interface SimulatorListener extends Partial<SensorListener> {
  onGpsSample?(sample: GpsSample): void;
}

/** The true state of the aircraft at the latest sample. */
export interface FlightTruth extends GeoPosition {
  readonly timeS: number;
  readonly rollDeg: number;
  readonly pitchDeg: number;
  readonly headingTrueDeg: number;
  readonly altitudeMslM: number;
  readonly groundSpeedMPerS: number;
  readonly verticalSpeedMPerS: number;
  readonly mount: SimulatedMount;
}

/** Flies a `FlightPlan` and emits raw sensor samples. The same plan gives the same samples. */
export class FlightSimulator {
  private readonly motion: ScriptedMotion;
  private readonly sensors: SensorModels;
  private readonly delayedFixes: { arrivalS: number; fix: LocationFix }[] = [];
  private readonly disabledSensors = new Set<SensorName>();
  private nextInertialS: number;
  private nextMagnetometerS = 0;
  private nextBarometerS = 0;
  private nextGpsS = 0;

  constructor(
    private readonly plan: FlightPlan,
    private readonly listener: SimulatorListener,
  ) {
    this.motion = new ScriptedMotion(plan);
    this.sensors = new SensorModels(plan, this.motion);
    this.nextInertialS = this.sensors.drawSampleIntervalS();
  }

  /** Emits every sample up to `timeS`, in seconds from the start of the flight. */
  advanceTo(timeS: number): void {
    while (this.nextInertialS <= timeS + TIME_TOLERANCE_S) {
      this.motion.advanceTo(this.nextInertialS);
      this.nextInertialS += this.sensors.drawSampleIntervalS();
      this.emitInertialSamples();
      this.emitMagnetometerSample();
      this.emitBarometerSample();
      this.emitGpsSample();
    }
  }

  /** Abandons the rest of the plan and flies `maneuvers` from now on. */
  replaceManeuvers(maneuvers: readonly Maneuver[]): void {
    this.motion.replaceManeuvers(maneuvers);
  }

  /** Starts or ends an outage, in addition to those of the plan. */
  setSensorEnabled(sensor: SensorName, isEnabled: boolean): void {
    if (isEnabled) this.disabledSensors.delete(sensor);
    else this.disabledSensors.add(sensor);
  }

  getTruth(): FlightTruth {
    const { aircraft, timeS, mount } = this.motion;
    const { rollRad, pitchRad, yawRad } = getEulerAngles(aircraft.aircraftToNed);
    const velocity = aircraft.velocityNedMPerS;
    return {
      timeS,
      rollDeg: rollRad * DEGREES_PER_RADIAN,
      pitchDeg: pitchRad * DEGREES_PER_RADIAN,
      headingTrueDeg: wrapDegrees360(yawRad * DEGREES_PER_RADIAN),
      latitudeDeg: aircraft.latitudeDeg,
      longitudeDeg: aircraft.longitudeDeg,
      altitudeMslM: aircraft.altitudeMslM,
      groundSpeedMPerS: Math.hypot(velocity[0], velocity[1]),
      verticalSpeedMPerS: -velocity[2],
      mount,
    };
  }

  private emitInertialSamples(): void {
    if (this.isWorking('accelerometer')) {
      this.listener.onAccelerometerSample?.(this.sensors.readAccelerometer());
    }
    if (this.isWorking('gyro')) this.listener.onGyroSample?.(this.sensors.readGyro());
  }

  private emitMagnetometerSample(): void {
    if (!this.isDue(this.nextMagnetometerS)) return;
    this.nextMagnetometerS += MAGNETOMETER_INTERVAL_S;
    if (this.isWorking('magnetometer')) {
      this.listener.onMagnetometerSample?.(this.sensors.readMagnetometer());
    }
  }

  private emitBarometerSample(): void {
    if (!this.isDue(this.nextBarometerS)) return;
    this.nextBarometerS += BAROMETER_INTERVAL_S;
    if (this.isWorking('barometer')) {
      this.listener.onBarometerSample?.(this.sensors.readBarometer());
    }
  }

  private emitGpsSample(): void {
    const { timeS } = this.motion;
    if (this.isDue(this.nextGpsS)) {
      this.nextGpsS += GPS_INTERVAL_S;
      const arrivalS = timeS + this.sensors.errors.gpsLatencyS;
      this.delayedFixes.push({ arrivalS, fix: this.sensors.readGps() });
    }
    const oldest = this.delayedFixes[0];
    if (!oldest || !this.isDue(oldest.arrivalS)) return;
    this.delayedFixes.shift();
    if (this.isWorking('gps')) this.listener.onGpsSample?.({ ...oldest.fix, timestampS: timeS });
  }

  private isDue(timeS: number): boolean {
    return this.motion.timeS >= timeS - TIME_TOLERANCE_S;
  }

  private isWorking(sensor: SensorName): boolean {
    const isInOutage = this.plan.outages?.some(
      ({ sensor: silentSensor, startS = 0, endS = Infinity }) =>
        silentSensor === sensor && this.isDue(startS) && !this.isDue(endS),
    );
    return !isInOutage && !this.disabledSensors.has(sensor);
  }
}
