import type { FlightState, HeadingReference } from '../estimation/flightState';
import type { GeoPosition } from '../estimation/samples';
import { wrapDegrees180, wrapDegrees360 } from '../utils/angles';
import { getAirportPosition, type Airport } from './airport';
import { computeBearingTrueDeg, computeDistanceM } from './geodesy';

/** The aircraft at a GPS fix. */
export interface Ownship {
  readonly position: GeoPosition;
  readonly headingTrueDeg: number | null;
  readonly magneticVariationDeg: number;
}

export interface Guidance {
  /** In the requested reference, in [0, 360). */
  readonly bearingDeg: number;
  /** The turn to the airport, right-positive. Null without a heading. */
  readonly relativeBearingDeg: number | null;
  readonly distanceM: number;
}

export function computeGuidance(
  { position, headingTrueDeg, magneticVariationDeg }: Ownship,
  airport: Airport,
  reference: HeadingReference,
): Guidance {
  const airportPosition = getAirportPosition(airport);
  const bearingTrueDeg = computeBearingTrueDeg(position, airportPosition);
  return {
    bearingDeg: wrapDegrees360(bearingTrueDeg - (reference === 'true' ? 0 : magneticVariationDeg)),
    relativeBearingDeg:
      headingTrueDeg === null ? null : wrapDegrees180(bearingTrueDeg - headingTrueDeg),
    distanceM: computeDistanceM(position, airportPosition),
  };
}

/** Returns the direction from the pilot's heading source, referred to true north. */
export function getHeadingTrueDeg({ gps, heading }: FlightState): number | null {
  if (heading.source === 'gps') return gps.trackTrueDeg;
  if (heading.headingDeg === null || heading.reference === 'true') return heading.headingDeg;
  if (heading.magneticVariationDeg === null) return null;
  return wrapDegrees360(heading.headingDeg + heading.magneticVariationDeg);
}
