import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

/** What the instruments draw, in SI units and degrees. An unknown value is null. */
export interface InstrumentReadings {
  /** Null removes the horizon. */
  readonly rollDeg: number | null;
  /** Null removes the horizon. */
  readonly pitchDeg: number | null;
  readonly speedMPerS: number | null;
  readonly accelerationMPerS2: number | null;
  readonly altitudeMslM: number | null;
  readonly verticalSpeedMPerS: number | null;
  readonly headingDeg: number | null;
  readonly turnRateDegPerS: number | null;
  readonly slipG: number | null;
  readonly gLoad: number | null;
}

/** Any shared value that holds readings. Setting it moves the instruments without a render. */
export type ReadingsSource = DerivedValue<InstrumentReadings>;

export type Reading = DerivedValue<number | null>;

export const UNKNOWN_READINGS: InstrumentReadings = {
  rollDeg: null,
  pitchDeg: null,
  speedMPerS: null,
  accelerationMPerS2: null,
  altitudeMslM: null,
  verticalSpeedMPerS: null,
  headingDeg: null,
  turnRateDegPerS: null,
  slipG: null,
  gLoad: null,
};

/** Movement below this distance, in points, is invisible. */
export const POSITION_RESOLUTION = 0.2;

export function roundToStep(value: number, step: number): number {
  'worklet';
  // Adding 0 turns -0 into 0.
  return Math.round(value / step) * step + 0;
}

export function hasAttitude({ rollDeg, pitchDeg }: InstrumentReadings): boolean {
  'worklet';
  return rollDeg !== null && pitchDeg !== null;
}

/**
 * Returns one reading multiplied by `factor` and rounded to `resolution`. The styles that depend
 * on it are recomputed only when the rounded value changes.
 */
export function useReading(
  readings: ReadingsSource,
  name: keyof InstrumentReadings,
  resolution: number,
  factor = 1,
): Reading {
  return useDerivedValue(() => {
    const value = readings.get()[name];
    return value === null ? null : roundToStep(value * factor, resolution);
  });
}
