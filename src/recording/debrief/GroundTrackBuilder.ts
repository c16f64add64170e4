import { computeDistanceM } from '../../airports/geodesy';
import type { GeoPosition } from '../../estimation/samples';
import type { SampleRow } from '../format/sampleRow';
import { getPosition, hasPosition, type PositionedRow } from './rowValues';

/** Shorter steps are not counted, so the GPS noise of a parked aircraft adds no distance. */
const MINIMUM_STEP_M = 20;
/** A longer time without a position interrupts the drawn line. */
const MAXIMUM_OUTAGE_MS = 3000;

export interface GroundTrack {
  /** Lines of at least one position. There are none if the recording has no position. */
  readonly segments: readonly (readonly GeoPosition[])[];
  /** Includes the straight line across each outage. Null without positions. */
  readonly distanceM: number | null;
}

/** Measures the distance flown, and keeps one position every `pointIntervalMs` for drawing. */
export class GroundTrackBuilder {
  private readonly segments: GeoPosition[][] = [];
  private latestRow: PositionedRow | null = null;
  private nextPointTimeMs = 0;
  private stepStart: GeoPosition | null = null;
  private distanceM = 0;

  constructor(private readonly pointIntervalMs: number) {}

  addRow(row: SampleRow): void {
    if (!hasPosition(row)) return;
    const { latestRow } = this;
    if (latestRow === null || row.t - latestRow.t > MAXIMUM_OUTAGE_MS) {
      this.addLatestPoint();
      this.segments.push([]);
      this.nextPointTimeMs = row.t;
    } else if (row.lat === latestRow.lat && row.lon === latestRow.lon) {
      this.latestRow = row;
      return;
    }
    this.latestRow = row;
    this.addStep(getPosition(row));
    if (row.t < this.nextPointTimeMs) return;
    this.addLatestPoint();
    this.nextPointTimeMs = row.t + this.pointIntervalMs;
  }

  finishTrack(): GroundTrack {
    this.addLatestPoint();
    return { segments: this.segments, distanceM: this.latestRow && this.distanceM };
  }

  private addLatestPoint(): void {
    if (this.latestRow === null) return;
    this.segments[this.segments.length - 1].push(getPosition(this.latestRow));
  }

  private addStep(position: GeoPosition): void {
    this.stepStart ??= position;
    const stepM = computeDistanceM(this.stepStart, position);
    if (stepM < MINIMUM_STEP_M) return;
    this.distanceM += stepM;
    this.stepStart = position;
  }
}
