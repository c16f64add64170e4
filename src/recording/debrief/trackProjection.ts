import { computeDistanceM } from '../../airports/geodesy';
import type { GeoPosition } from '../../estimation/samples';
import { RADIANS_PER_DEGREE, wrapDegrees180 } from '../../utils/angles';
import type { GroundTrack } from './GroundTrackBuilder';

const METERS_PER_DEGREE = computeDistanceM(
  { latitudeDeg: 0, longitudeDeg: 0 },
  { latitudeDeg: 1, longitudeDeg: 0 },
);
/** A parked aircraft is shown on its airfield, and not as magnified GPS noise. */
const MINIMUM_EXTENT_M = 1500;

/** An equirectangular projection, north up, with its origin at the box's top left corner. */
export interface TrackProjection {
  readonly center: GeoPosition;
  /** The track's first and last position. */
  readonly endpoints: readonly GeoPosition[];
  readonly metersPerPoint: number;
  readonly centerX: number;
  readonly centerY: number;
}

/** Fits a track with at least one position into a box, leaving `margin` at each edge. */
export function fitTrackProjection(
  track: GroundTrack,
  { width, height }: { width: number; height: number },
  margin: number,
): TrackProjection {
  const positions = track.segments.flat();
  const [origin] = positions;
  let [south, north, west, east] = [origin.latitudeDeg, origin.latitudeDeg, 0, 0];
  for (const { latitudeDeg, longitudeDeg } of positions) {
    // Relative to the origin, so that a track can cross the antimeridian.
    const offsetDeg = wrapDegrees180(longitudeDeg - origin.longitudeDeg);
    south = Math.min(south, latitudeDeg);
    north = Math.max(north, latitudeDeg);
    west = Math.min(west, offsetDeg);
    east = Math.max(east, offsetDeg);
  }
  const center = {
    latitudeDeg: (south + north) / 2,
    longitudeDeg: wrapDegrees180(origin.longitudeDeg + (west + east) / 2),
  };
  const extentXM = (east - west) * getMetersPerLongitudeDeg(center);
  const extentYM = (north - south) * METERS_PER_DEGREE;
  const metersPerPoint = Math.max(
    Math.max(extentXM, MINIMUM_EXTENT_M) / Math.max(width - 2 * margin, 1),
    Math.max(extentYM, MINIMUM_EXTENT_M) / Math.max(height - 2 * margin, 1),
  );
  const endpoints = [origin, positions[positions.length - 1]];
  return { center, endpoints, metersPerPoint, centerX: width / 2, centerY: height / 2 };
}

export function projectPosition(projection: TrackProjection, position: GeoPosition) {
  const { center, metersPerPoint, centerX, centerY } = projection;
  const eastDeg = wrapDegrees180(position.longitudeDeg - center.longitudeDeg);
  const northDeg = position.latitudeDeg - center.latitudeDeg;
  return {
    x: centerX + (eastDeg * getMetersPerLongitudeDeg(center)) / metersPerPoint,
    y: centerY - (northDeg * METERS_PER_DEGREE) / metersPerPoint,
  };
}

/** Returns one SVG path through `lines`. */
export function buildTrackPath(
  projection: TrackProjection,
  lines: readonly (readonly GeoPosition[])[],
): string {
  const formatPoint = (position: GeoPosition) => {
    const { x, y } = projectPosition(projection, position);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
export function roundDownScaleLength(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  const factor = [5, 2].find((candidate) => candidate * power <= limit) ?? 1;
  return Number((factor * power).toPrecision(1));
}

function getMetersPerLongitudeDeg({ latitudeDeg }: GeoPosition): number {
  return METERS_PER_DEGREE * Math.cos(latitudeDeg * RADIANS_PER_DEGREE);
}
