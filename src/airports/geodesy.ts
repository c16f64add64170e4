import type { GeoPosition } from '../estimation/samples';
import {
  DEGREES_PER_RADIAN,
  RADIANS_PER_DEGREE,
  wrapDegrees180,
  wrapDegrees360,
} from '../utils/angles';
import { clampNumber } from '../utils/numbers';
import { METERS_PER_NAUTICAL_MILE } from '../utils/units';

const EARTH_RADIUS_M = 3440.065 * METERS_PER_NAUTICAL_MILE;

/** Returns the great-circle distance by the haversine formula. */
export function computeDistanceM(from: GeoPosition, to: GeoPosition): number {
  const fromLatitudeRad = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitudeRad = to.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDifferenceRad = (to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitudeRad - fromLatitudeRad) / 2) ** 2 +
    Math.cos(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.sin(longitudeDifferenceRad / 2) ** 2;
  // Rounding can put the haversine of antipodes above 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial true bearing of the great circle, in [0, 360). */
export function computeBearingTrueDeg(from: GeoPosition, to: GeoPosition): number {
  const fromLatitudeRad = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitudeRad = to.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDifferenceRad = (to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDifferenceRad) * Math.cos(toLatitudeRad);
  const north =
    Math.cos(fromLatitudeRad) * Math.sin(toLatitudeRad) -
    Math.sin(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.cos(longitudeDifferenceRad);
  return wrapDegrees360(Math.atan2(east, north) * DEGREES_PER_RADIAN);
}

/** Returns the position `distanceM` along the great circle that leaves `from` on the bearing. */
export function computeDestination(
  from: GeoPosition,
  bearingTrueDeg: number,
  distanceM: number,
): GeoPosition {
  const latitudeRad = from.latitudeDeg * RADIANS_PER_DEGREE;
  const bearingRad = bearingTrueDeg * RADIANS_PER_DEGREE;
  const arcRad = distanceM / EARTH_RADIUS_M;
  const destinationSine =
    Math.sin(latitudeRad) * Math.cos(arcRad) +
    Math.cos(latitudeRad) * Math.sin(arcRad) * Math.cos(bearingRad);
  const longitudeDifferenceRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * Math.cos(latitudeRad),
    Math.cos(arcRad) - Math.sin(latitudeRad) * destinationSine,
  );
  return {
    latitudeDeg: Math.asin(clampNumber(destinationSine, -1, 1)) * DEGREES_PER_RADIAN,
    longitudeDeg: wrapDegrees180(from.longitudeDeg + longitudeDifferenceRad * DEGREES_PER_RADIAN),
  };
}
