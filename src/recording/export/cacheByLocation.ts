import type { GeoPosition } from '../../estimation/samples';

/** About 2 km, over which variation and geoid height change by less than an export shows. */
const CELL_SIZE_DEG = 0.02;

/** Evaluates `computeValue` at the centre of a position's grid cell, and keeps the last result. */
export function cacheByLocation(
  computeValue: (position: GeoPosition) => number,
): (position: GeoPosition) => number {
  let cached = { latitudeDeg: NaN, longitudeDeg: NaN, value: NaN };
  return (position) => {
    const latitudeDeg = Math.round(position.latitudeDeg / CELL_SIZE_DEG) * CELL_SIZE_DEG;
    const longitudeDeg = Math.round(position.longitudeDeg / CELL_SIZE_DEG) * CELL_SIZE_DEG;
    if (latitudeDeg !== cached.latitudeDeg || longitudeDeg !== cached.longitudeDeg) {
      cached = { latitudeDeg, longitudeDeg, value: computeValue({ latitudeDeg, longitudeDeg }) };
    }
    return cached.value;
  };
}
