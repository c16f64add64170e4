import type { StopReason } from '../recording';
import { MAXIMUM_ELAPSED_MS, type MetadataEventOf } from './metadataEvents';
import type { SampleRow } from './sampleRow';
import { TrackOutline } from './TrackOutline';

/** Accumulates the figures of the `end` event, while recording and during recovery alike. */
export class RecordingTotals {
  private readonly trackOutline = new TrackOutline();
  private durationMs = 0;
  private largestGLoad: number | null = null;

  /** The G load of the largest magnitude, with its sign, rounded as in the data file. */
  get peakG(): number | null {
    return this.largestGLoad === null ? null : Math.round(this.largestGLoad * 100) / 100;
  }

  addRow({ t, lat, lon, gLoad }: SampleRow): void {
    if (t > this.durationMs && t <= MAXIMUM_ELAPSED_MS) this.durationMs = t;
    if (lat !== null && lon !== null) this.trackOutline.addPosition(lat, lon);
    if (gLoad !== null) this.addGLoad(gLoad);
  }

  addGLoad(gLoad: number): void {
    if (Math.abs(gLoad) > Math.abs(this.largestGLoad ?? 0)) this.largestGLoad = gLoad;
  }

  /** A `stopReason` of null stands for a write failure. */
  createEndEvent(stopReason: StopReason | null): MetadataEventOf<'end'> {
    return {
      type: 'end',
      t: this.durationMs,
      state: stopReason === null || stopReason === 'appTerminated' ? 'interrupted' : 'complete',
      stopReason,
      peakG: this.peakG,
      trackOutline: this.trackOutline.formatPoints(),
    };
  }
}
