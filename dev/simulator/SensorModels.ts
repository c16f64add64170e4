import { vec3 } from 'gl-matrix';

import type { BarometerSample, LocationFix, VectorSample } from '../../src/estimation/samples';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE, wrapDegrees360 } from '../../src/utils/angles';
import { clampNumber } from '../../src/utils/numbers';
import {
  METERS_PER_FOOT,
  STANDARD_GRAVITY_M_PER_S2,
  STANDARD_PRESSURE_HPA,
} from '../../src/utils/units';
import type { FlightPlan } from './flightPlan';
import { RandomGenerator } from './RandomGenerator';
import { rotateInversely } from './rotations';
import type { ScriptedMotion } from './ScriptedMotion';
import { TYPICAL_SENSOR_ERRORS, type SensorErrors } from './sensorErrors';

const HORIZONTAL_FIELD_UT = 23;
const VERTICAL_FIELD_UT = 42;
const DEFAULT_VARIATION_DEG = 13;
const HORIZONTAL_ACCURACY_M = 5;
/** Below this speed a receiver reports no track. */
const MINIMUM_TRACK_SPEED_M_PER_S = 0.5;

/** Turns the true motion into what each sensor reads at `motion.timeS`. */
export class SensorModels {
  readonly errors: SensorErrors;
  private readonly random: RandomGenerator;

  constructor(
    private readonly plan: FlightPlan,
    private readonly motion: ScriptedMotion,
  ) {
    this.errors = { ...TYPICAL_SENSOR_ERRORS, ...plan.sensorErrors };
    this.random = new RandomGenerator(plan.seed ?? 1);
  }

  drawSampleIntervalS(): number {
    const jitter = this.errors.jitterFraction * (2 * this.random.drawUniform() - 1);
    return (1 + jitter) / this.errors.sampleRateHz;
  }

  readGyro(): VectorSample {
    const { errors, motion } = this;
    return this.createVectorSample((axis) => {
      const rateDegPerS =
        motion.angularRateDeviceRadPerS[axis] * DEGREES_PER_RADIAN +
        errors.gyroBiasDegPerS[axis] +
        errors.gyroBiasDriftDegPerSPerMinute[axis] * (motion.timeS / 60) +
        errors.vibrationAmplitudeDegPerS * this.getVibration(axis) +
        this.random.drawNormal(errors.gyroNoiseDegPerS);
      const range = errors.gyroRangeDegPerS;
      return clampNumber(rateDegPerS, -range, range) * RADIANS_PER_DEGREE;
    });
  }

  readAccelerometer(): VectorSample {
    const { errors, motion } = this;
    const specificForceNedG = vec3.scaleAndAdd(
      [0, 0, 0],
      [0, 0, -1],
      motion.aircraft.accelerationNedMPerS2,
      1 / STANDARD_GRAVITY_M_PER_S2,
    );
    const specificForceDeviceG = rotateInversely(specificForceNedG, motion.deviceToNed);
    return this.createVectorSample(
      (axis) =>
        specificForceDeviceG[axis] +
        errors.accelerometerBiasG[axis] +
        errors.vibrationAmplitudeG * this.getVibration(axis) +
        this.random.drawNormal(errors.accelerometerNoiseG),
    );
  }

  readMagnetometer(): VectorSample {
    const variationRad =
      (this.plan.magneticVariationDeg ?? DEFAULT_VARIATION_DEG) * RADIANS_PER_DEGREE;
    const fieldNedUt: vec3 = [
      HORIZONTAL_FIELD_UT * Math.cos(variationRad),
      HORIZONTAL_FIELD_UT * Math.sin(variationRad),
      VERTICAL_FIELD_UT,
    ];
    const fieldDeviceUt = rotateInversely(fieldNedUt, this.motion.deviceToNed);
    return this.createVectorSample(
      (axis) =>
        fieldDeviceUt[axis] +
        this.errors.magnetometerBiasUt[axis] +
        this.random.drawNormal(this.errors.magnetometerNoiseUt),
    );
  }

  readBarometer(): BarometerSample {
    const { cabinAltitudeFt = Infinity, seaLevelPressureHpa = STANDARD_PRESSURE_HPA } = this.plan;
    const altitudeM = Math.min(
      this.motion.aircraft.altitudeMslM,
      cabinAltitudeFt * METERS_PER_FOOT,
    );
    // The troposphere of the International Standard Atmosphere.
    const pressureHpa = seaLevelPressureHpa * (1 - altitudeM / 44_330) ** (1 / 0.1903);
    return {
      timestampS: this.motion.timeS,
      pressureHpa: pressureHpa + this.random.drawNormal(this.errors.barometerNoiseHpa),
    };
  }

  readGps(): LocationFix {
    const { errors, random } = this;
    const { latitudeDeg, longitudeDeg, altitudeMslM, velocityNedMPerS } = this.motion.aircraft;
    const northMPerS = velocityNedMPerS[0] + random.drawNormal(errors.gpsVelocityNoiseMPerS);
    const eastMPerS = velocityNedMPerS[1] + random.drawNormal(errors.gpsVelocityNoiseMPerS);
    const groundSpeedMPerS = Math.hypot(northMPerS, eastMPerS);
    const trackTrueDeg = wrapDegrees360(Math.atan2(eastMPerS, northMPerS) * DEGREES_PER_RADIAN);
    return {
      latitudeDeg,
      longitudeDeg,
      altitudeMslM: altitudeMslM + random.drawNormal(errors.gpsAltitudeNoiseM),
      groundSpeedMPerS,
      trackTrueDeg: groundSpeedMPerS < MINIMUM_TRACK_SPEED_M_PER_S ? null : trackTrueDeg,
      horizontalAccuracyM: HORIZONTAL_ACCURACY_M,
    };
  }

  /** Returns a unit sinusoid whose phase differs between the axes. */
  private getVibration(axis: number): number {
    return Math.sin(2 * Math.PI * this.errors.vibrationFrequencyHz * this.motion.timeS + axis);
  }

  private createVectorSample(readAxis: (axis: number) => number): VectorSample {
    return { timestampS: this.motion.timeS, x: readAxis(0), y: readAxis(1), z: readAxis(2) };
  }
}
