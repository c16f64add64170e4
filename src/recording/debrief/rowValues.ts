import type { AltitudeSource } from '../../estimation/flightState';
import type { GeoPosition } from '../../estimation/samples';
import { M_PER_S_PER_KNOT } from '../../utils/units';
import type { SampleRow } from '../format/sampleRow';

/** A longer interval between two rows is a gap in the recording. */
export const MAXIMUM_ROW_INTERVAL_MS = 1000;

export type PositionedRow = SampleRow & { readonly lat: number; readonly lon: number };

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
