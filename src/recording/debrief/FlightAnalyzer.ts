import type { SampleRow } from '../format/sampleRow';
import { getAltitudeSource, getAttitudeStatus, type FlightLog } from './flightLog';
import { GroundTrackBuilder, type GroundTrack } from './GroundTrackBuilder';
import { PeakDownsampler, type PlotSeries } from './PeakDownsampler';
import { getAltitudeM, getSpeedMPerS, MAXIMUM_ROW_INTERVAL_MS } from './rowValues';

const PLOT_BUCKET_COUNT = 300;
const TRACK_POINT_COUNT = 1000;

export const PLOT_QUANTITIES = ['altitude', 'speed', 'bank', 'gLoad'] as const;
export type PlotQuantity = (typeof PLOT_QUANTITIES)[number];

export const SPAN_KINDS = ['gap', 'noAttitude', 'degradedAttitude'] as const;
export type SpanKind = (typeof SPAN_KINDS)[number];

export interface TimeSpan {
  readonly startMs: number;
  readonly endMs: number;
}

export interface FlightAnalysis {
  /** In metres, metres per second, degrees and g. */
  readonly series: Readonly<Record<PlotQuantity, PlotSeries>>;
  /** Spans of one kind that are less than one plot bucket apart are merged. */
  readonly spans: Readonly<Record<SpanKind, readonly TimeSpan[]>>;
  readonly track: GroundTrack;
}

/** Derives the plots, the ground track and the spans of missing data from a log's rows, in order. */
export class FlightAnalyzer {
  private readonly bucketDurationMs: number;
  private readonly downsamplers: Record<PlotQuantity, PeakDownsampler>;
  private readonly trackBuilder: GroundTrackBuilder;
  private readonly spans: Record<SpanKind, TimeSpan[]> = {
    gap: [],
    noAttitude: [],
    degradedAttitude: [],
  };
  private previousTimeMs = 0;

  constructor(private readonly log: FlightLog) {
    this.bucketDurationMs = log.durationMs / PLOT_BUCKET_COUNT;
    this.trackBuilder = new GroundTrackBuilder(log.durationMs / TRACK_POINT_COUNT);
    this.downsamplers = {
      altitude: new PeakDownsampler(this.bucketDurationMs),
      speed: new PeakDownsampler(this.bucketDurationMs),
      bank: new PeakDownsampler(this.bucketDurationMs),
      gLoad: new PeakDownsampler(this.bucketDurationMs),
    };
  }

  addRow(row: SampleRow): void {
    const { t } = row;
    if (t - this.previousTimeMs > MAXIMUM_ROW_INTERVAL_MS) this.addGap(t);
    const attitudeStatus = getAttitudeStatus(this.log, row);
    if (attitudeStatus === 'failed') this.extendSpan('noAttitude', t);
    if (attitudeStatus === 'degraded') this.extendSpan('degradedAttitude', t);
    this.previousTimeMs = t;

    const { altitude, speed, bank, gLoad } = this.downsamplers;
    altitude.addValue(t, getAltitudeM(row, getAltitudeSource(this.log, t)));
    speed.addValue(t, getSpeedMPerS(row));
    bank.addValue(t, attitudeStatus === 'failed' ? null : row.rollDeg);
    gLoad.addValue(t, row.gLoad);
    this.trackBuilder.addRow(row);
  }

  finishAnalysis(): FlightAnalysis {
    const { altitude, speed, bank, gLoad } = this.downsamplers;
    return {
      series: {
        altitude: altitude.finishSeries(),
        speed: speed.finishSeries(),
        bank: bank.finishSeries(),
        gLoad: gLoad.finishSeries(),
      },
      spans: this.spans,
      track: this.trackBuilder.finishTrack(),
    };
  }

  private addGap(endMs: number): void {
    for (const quantity of PLOT_QUANTITIES) {
      this.downsamplers[quantity].addValue(this.previousTimeMs + 1, null);
    }
    this.extendSpan('gap', endMs);
    this.previousTimeMs = endMs;
  }

  /** Adds the time from the previous row to `endMs`. */
  private extendSpan(kind: SpanKind, endMs: number): void {
    const spans = this.spans[kind];
    const lastSpan = spans.at(-1);
    if (lastSpan !== undefined && this.previousTimeMs - lastSpan.endMs < this.bucketDurationMs) {
      spans[spans.length - 1] = { startMs: lastSpan.startMs, endMs };
    } else {
      spans.push({ startMs: this.previousTimeMs, endMs });
    }
  }
}
