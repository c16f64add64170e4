import { computeDistanceM } from '../airports/geodesy';
import type { GeoPosition } from '../estimation/samples';

export const MAXIMUM_TRACK_POINT_COUNT = 2000;
const POINT_COUNT_AFTER_THINNING = 1600;
/** The newest points keep their spacing, so that recent turns stay round. */
const RECENT_POINT_COUNT = 500;
const RECENT_SPACING_M = 100;

/** The flown path since launch. When it is full, its older part gets coarser and none is cut off. */
export class TrackLine {
  private olderSpacingM = RECENT_SPACING_M;
  private currentPoints: GeoPosition[] = [];

  /** Oldest first. The array grows in place, and is replaced whenever points are removed. */
  get points(): readonly GeoPosition[] {
    return this.currentPoints;
  }

  addPosition(position: GeoPosition): void {
    appendIfSpaced(this.currentPoints, position, RECENT_SPACING_M);
    if (this.currentPoints.length > MAXIMUM_TRACK_POINT_COUNT) this.thinOlderPoints();
  }

  private thinOlderPoints(): void {
    const olderPoints: GeoPosition[] = [];
    for (const point of this.currentPoints.slice(0, -RECENT_POINT_COUNT)) {
      appendIfSpaced(olderPoints, point, this.olderSpacingM);
    }
    this.currentPoints = olderPoints.concat(this.currentPoints.slice(-RECENT_POINT_COUNT));
    if (this.currentPoints.length > POINT_COUNT_AFTER_THINNING) {
      this.olderSpacingM *= 2;
      this.thinOlderPoints();
    }
  }
}

function appendIfSpaced(points: GeoPosition[], point: GeoPosition, spacingM: number): void {
  if (points.length === 0 || computeDistanceM(points[points.length - 1], point) >= spacingM) {
    points.push(point);
  }
}
