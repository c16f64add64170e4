/**
 * Natural Earth's TopoJSON is spherical: a path may step from 179° to −179°. In the plane that step
 * would span the world, so longitudes are continued beyond ±180° and geojson-vt wraps them.
 */
import type { Geometry, Position } from 'geojson';
import { wrapDegrees180 } from '../../src/utils/angles';

export function unwrapGeometry(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'LineString':
      return { ...geometry, coordinates: unwrapPath(geometry.coordinates) };
    case 'MultiLineString':
      return { ...geometry, coordinates: geometry.coordinates.map((path) => unwrapPath(path)) };
    case 'Polygon':
      return { ...geometry, coordinates: unwrapPolygon(geometry.coordinates) };
    case 'MultiPolygon':
      return { ...geometry, coordinates: geometry.coordinates.map(unwrapPolygon) };
    default:
      return geometry;
  }
}

function unwrapPath(path: Position[], referenceLongitudeDeg = path[0][0]): Position[] {
  let unwrappedLongitudeDeg = referenceLongitudeDeg;
  return path.map(([longitudeDeg, latitudeDeg]) => {
    unwrappedLongitudeDeg += wrapDegrees180(longitudeDeg - unwrappedLongitudeDeg);
    return [unwrappedLongitudeDeg, latitudeDeg];
  });
}

function unwrapPolygon([outerRing, ...holes]: Position[][]): Position[][] {
  const outerPath = unwrapPath(outerRing);
  const longitudesDeg = outerPath.map(([longitudeDeg]) => longitudeDeg).sort((a, b) => a - b);
  const middleLongitudeDeg = (longitudesDeg[0] + longitudesDeg[longitudesDeg.length - 1]) / 2;
  return [outerPath, ...holes.map((hole) => unwrapPath(hole, middleLongitudeDeg))].map(closeRing);
}

/** A ring around Antarctica ends 360° from its start, and is closed through the South Pole. */
function closeRing(ring: Position[]): Position[] {
  const [start, end] = [ring[0], ring[ring.length - 1]];
  if (Math.abs(end[0] - start[0]) < 180) return ring;
  return [...ring, [end[0], -90], [start[0], -90], start];
}
