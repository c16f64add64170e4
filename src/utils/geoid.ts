import type { GeoPosition } from '../estimation/samples';
import { wrapDegrees360 } from './angles';
import geoidGrid from './generated/geoidGrid.json';
import { interpolateLinearly } from './numbers';

/**
 * Returns the height of mean sea level above the WGS84 ellipsoid, interpolated in a 1° EGM96 grid.
 * Only the two rows in use are decoded, so the grid costs nothing at launch.
 */
export function getGeoidHeightM({ latitudeDeg, longitudeDeg }: GeoPosition): number {
  const rowPosition = latitudeDeg + 90;
  const southRowIndex = Math.min(Math.floor(rowPosition), geoidGrid.rows.length - 2);
  return interpolateLinearly(
    getRowHeightM(southRowIndex, longitudeDeg),
    getRowHeightM(southRowIndex + 1, longitudeDeg),
    rowPosition - southRowIndex,
  );
}

function getRowHeightM(rowIndex: number, longitudeDeg: number): number {
  const rowBytes = atob(geoidGrid.rows[rowIndex]);
  const columnPosition = wrapDegrees360(longitudeDeg);
  const westColumnIndex = Math.floor(columnPosition);
  const encodedHeight = interpolateLinearly(
    rowBytes.charCodeAt(westColumnIndex),
    rowBytes.charCodeAt((westColumnIndex + 1) % rowBytes.length),
    columnPosition - westColumnIndex,
  );
  return encodedHeight - geoidGrid.offsetM;
}
