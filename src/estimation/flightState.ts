import type { AttitudeState, AttitudeTrims } from './attitude/types';
import type { GeoPosition } from './samples';

export type AltitudeSource = 'gps' | 'baro';
export type HeadingSource = 'gps' | 'magnetometer';
export type HeadingReference = 'magnetic' | 'true';

/** `waiting` lasts until the first sample, or until the source's timeout makes it `unavailable`. */
export type SourceStatus = 'waiting' | 'ready' | 'unavailable';

/** The pilot's settings that affect a `FlightState`. */
export interface PipelineSettings {
  readonly trims: AttitudeTrims;
  readonly altitudeSource: AltitudeSource;
  readonly qnhHpa: number;
  /** In `headingReference`. */
  readonly windFromDeg: number;
  readonly windSpeedMPerS: number;
  readonly headingSource: HeadingSource;
  readonly headingReference: HeadingReference;
  readonly magneticOffsetDeg: number;
}

/** All values are null unless `status` is `ready`. */
export interface GpsState {
  readonly status: SourceStatus;
  readonly position: GeoPosition | null;
  readonly horizontalAccuracyM: number | null;
  readonly groundSpeedMPerS: number | null;
  /** Null below 5 kt. */
  readonly trackTrueDeg: number | null;
}

export interface SpeedState {
  /** `ground` below 30 kt of ground speed. */
  readonly kind: 'air' | 'ground';
  /** The value on the speed tape: estimated true airspeed or ground speed, by `kind`. */
  readonly speedMPerS: number | null;
  readonly accelerationMPerS2: number | null;
}

export interface AltitudeState {
  /** The source in use: `gps` when the barometer is unavailable, whatever the setting. */
  readonly source: AltitudeSource;
  readonly altitudeMslM: number | null;
  readonly verticalSpeedMPerS: number | null;
  readonly gpsAltitudeMslM: number | null;
  readonly baroAltitudeM: number | null;
  readonly barometerStatus: SourceStatus;
  /** The barometer is in use and differs from GPS by more than 1,000 ft. */
  readonly hasSourceDisagreement: boolean;
}

export interface HeadingState {
  /** The source in use: `gps` when the magnetometer is unavailable, whatever the setting. */
  readonly source: HeadingSource;
  readonly reference: HeadingReference;
  /** The value on the heading tape, in [0, 360). */
  readonly headingDeg: number | null;
  /** East-positive, at the last known position. */
  readonly magneticVariationDeg: number | null;
  readonly magnetometerStatus: SourceStatus;
  /** The magnetometer is in use and its field strength is not the Earth's. */
  readonly isFieldImplausible: boolean;
}

export interface LoadState {
  /** Low-passed normal load factor: 1 in level flight. */
  readonly gLoad: number | null;
  /** Displacement of the slip ball in g, within ±0.2; right is positive. */
  readonly slipG: number | null;
}

/** An immutable snapshot in SI units and degrees. An unknown value is null. */
export interface FlightState {
  /** Seconds on the sensor clock. */
  readonly timestampS: number;
  readonly attitude: AttitudeState;
  readonly gps: GpsState;
  readonly speed: SpeedState;
  readonly altitude: AltitudeState;
  readonly heading: HeadingState;
  readonly load: LoadState;
}
