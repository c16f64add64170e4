import KDBush from 'kdbush';
import { AIRPORT_KINDS } from '../../src/airports/airport';
import { encodeAirportRow, type AirportRowFields } from '../../src/airports/airportRow';
import type { AirportTableData } from '../../src/airports/AirportTable';
import { encodeBase64 } from '../../src/utils/base64';

/** A shallow tree bounds the search far from any airport, where it visits many nodes. */
const INDEX_NODE_SIZE = 64;

export function buildTableData(airports: readonly AirportRowFields[]): AirportTableData {
  const sortedAirports = [...airports].sort(compareByImportance);
  const index = new KDBush(airports.length, INDEX_NODE_SIZE, Float32Array);
  for (const { lon, lat } of sortedAirports) index.add(lon, lat);
  index.finish();
  return {
    rows: sortedAirports.map(encodeAirportRow),
    spatialIndex: encodeBase64(new Uint8Array(index.data)),
  };
}

function compareByImportance(first: AirportRowFields, second: AirportRowFields): number {
  return (
    AIRPORT_KINDS.indexOf(first.kind) - AIRPORT_KINDS.indexOf(second.kind) ||
    (second.longestRunwayFt ?? 0) - (first.longestRunwayFt ?? 0)
  );
}
