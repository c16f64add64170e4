import type { FlightState } from '../../estimation/flightState';
import { M_PER_S_PER_FPM, M_PER_S_PER_KNOT } from '../../utils/units';

export const SAMPLE_INTERVAL_MS = 100;

/** The columns of the data file, in order, with the number of decimals that each is written with. */
const DECIMAL_COUNTS = {
  t: 0,
  lat: 6,
  lon: 6,
  gpsAltM: 1,
  baroAltM: 1,
  gsKt: 1,
  trackDeg: 1,
  pitchDeg: 1,
  rollDeg: 1,
  headingDeg: 1,
  vsFpm: 0,
  iasEstKt: 1,
  slipG: 3,
  gLoad: 2,
} as const;

export type SampleColumn = keyof typeof DECIMAL_COUNTS;

export const SAMPLE_COLUMNS = Object.keys(DECIMAL_COUNTS) as readonly SampleColumn[];

/**
 * One row of the data file. `t` is milliseconds since the start, and an unknown value is null.
 * `trackDeg` is true. `headingDeg`, `vsFpm` and `iasEstKt` are the values that the panel showed.
 */
export type SampleRow = { readonly t: number } & {
  readonly [Column in Exclude<SampleColumn, 't'>]: number | null;
};

export const HEADER_LINE = `${SAMPLE_COLUMNS.join(',')}\n`;

export function createSampleRow(elapsedMs: number, state: FlightState): SampleRow {
  const { attitude, gps, speed, altitude, heading, load } = state;
  return {
    t: elapsedMs,
    lat: gps.position?.latitudeDeg ?? null,
    lon: gps.position?.longitudeDeg ?? null,
    gpsAltM: altitude.gpsAltitudeMslM,
    baroAltM: altitude.baroAltitudeM,
    gsKt: convertSpeed(gps.groundSpeedMPerS, M_PER_S_PER_KNOT),
    trackDeg: gps.trackTrueDeg,
    pitchDeg: attitude.pitchDeg,
    rollDeg: attitude.rollDeg,
    headingDeg: heading.headingDeg,
    vsFpm: convertSpeed(altitude.verticalSpeedMPerS, M_PER_S_PER_FPM),
    iasEstKt: speed.kind === 'air' ? convertSpeed(speed.speedMPerS, M_PER_S_PER_KNOT) : null,
    slipG: load.slipG,
    gLoad: load.gLoad,
  };
}

export function formatSampleLine(row: SampleRow): string {
  const fields = SAMPLE_COLUMNS.map((column) => {
    const field = formatField(row[column], DECIMAL_COUNTS[column]);
    const isDirection = column === 'trackDeg' || column === 'headingDeg';
    return isDirection && field === '360.0' ? '0.0' : field;
  });
  return `${fields.join(',')}\n`;
}

export function formatField(value: number | null, decimalCount: number): string {
  if (value === null || !Number.isFinite(value)) return '';
  const scale = 10 ** decimalCount;
  // Rounded first, because `toFixed` alone writes a small negative value as "-0.0".
  return (Math.round(value * scale) / scale).toFixed(decimalCount);
}

function convertSpeed(speedMPerS: number | null, mPerSPerUnit: number): number | null {
  return speedMPerS === null ? null : speedMPerS / mPerSPerUnit;
}
