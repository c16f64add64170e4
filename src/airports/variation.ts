import { magvar } from 'magvar';
import type { GeoPosition } from '../estimation/samples';
import { METERS_PER_NAUTICAL_MILE } from '../utils/units';
import type { AirportTable } from './AirportTable';

/** The middle of WMM2025's validity, 2025.0 to 2030.0. */
const MODEL_DECIMAL_YEAR = 2027.5;
const MAXIMUM_AIRPORT_DISTANCE_M = 100 * METERS_PER_NAUTICAL_MILE;

/** Returns the east-positive variation of the World Magnetic Model at sea level. */
export function computeModelVariationDeg({ latitudeDeg, longitudeDeg }: GeoPosition): number {
  return magvar(latitudeDeg, longitudeDeg, 0, MODEL_DECIMAL_YEAR);
}

/** Returns the nearest airport's variation, or the model's if none is within 100 NM. */
export function findVariationDeg(position: GeoPosition, table: AirportTable | null): number {
  const query = { maximumCount: 1, maximumDistanceM: MAXIMUM_AIRPORT_DISTANCE_M };
  const nearestAirport = table?.findNearest(position, query)[0];
  return nearestAirport?.magVarDeg ?? computeModelVariationDeg(position);
}
