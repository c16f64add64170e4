import type { ReadonlyVec3 } from 'gl-matrix';

/** Imperfections of the simulated sensors. Vectors are in device axes; noise is 1σ per sample. */
export interface SensorErrors {
  /** Of the gyro and the accelerometer. */
  readonly sampleRateHz: number;
  /** Each sample interval varies by up to this fraction, from 0 to below 1. */
  readonly jitterFraction: number;
  readonly gyroBiasDegPerS: ReadonlyVec3;
  readonly gyroBiasDriftDegPerSPerMinute: ReadonlyVec3;
  readonly gyroNoiseDegPerS: number;
  /** Each axis saturates at this rate. */
  readonly gyroRangeDegPerS: number;
  readonly accelerometerBiasG: ReadonlyVec3;
  readonly accelerometerNoiseG: number;
  /** Vibration is a sinusoid on every axis, sampled without an anti-aliasing filter. */
  readonly vibrationFrequencyHz: number;
  readonly vibrationAmplitudeG: number;
  readonly vibrationAmplitudeDegPerS: number;
  readonly magnetometerBiasUt: ReadonlyVec3;
  readonly magnetometerNoiseUt: number;
  readonly barometerNoiseHpa: number;
  readonly gpsLatencyS: number;
  readonly gpsVelocityNoiseMPerS: number;
  readonly gpsAltitudeNoiseM: number;
}

/** A good phone in a firm mount. */
export const TYPICAL_SENSOR_ERRORS: SensorErrors = {
  sampleRateHz: 100,
  jitterFraction: 0,
  gyroBiasDegPerS: [0.05, -0.04, 0.03],
  gyroBiasDriftDegPerSPerMinute: [0, 0, 0],
  gyroNoiseDegPerS: 0.05,
  gyroRangeDegPerS: 2000,
  accelerometerBiasG: [0.001, -0.001, 0.001],
  accelerometerNoiseG: 0.002,
  vibrationFrequencyHz: 40,
  vibrationAmplitudeG: 0,
  vibrationAmplitudeDegPerS: 0,
  magnetometerBiasUt: [0, 0, 0],
  magnetometerNoiseUt: 0.2,
  barometerNoiseHpa: 0.005,
  gpsLatencyS: 0.5,
  gpsVelocityNoiseMPerS: 0.03,
  gpsAltitudeNoiseM: 0.05,
};
