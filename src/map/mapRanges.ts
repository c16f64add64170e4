import type { UnitSet } from '../utils/units';

/** The radius of the range ring at each zoom step, in the unit of the key. */
export const MAP_RANGES: Readonly<Record<UnitSet['distance']['id'], readonly number[]>> = {
  nm: [2, 5, 10, 20, 50, 100, 200],
  km: [5, 10, 20, 50, 100, 200, 400],
};

export const LAST_RANGE_INDEX = MAP_RANGES.nm.length - 1;
export const DEFAULT_RANGE_INDEX = 2;
