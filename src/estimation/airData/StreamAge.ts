import type { SourceStatus } from '../flightState';

/** Derives a source's status from the age of its latest sample. */
export class StreamAge {
  private firstQueryS: number | null = null;
  private latestSampleS: number | null = null;

  constructor(private readonly timeoutS: number) {}

  recordSample(timestampS: number): void {
    this.latestSampleS = timestampS;
  }

  getStatus(nowS: number): SourceStatus {
    this.firstQueryS ??= nowS;
    if (this.latestSampleS === null) {
      return nowS - this.firstQueryS <= this.timeoutS ? 'waiting' : 'unavailable';
    }
    return nowS - this.latestSampleS <= this.timeoutS ? 'ready' : 'unavailable';
  }
}
