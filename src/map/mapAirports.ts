import { getAirportPosition, type Airport } from '../airports/airport';
import type { AirportTable } from '../airports/AirportTable';
import type { GeoPosition } from '../estimation/samples';
import type { MapAirport } from './mapUpdate';

/** The corners of the pane are at most this many ring radii from its centre. */
const VISIBLE_RADIUS_IN_RANGES = 4;
const MAXIMUM_COUNT_PER_KIND = 200;

/** Each kind leaves the map beyond a range at which it would crowd out the larger ones. */
const KIND_LIMITS = [
  { lastKind: 'large', maximumRangeM: Infinity },
  { lastKind: 'medium', maximumRangeM: 100_000 },
  { lastKind: 'seaplaneBase', maximumRangeM: 40_000 },
] as const;

export function convertToMapAirport(airport: Airport): MapAirport {
  return { ident: airport.ident, kind: airport.kind, position: getAirportPosition(airport) };
}

/** Returns the airports to draw around `center`, the most important first. */
export function findMapAirports(
  table: AirportTable,
  center: GeoPosition,
  rangeM: number,
): MapAirport[] {
  const airports = KIND_LIMITS.filter(({ maximumRangeM }) => rangeM <= maximumRangeM).flatMap(
    ({ lastKind }) =>
      table.findNearest(center, {
        lastKind,
        maximumCount: MAXIMUM_COUNT_PER_KIND,
        maximumDistanceM: rangeM * VISIBLE_RADIUS_IN_RANGES,
      }),
  );
  const airportsById = new Map(airports.map((airport) => [airport.id, airport]));
  return [...airportsById.values()]
    .sort((first, second) => first.id - second.id)
    .map(convertToMapAirport);
}
