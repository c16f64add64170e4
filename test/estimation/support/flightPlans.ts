import type { FlightPlan, SensorOutage, SimulatedMount } from '../../../dev/simulator/flightPlan';
import type { SensorErrors } from '../../../dev/simulator/sensorErrors';

export const UPRIGHT_MOUNT: SimulatedMount = { kind: 'upright', screenRotationDeg: 90 };
export const FLAT_MOUNT: SimulatedMount = { kind: 'flat', screenRotationDeg: 90 };
export const AT_REST: FlightPlan['initialState'] = { speedKt: 0, isOnGround: true };
export const NO_GPS: readonly SensorOutage[] = [{ sensor: 'gps' }];
export const STANDARD_RATE_BANK_DEG = 15.4;

/** An uncalibrated phone on a table. */
export const BIASED_SENSORS: Partial<SensorErrors> = {
  jitterFraction: 0.1,
  gyroBiasDegPerS: [0.4, -0.5, 0.3],
  accelerometerBiasG: [0.005, -0.006, 0.004],
  gpsVelocityNoiseMPerS: 0.15,
  gpsAltitudeNoiseM: 1,
  barometerNoiseHpa: 0.03,
};

/** The same phone behind a piston engine. */
export const COCKPIT_SENSORS: Partial<SensorErrors> = {
  ...BIASED_SENSORS,
  gyroNoiseDegPerS: 0.7,
  accelerometerNoiseG: 0.05,
  vibrationAmplitudeG: 0.15,
  vibrationAmplitudeDegPerS: 2,
  magnetometerBiasUt: [2, -2, 1],
};

export const NOISE_FREE_SENSORS: Partial<SensorErrors> = {
  gyroBiasDegPerS: [0, 0, 0],
  gyroNoiseDegPerS: 0,
  accelerometerBiasG: [0, 0, 0],
  accelerometerNoiseG: 0,
  magnetometerNoiseUt: 0,
  barometerNoiseHpa: 0,
  gpsVelocityNoiseMPerS: 0,
  gpsAltitudeNoiseM: 0,
};

export const SENSOR_GRADES = [
  { sensors: 'noise-free', sensorErrors: NOISE_FREE_SENSORS },
  { sensors: 'cockpit', sensorErrors: COCKPIT_SENSORS },
];

/** Straight for 20 s, then a right, a left and no turn. */
export const TURNING_FLIGHT: FlightPlan = {
  sensorErrors: COCKPIT_SENSORS,
  wind: { fromTrueDeg: 250, speedKt: 20 },
  isLooping: true,
  maneuvers: [
    { durationS: 20 },
    { durationS: 20, rollDeg: 30 },
    { durationS: 20, rollDeg: -20, verticalSpeedFpm: 500 },
    { durationS: 20, verticalSpeedFpm: -500 },
  ],
};
