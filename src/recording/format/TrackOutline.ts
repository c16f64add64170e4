import { RADIANS_PER_DEGREE, wrapDegrees180 } from '../../utils/angles';
import { clampNumber } from '../../utils/numbers';

export const OUTLINE_BOX_SIZE = 100;
const MAXIMUM_KEPT_POINT_COUNT = 512;
const MAXIMUM_OUTLINE_POINT_COUNT = 96;
/** In units of the box. */
const OUTLINE_TOLERANCE = 0.4;
/** About 55 m. A smaller track is the GPS noise of a parked aircraft. */
const MINIMUM_EXTENT_DEG = 0.0005;

type Point = readonly [x: number, y: number];

/** Reduces any number of positions to a thumbnail, in constant memory. */
export class TrackOutline {
  /** Longitude and latitude, with the longitude continuous across the antimeridian. */
  private points: Point[] = [];
  private latestPoint: Point | null = null;
  private positionCount = 0;
  private stride = 1;

  addPosition(latitudeDeg: number, longitudeDeg: number): void {
    const previousLongitudeDeg = this.latestPoint?.[0] ?? longitudeDeg;
    const stepDeg = wrapDegrees180(longitudeDeg - previousLongitudeDeg);
    this.latestPoint = [previousLongitudeDeg + stepDeg, latitudeDeg];
    if (this.positionCount++ % this.stride !== 0) return;

    this.points.push(this.latestPoint);
    if (this.points.length < MAXIMUM_KEPT_POINT_COUNT) return;
    this.points = this.points.filter((_, index) => index % 2 === 0);
    this.stride *= 2;
  }

  /** Returns the value of `Recording.trackOutline`. */
  formatPoints(): string {
    if (this.latestPoint === null) return '';
    const outline = simplifyLine(fitToBox([...this.points, this.latestPoint]));
    return outline.map(([x, y]) => `${Math.round(x)},${Math.round(y)}`).join(' ');
  }
}

function fitToBox(points: readonly Point[]): Point[] {
  const longitudeScale = Math.cos(points[0][1] * RADIANS_PER_DEGREE);
  const xValues = points.map(([longitudeDeg]) => longitudeDeg * longitudeScale);
  const yValues = points.map(([, latitudeDeg]) => -latitudeDeg);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const extentDeg = Math.max(right - left, bottom - top);
  if (extentDeg < MINIMUM_EXTENT_DEG) return [];
  return xValues.map((x, index) => [
    (0.5 + (x - (left + right) / 2) / extentDeg) * OUTLINE_BOX_SIZE,
    (0.5 + (yValues[index] - (top + bottom) / 2) / extentDeg) * OUTLINE_BOX_SIZE,
  ]);
}

/** The Douglas-Peucker algorithm, worst chord first, so that the point count can be limited. */
function simplifyLine(points: Point[]): Point[] {
  if (points.length === 0) return [];
  const chords = [measureChord(points, 0, points.length - 1)];
  while (chords.length + 1 < MAXIMUM_OUTLINE_POINT_COUNT) {
    const worst = chords.reduce((first, second) => (second.error > first.error ? second : first));
    if (worst.error <= OUTLINE_TOLERANCE) break;
    chords.splice(
      chords.indexOf(worst),
      1,
      measureChord(points, worst.startIndex, worst.farthestIndex),
      measureChord(points, worst.farthestIndex, worst.endIndex),
    );
  }
  return [points[0], ...chords.map(({ endIndex }) => points[endIndex])];
}

/** Finds the point between two others that lies farthest from the straight line joining them. */
function measureChord(points: Point[], startIndex: number, endIndex: number) {
  let farthestIndex = startIndex;
  let error = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const distance = computeDistanceToSegment(points[index], points[startIndex], points[endIndex]);
    if (distance <= error) continue;
    farthestIndex = index;
    error = distance;
  }
  return { startIndex, endIndex, farthestIndex, error };
}

function computeDistanceToSegment(point: Point, start: Point, end: Point): number {
  const segmentX = end[0] - start[0];
  const segmentY = end[1] - start[1];
  const offsetX = point[0] - start[0];
  const offsetY = point[1] - start[1];
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const projection = (offsetX * segmentX + offsetY * segmentY) / (squaredLength || 1);
  const fraction = clampNumber(projection, 0, 1);
  return Math.hypot(offsetX - fraction * segmentX, offsetY - fraction * segmentY);
}
