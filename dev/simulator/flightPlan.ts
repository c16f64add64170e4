import type { GeoPosition, ScreenRotationDeg } from '../../src/estimation/samples';
import type { SensorErrors } from './sensorErrors';

/** How the device sits in the aircraft. */
export interface SimulatedMount {
  /** `upright` faces the pilot; `flat` lies face up with its top edge toward the nose. */
  readonly kind: 'upright' | 'flat';
  readonly screenRotationDeg: ScreenRotationDeg;
  /** The pitch, roll and yaw that the untrimmed device shows in a level aircraft. */
  readonly pitchDeg?: number;
  readonly rollDeg?: number;
  readonly yawDeg?: number;
}

/** Targets that the aircraft steers toward. With `durationS` alone it flies straight and level. */
export interface Maneuver {
  readonly durationS: number;
  /** True airspeed, or ground speed on the ground. Without it the speed stays. */
  readonly speedKt?: number;
  /** Limit on the change of speed. Default: 0.1. */
  readonly accelerationG?: number;
  /** In flight the turn is coordinated; on the ground the aircraft only tilts. */
  readonly rollDeg?: number;
  /** Limit on the change of roll. Default: 20. */
  readonly rollRateDegPerS?: number;
  /** Alternative to `rollDeg`. */
  readonly turnRateDegPerS?: number;
  readonly pitchDeg?: number;
  /** Alternative to `pitchDeg`. */
  readonly verticalSpeedFpm?: number;
  /** Replaces the attitude targets, for loops, rolls and rotation in the hand. */
  readonly bodyRatesDegPerS?: { roll?: number; pitch?: number; yaw?: number };
  /** Upward load that adds to the load of the maneuver. */
  readonly gustLoadG?: number;
  /** Takes off (false) or lands (true). Without it the state stays. */
  readonly isOnGround?: boolean;
  /** Moves the device into this mount over `durationS`. */
  readonly mount?: SimulatedMount;
}

export interface InitialState extends GeoPosition {
  readonly altitudeFt: number;
  readonly speedKt: number;
  readonly headingTrueDeg: number;
  readonly rollDeg: number;
  readonly pitchDeg: number;
  readonly isOnGround: boolean;
}

export type SensorName = 'gyro' | 'accelerometer' | 'magnetometer' | 'barometer' | 'gps';

/** A period without samples. It starts at 0 and never ends unless stated. */
export interface SensorOutage {
  readonly sensor: SensorName;
  readonly startS?: number;
  readonly endS?: number;
}

export interface FlightPlan {
  /** Overrides of `DEFAULT_INITIAL_STATE`. */
  readonly initialState?: Partial<InitialState>;
  /** Flown in order. After the last one the aircraft keeps that maneuver's targets. */
  readonly maneuvers?: readonly Maneuver[];
  /** Starts again with the first maneuver after the last. */
  readonly isLooping?: boolean;
  /** Default: `DEFAULT_MOUNT`. */
  readonly mount?: SimulatedMount;
  readonly wind?: { readonly fromTrueDeg: number; readonly speedKt: number };
  /** Default: 1013.25. */
  readonly seaLevelPressureHpa?: number;
  /** In a pressurized cabin, the altitude above which the pressure no longer falls. */
  readonly cabinAltitudeFt?: number;
  /** East-positive. Default: 13, as at Palo Alto. */
  readonly magneticVariationDeg?: number;
  /** Overrides of `TYPICAL_SENSOR_ERRORS`. */
  readonly sensorErrors?: Partial<SensorErrors>;
  readonly outages?: readonly SensorOutage[];
  /** Seed of the sensor noise. Default: 1. */
  readonly seed?: number;
}

/** Level at 3,500 ft and 100 kt, northbound, 5 NM south-west of Palo Alto (KPAO). */
export const DEFAULT_INITIAL_STATE: InitialState = {
  latitudeDeg: 37.4,
  longitudeDeg: -122.19,
  altitudeFt: 3500,
  speedKt: 100,
  headingTrueDeg: 0,
  rollDeg: 0,
  pitchDeg: 0,
  isOnGround: false,
};

export const DEFAULT_MOUNT: SimulatedMount = { kind: 'upright', screenRotationDeg: 90 };
