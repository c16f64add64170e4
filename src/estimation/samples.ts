/**
 * Inputs of the estimation pipeline. Every `timestampS` is in seconds on the sensor clock, whose
 * origin is arbitrary.
 *
 * Device axes: x right, y toward the top edge, z out of the screen, in the natural orientation.
 */

/** A three-axis sample in device axes. */
export interface VectorSample {
  readonly timestampS: number;
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/** Right-handed angular rate in rad/s. */
export type GyroSample = VectorSample;

/** Specific force in g: +1 upward at rest. */
export type AccelerometerSample = VectorSample;

/** Magnetic field in µT. */
export type MagnetometerSample = VectorSample;

export interface BarometerSample {
  readonly timestampS: number;
  readonly pressureHpa: number;
}

export interface GeoPosition {
  readonly latitudeDeg: number;
  readonly longitudeDeg: number;
}

/** A fix as the location service reports it. A value that the receiver lacks is null. */
export interface LocationFix extends GeoPosition {
  readonly altitudeMslM: number | null;
  readonly groundSpeedMPerS: number | null;
  readonly trackTrueDeg: number | null;
  readonly horizontalAccuracyM: number;
}

/** A fix stamped with its arrival time on the sensor clock. */
export interface GpsSample extends LocationFix {
  readonly timestampS: number;
}

/** Display rotation from the natural orientation: 90 has the top edge to the left. */
export type ScreenRotationDeg = 0 | 90 | 180 | 270;
