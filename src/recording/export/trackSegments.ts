import { hasPosition, type PositionedRow } from '../debrief/rowValues';
import type { SampleRow } from '../format/sampleRow';

/** Rows of consecutive seconds are less than 2 s apart. */
const MAXIMUM_POINT_INTERVAL_MS = 2000;

/** Splits the rows with a position at each gap, and where the GPS altitude comes or goes. */
export function splitTrackSegments(rows: readonly SampleRow[]): PositionedRow[][] {
  const segments: PositionedRow[][] = [];
  let previousRow: PositionedRow | null = null;
  for (const row of rows) {
    if (!hasPosition(row)) continue;
    if (previousRow === null || !isContinuous(previousRow, row)) segments.push([]);
    segments[segments.length - 1].push(row);
    previousRow = row;
  }
  return segments;
}

function isContinuous(previousRow: SampleRow, row: SampleRow): boolean {
  return (
    row.t - previousRow.t <= MAXIMUM_POINT_INTERVAL_MS &&
    (row.gpsAltM === null) === (previousRow.gpsAltM === null)
  );
}
