import type { Coordinate } from 'ol/coordinate';
import { fromLonLat } from 'ol/proj';
import type { GeoPosition } from '../../estimation/samples';
import { wrapDegrees180 } from '../../utils/angles';

/**
 * Projects a path that starts near `center`. Longitudes continue beyond ±180°, so that the path
 * crosses the antimeridian instead of spanning the world.
 */
export function projectPath(path: readonly GeoPosition[], center: GeoPosition): Coordinate[] {
  let unwrappedLongitudeDeg = center.longitudeDeg;
  return path.map(({ latitudeDeg, longitudeDeg }) => {
    unwrappedLongitudeDeg += wrapDegrees180(longitudeDeg - unwrappedLongitudeDeg);
    return fromLonLat([unwrappedLongitudeDeg, latitudeDeg]);
  });
}

/** Projects `position` into the copy of the world in which it is nearest to `center`. */
export function projectPosition(position: GeoPosition, center: GeoPosition): Coordinate {
  return projectPath([position], center)[0];
}
