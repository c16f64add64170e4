/**
 * The bundled form of an airport: one string, decoded only when the airport is used. An example:
 * `KPAO PAO|1|Palo Alto|37.4611|-122.115|4|12.7|2441`.
 */
import { AIRPORT_KINDS, type Airport } from './airport';

const FIELD_SEPARATOR = '|';
const CODE_SEPARATOR = ' ';

export interface AirportRowFields extends Omit<Airport, 'id' | 'ident'> {
  /** Every code that finds the airport. The first is its `ident`. */
  readonly codes: readonly string[];
}

export function encodeAirportRow(fields: AirportRowFields): string {
  return [
    fields.codes.join(CODE_SEPARATOR),
    AIRPORT_KINDS.indexOf(fields.kind),
    fields.name.replaceAll(FIELD_SEPARATOR, '/'),
    fields.lat,
    fields.lon,
    fields.elevationFt,
    fields.magVarDeg,
    fields.longestRunwayFt ?? '',
  ].join(FIELD_SEPARATOR);
}

export function decodeAirportRow(row: string, id: number): Airport {
  const [codes, kindIndex, name, lat, lon, elevationFt, magVarDeg, longestRunwayFt] =
    row.split(FIELD_SEPARATOR);
  return {
    id,
    ident: codes.split(CODE_SEPARATOR)[0],
    kind: AIRPORT_KINDS[Number(kindIndex)],
    name,
    lat: Number(lat),
    lon: Number(lon),
    elevationFt: Number(elevationFt),
    magVarDeg: Number(magVarDeg),
    longestRunwayFt: longestRunwayFt === '' ? null : Number(longestRunwayFt),
  };
}

/** Decodes only the fields that the table indexes. */
export function decodeAirportRowKeys(row: string): { codes: string[]; kindIndex: number } {
  const codesLength = row.indexOf(FIELD_SEPARATOR);
  return {
    codes: row.slice(0, codesLength).split(CODE_SEPARATOR),
    kindIndex: Number(row[codesLength + 1]),
  };
}
