import type { GeoPosition } from '../estimation/samples';

/** Ordered by importance. A row stores the index. */
export const AIRPORT_KINDS = ['large', 'medium', 'small', 'seaplaneBase'] as const;
export type AirportKind = (typeof AIRPORT_KINDS)[number];

export interface Airport {
  /** The row index. It identifies the airport within one table only. */
  readonly id: number;
  /** The code to show: ICAO if there is one, else local, else IATA. It need not be unique. */
  readonly ident: string;
  readonly kind: AirportKind;
  readonly name: string;
  readonly lat: number;
  readonly lon: number;
  readonly elevationFt: number;
  /** East-positive. */
  readonly magVarDeg: number;
  readonly longestRunwayFt: number | null;
}

export function getAirportPosition(airport: Airport): GeoPosition {
  return { latitudeDeg: airport.lat, longitudeDeg: airport.lon };
}
