import { getAirportPosition, type Airport } from '../airports/airport';
import type { AirportTable } from '../airports/AirportTable';
import type { GeoPosition } from '../estimation/samples';
import type { MapAirport } from './mapUpdate';

/** The corners of the pane are at most this many ring radii from its centre. */
const VISIBLE_RADIUS_IN_RANGES = 4;
const MAXIMUM_AIRPORT_COUNT = 200;
/** With more airports than this in view, their labels crowd each other out. */
const CROWDED_AIRPORT_COUNT = 100;

/** Up to `guaranteedRangeM` a kind is always drawn, and beyond it only if it is not crowded. */
const KIND_RANGES = [
  { lastKind: 'large', guaranteedRangeM: Infinity },
  { lastKind: 'medium', guaranteedRangeM: 100_000 },
  { lastKind: 'seaplaneBase', guaranteedRangeM: 20_000 },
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
  const maximumDistanceM = rangeM * VISIBLE_RADIUS_IN_RANGES;
  const airports = KIND_RANGES.flatMap(({ lastKind, guaranteedRangeM }) => {
    const isGuaranteed = rangeM <= guaranteedRangeM;
    const maximumCount = isGuaranteed ? MAXIMUM_AIRPORT_COUNT : CROWDED_AIRPORT_COUNT;
    const nearest = table.findNearest(center, { lastKind, maximumCount, maximumDistanceM });
    return isGuaranteed || nearest.length < maximumCount ? nearest : [];
  });
  const airportsById = new Map(airports.map((airport) => [airport.id, airport]));
  return [...airportsById.values()]
    .sort((first, second) => first.id - second.id)
    .map(convertToMapAirport);
}
