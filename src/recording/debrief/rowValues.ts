import type { AltitudeSource } from '../../estimation/flightState';
import type { GeoPosition } from '../../estimation/samples';
import { M_PER_S_PER_KNOT } from '../../utils/units';
import type { SampleRow } from '../format/sampleRow';

/** A longer interval between two rows is a gap in the recording. */
export const MAXIMUM_ROW_INTERVAL_MS = 1000;

export type PositionedRow = SampleRow & { readonly lat: number; readonly lon: number };

/** `values` follows `SAMPLE_COLUMNS`. A literal is several times faster to fill than computed keys. */
export function createRow(values: readonly (number | null)[]): SampleRow {
  return {
    t: values[0] ?? 0,
    lat: values[1],
    lon: values[2],
    gpsAltM: values[3],
    baroAltM: values[4],
    gsKt: values[5],
    trackDeg: values[6],
    pitchDeg: values[7],
    rollDeg: values[8],
    headingDeg: values[9],
    vsFpm: values[10],
    iasEstKt: values[11],
    slipG: values[12],
    gLoad: values[13],
  };
}

export function hasPosition(row: SampleRow): row is PositionedRow {
  return row.lat !== null && row.lon !== null;
}

export function getPosition({ lat, lon }: PositionedRow): GeoPosition {
  return { latitudeDeg: lat, longitudeDeg: lon };
}

/** The value that the speed tape showed. */
export function getSpeedMPerS({ iasEstKt, gsKt }: SampleRow): number | null {
  const speedKt = iasEstKt ?? gsKt;
  return speedKt === null ? null : speedKt * M_PER_S_PER_KNOT;
}

export function getAltitudeM(row: SampleRow, source: AltitudeSource): number | null {
  return source === 'baro' ? row.baroAltM : row.gpsAltM;
}
