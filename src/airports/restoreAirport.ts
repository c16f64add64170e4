import type { GeoPosition } from '../estimation/samples';
import { getAirportPosition, type Airport } from './airport';
import type { AirportTable } from './AirportTable';
import { computeDistanceM } from './geodesy';

/** A newer table may correct an airport's position by this much. */
const MAXIMUM_POSITION_CHANGE_M = 10_000;

/**
 * Returns the airport that was stored as `code` at `storedPosition`. If it has left the table, the
 * result is null and not another airport with the same code.
 */
export function restoreAirport(
  table: AirportTable,
  code: string,
  storedPosition: GeoPosition | null,
): Airport | null {
  const airport = table.find(code, storedPosition);
  if (airport === null || storedPosition === null) return airport;
  const positionChangeM = computeDistanceM(storedPosition, getAirportPosition(airport));
  return positionChangeM <= MAXIMUM_POSITION_CHANGE_M ? airport : null;
}
