import { z } from 'zod';
import { DEFAULT_RANGE_INDEX, LAST_RANGE_INDEX } from '../map/mapRanges';
import { createPersistedStore, type PersistenceOptions } from './createPersistedStore';

const mapSchema = z.object({
  /** Tells apart the airports that share the `lastAirportCode` setting. */
  lastAirportPosition: z
    .object({ latitudeDeg: z.number(), longitudeDeg: z.number() })
    .nullable()
    .catch(null),
  rangeIndex: z.int().min(0).max(LAST_RANGE_INDEX).catch(DEFAULT_RANGE_INDEX),
});

export function createMapStore(options: PersistenceOptions) {
  return createPersistedStore(
    { storageKey: 'levelwing.map', formatVersion: 1, schema: mapSchema },
    options,
  );
}
